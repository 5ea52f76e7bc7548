import { createMemoryFiles } from '../fakes/memoryFiles'

let files

beforeEach(async () => {
  files = createMemoryFiles()
  await files.writeText('site.json', 'old')
})

test('an interrupted write leaves half a file', async () => {
  files.interruptAtStep(3)
  await expect(files.writeText('site.json', 'abcdef')).rejects.toThrow()
  expect(await files.readText('site.json')).toBe('abc')
})

test('an interrupted move leaves no target', async () => {
  await files.writeText('site.tmp', 'new')
  files.interruptAtStep(2)
  await expect(files.move('site.tmp', 'site.json')).rejects.toThrow()
  expect(files.listAllFiles()).toEqual(['site.tmp'])
})

test('after an interruption nothing changes until the faults are cleared', async () => {
  files.interruptAtStep(1)
  await expect(files.remove('site.json')).rejects.toThrow()
  await expect(files.remove('site.json')).rejects.toThrow()
  files.clearFaults()
  await files.remove('site.json')
  expect(files.listAllFiles()).toEqual([])
})

test('failAtStep fails once', async () => {
  files.failAtStep(1)
  await expect(files.writeText('site.json', 'new')).rejects.toThrow()
  await files.writeText('site.json', 'new')
  expect(await files.readText('site.json')).toBe('new')
})

test('a write to a full disk truncates the file', async () => {
  files.setDiskFull(true)
  await expect(files.writeText('site.json', 'new')).rejects.toThrow('No space left')
  expect(await files.readText('site.json')).toBe('')
})
