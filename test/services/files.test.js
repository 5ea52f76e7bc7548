import { Directory, File, Paths } from 'expo-file-system'
import { createCacheFilesService, createDocumentFilesService } from '../../services/files'
import { createMemoryFiles } from '../fakes/memoryFiles'
import { listNativeFiles, writeNativeFile } from './support/nativeImages'

// The package's mock always places a directory inside its destination. Its Swift and Kotlin code
// does so only when the destination exists.
jest.spyOn(Directory.prototype, 'resolveDestination').mockImplementation(function (destination) {
  return destination.exists ? Paths.join(destination, this.name) : destination.uri
})

// expo-file-system runs on the in-memory native module that it ships for Jest. The same cases run
// on the fake, so that the two cannot drift apart.
describe.each([
  ['the adapter', createDocumentFilesService],
  ['the fake', createMemoryFiles],
])('%s', (_name, createFiles) => {
  let files
  beforeEach(async () => {
    files = createFiles()
    await files.remove('a')
    await files.remove('b')
  })

  test('creates parent directories and reads text back', async () => {
    await files.writeText('a/c/site.json', 'Tető ☀')
    expect(await files.readText('a/c/site.json')).toBe('Tető ☀')
  })

  test('replaces longer content with shorter bytes', async () => {
    await files.writeBytes('a/data', Uint8Array.of(1, 2, 3))
    await files.writeBytes('a/data', Uint8Array.of(9))
    expect([...(await files.readBytes('a/data'))]).toEqual([9])
  })

  test('rejects reading a missing file', async () => {
    await expect(files.readText('a/missing')).rejects.toThrow()
  })

  test('finds files and directories', async () => {
    await files.writeText('a/file', '')
    const results = await Promise.all(['a', 'a/file', 'b'].map((path) => files.exists(path)))
    expect(results).toEqual([true, true, false])
  })

  test('lists direct children by name, and nothing for a missing directory', async () => {
    await files.writeText('a/Süd #1 50%.csv', '')
    await files.writeText('a/photos/1.jpg', '')
    expect((await files.listDirectory('a')).sort()).toEqual(['Süd #1 50%.csv', 'photos'])
    expect(await files.listDirectory('b')).toEqual([])
  })

  test('moves a file over an existing one', async () => {
    await files.writeText('a/site.json', 'old')
    await files.writeText('a/site.tmp', 'new')
    await files.move('a/site.tmp', 'a/site.json')
    expect(await files.readText('a/site.json')).toBe('new')
    expect(await files.listDirectory('a')).toEqual(['site.json'])
  })

  test('replaces an existing directory, and does not move into it', async () => {
    await files.writeText('a/new', 'new')
    await files.writeText('b/old', 'old')
    await files.move('a', 'b')
    expect(await files.listDirectory('b')).toEqual(['new'])
    expect(await files.exists('a')).toBe(false)
  })

  test('keeps the target when the source of a move is missing', async () => {
    await files.writeText('a/site.json', 'old')
    await expect(files.move('a/site.tmp', 'a/site.json')).rejects.toThrow()
    expect(await files.readText('a/site.json')).toBe('old')
  })

  test('copies a directory below new parents', async () => {
    await files.writeText('a/photos/1.jpg', 'photo')
    await files.copy('a/photos', 'b/c/photos')
    expect(await files.readText('b/c/photos/1.jpg')).toBe('photo')
    expect(await files.exists('a/photos/1.jpg')).toBe(true)
  })

  test('removes recursively, and ignores a missing path', async () => {
    await files.writeText('a/photos/1.jpg', '')
    await files.remove('a')
    await files.remove('a')
    expect(await files.exists('a/photos/1.jpg')).toBe(false)
  })

  test('writes in chunks over an existing file', async () => {
    await files.writeText('a/backup.zip', 'earlier content')
    const writer = await files.openWriter('a/backup.zip')
    await writer.write(Uint8Array.of(1, 2))
    await writer.write(Uint8Array.of(3))
    writer.close()
    expect([...(await files.readBytes('a/backup.zip'))]).toEqual([1, 2, 3])
  })

  test('reads in chunks from an offset until an empty chunk', async () => {
    await files.writeBytes('a/backup.zip', Uint8Array.of(1, 2, 3, 4))
    const reader = await files.openReader('a/backup.zip')
    reader.seek(1)
    const chunks = [await reader.read(2), await reader.read(2), await reader.read(2)]
    reader.close()
    expect(reader.sizeBytes).toBe(4)
    expect(chunks.map((chunk) => [...chunk])).toEqual([[2, 3], [4], []])
  })
})

test('importFile moves a temporary file in', async () => {
  const files = createDocumentFilesService()
  await files.importFile(writeNativeFile(Uint8Array.of(7)), 'a/photos/1.jpg')
  expect([...(await files.readBytes('a/photos/1.jpg'))]).toEqual([7])
  expect(listNativeFiles()).toEqual([])
})

test('getUri encodes the path below the directory that is excluded from backups', () => {
  const expectedPath = 'sunsill/S%C3%BCd%20%231.pdf'
  expect(createDocumentFilesService().getUri('Süd #1.pdf')).toBe(Paths.document.uri + expectedPath)
  expect(createCacheFilesService().getUri('Süd #1.pdf')).toBe(Paths.cache.uri + expectedPath)
})

test('a synchronous native failure becomes a rejection', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left')
  })
  await expect(createDocumentFilesService().writeText('a/file', 'text')).rejects.toThrow('No space')
})
