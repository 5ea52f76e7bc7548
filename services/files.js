import { Directory, File, FileMode, Paths } from 'expo-file-system'

/** app.config.js excludes the directory of this name from iCloud backups. */
const DIRECTORY_NAME = 'sunsill'

function createParentDirectory(entry) {
  entry.parentDirectory.create({ intermediates: true, idempotent: true })
}

/** Every call builds new File and Directory objects, because move() changes the object's URI. */
function createFilesService(baseDirectory) {
  const getFile = (path) => new File(baseDirectory, DIRECTORY_NAME, path)
  const getDirectory = (path) => new Directory(baseDirectory, DIRECTORY_NAME, path)

  function getEntry(path) {
    const directory = getDirectory(path)
    return directory.exists ? directory : getFile(path)
  }

  async function write(path, content) {
    const file = getFile(path)
    createParentDirectory(file)
    file.write(content)
  }

  async function remove(path) {
    const entry = getEntry(path)
    if (entry.exists) entry.delete()
  }

  /** The target is removed first: a directory would otherwise be placed inside it. */
  async function transferEntry(methodName, source, targetPath) {
    if (!source.exists) throw new Error(`Cannot ${methodName} to ${targetPath}: no such source`)
    await remove(targetPath)
    const target = source instanceof Directory ? getDirectory(targetPath) : getFile(targetPath)
    createParentDirectory(target)
    await source[methodName](target)
  }

  return {
    getUri: (path) => getFile(path).uri,
    exists: async (path) => getEntry(path).exists,
    readText: async (path) => getFile(path).text(),
    readBytes: async (path) => getFile(path).bytes(),
    writeText: write,
    writeBytes: write,
    remove,
    move: async (fromPath, toPath) => transferEntry('move', getEntry(fromPath), toPath),
    copy: async (fromPath, toPath) => transferEntry('copy', getEntry(fromPath), toPath),
    importFile: async (uri, path) => transferEntry('move', new File(uri), path),

    async listDirectory(path) {
      const directory = getDirectory(path)
      return directory.exists ? directory.list().map((entry) => entry.name) : []
    },

    async openReader(path) {
      const handle = getFile(path).open(FileMode.ReadOnly)
      return {
        sizeBytes: handle.size,
        read: async (maxByteCount) => handle.readBytes(maxByteCount),
        seek(offsetBytes) {
          handle.offset = offsetBytes
        },
        close: () => handle.close(),
      }
    },

    async openWriter(path) {
      await write(path, '')
      const handle = getFile(path).open(FileMode.WriteOnly)
      return { write: async (bytes) => handle.writeBytes(bytes), close: () => handle.close() }
    },
  }
}

export function createDocumentFilesService() {
  return createFilesService(Paths.document)
}

export function createCacheFilesService() {
  return createFilesService(Paths.cache)
}
