import { Directory, File, Paths } from 'expo-file-system'

let fileCount = 0

/** Writes a file where the native modules leave their output, and returns its URI. */
export function writeNativeFile(bytes = Uint8Array.of(0xff, 0xd8, 0xff)) {
  fileCount += 1
  const file = new File(Paths.cache, 'native', `${fileCount}.jpg`)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  file.write(bytes)
  return file.uri
}

export function listNativeFiles() {
  const directory = new Directory(Paths.cache, 'native')
  return directory.exists ? directory.list() : []
}

export function removeNativeFiles() {
  listNativeFiles().forEach((file) => file.delete())
}

/** What ImageManipulator.manipulate(source) returns. `image` is the result of renderAsync(). */
export function createManipulatorContext(source) {
  const sizes = []
  const image = {
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      const { width, height } = sizes.at(-1) ?? source
      return { uri: writeNativeFile(), width, height, base64: null }
    }),
  }
  return {
    sizes,
    image,
    resize: (size) => sizes.push(size),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  }
}
