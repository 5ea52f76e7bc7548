import { strFromU8, strToU8 } from 'fflate'
import { createMemoryDisk } from './memoryDisk'

export const DOCUMENT_ROOT_URI = 'file:///documents/sunsill'
export const CACHE_ROOT_URI = 'file:///cache/sunsill'

function concatenateBytes(first, second) {
  const bytes = new Uint8Array(first.length + second.length)
  bytes.set(first)
  bytes.set(second, first.length)
  return bytes
}

/** The files service in memory. As on a phone, neither a write nor a move is atomic. */
export function createMemoryFiles({ disk = createMemoryDisk(), rootUri = DOCUMENT_ROOT_URI } = {}) {
  const getUri = (path) => `${rootUri}/${path}`.replace(/\/$/, '')

  async function writeBytes(path, bytes) {
    const uri = getUri(path)
    await disk.runStep('write', uri, () => disk.setEntry(uri, new Uint8Array(0)))
    await disk.runStep('write', uri, () => {
      disk.assertFreeSpace(uri)
      disk.setEntry(uri, bytes.slice(0, bytes.length >> 1))
    })
    await disk.runStep('write', uri, () => disk.setEntry(uri, Uint8Array.from(bytes)))
  }

  async function transferTree(operation, sourceUri, targetUri) {
    if (!disk.entries.has(sourceUri)) throw new Error(`No file or directory at ${sourceUri}`)
    await disk.runStep(operation, targetUri, () => disk.removeTree(targetUri))
    await disk.runStep(operation, targetUri, () => {
      if (!disk.entries.has(sourceUri)) throw new Error(`No file or directory at ${sourceUri}`)
      if (operation === 'copy') disk.assertFreeSpace(targetUri)
      for (const uri of disk.listTree(sourceUri)) {
        disk.setEntry(targetUri + uri.slice(sourceUri.length), disk.entries.get(uri))
      }
      if (operation === 'move') disk.removeTree(sourceUri)
    })
  }

  function listRelativePaths(path) {
    const uri = getUri(path)
    return disk
      .listTree(uri)
      .filter((key) => key !== uri)
      .map((key) => key.slice(uri.length + 1))
      .sort()
  }

  return {
    getUri,
    writeBytes,
    writeText: (path, text) => writeBytes(path, strToU8(text)),
    readBytes: async (path) => disk.readFile(getUri(path)).slice(),
    readText: async (path) => strFromU8(disk.readFile(getUri(path))),
    exists: async (path) => disk.entries.has(getUri(path)),
    listDirectory: async (path) => listRelativePaths(path).filter((name) => !name.includes('/')),
    move: (fromPath, toPath) => transferTree('move', getUri(fromPath), getUri(toPath)),
    copy: (fromPath, toPath) => transferTree('copy', getUri(fromPath), getUri(toPath)),
    importFile: (uri, path) => transferTree('move', uri, getUri(path)),
    remove: (path) => disk.runStep('remove', getUri(path), () => disk.removeTree(getUri(path))),

    async openReader(path) {
      const bytes = disk.readFile(getUri(path))
      let offset = 0
      return {
        sizeBytes: bytes.length,
        async read(maxByteCount) {
          const chunk = bytes.slice(offset, offset + maxByteCount)
          offset += chunk.length
          return chunk
        },
        seek(offsetBytes) {
          offset = offsetBytes
        },
        close() {},
      }
    },

    async openWriter(path) {
      const uri = getUri(path)
      await disk.runStep('write', uri, () => disk.setEntry(uri, new Uint8Array(0)))
      return {
        write: (bytes) =>
          disk.runStep('write', uri, () => {
            disk.assertFreeSpace(uri)
            disk.setEntry(uri, concatenateBytes(disk.readFile(uri), bytes))
          }),
        close() {},
      }
    },

    disk,
    ...disk.faults,
    /** The relative paths of all files, without directories. */
    listAllFiles: () => listRelativePaths('').filter((path) => disk.entries.get(getUri(path))),
  }
}

let temporaryFileCount = 0

/** Stores `bytes` where a native module leaves its output, and returns the URI. */
export function createTemporaryFile(disk, extension, bytes) {
  temporaryFileCount += 1
  const uri = `file:///cache/native/${temporaryFileCount}.${extension}`
  disk.setEntry(uri, bytes)
  return uri
}
