import { createStore, del, entries as readEntries, keys, set } from 'idb-keyval'
import { createMemoryDisk } from '../../test/fakes/memoryDisk'
import { createMemoryFiles, DOCUMENT_ROOT_URI } from '../../test/fakes/memoryFiles'

/** A memory disk whose documents are mirrored in IndexedDB, so that they survive a reload. */
export async function openPersistentDisk() {
  const database = createStore('sunsill-simulator', 'files')
  const pendingChanges = new Map()

  function writePendingChanges() {
    for (const [uri, bytes] of pendingChanges) {
      if (bytes === undefined) del(uri, database)
      else set(uri, bytes, database)
    }
    pendingChanges.clear()
  }

  function handleChange(uri, bytes) {
    if (!uri.startsWith(DOCUMENT_ROOT_URI)) return
    if (pendingChanges.size === 0) setTimeout(writePendingChanges)
    pendingChanges.set(uri, bytes)
  }

  const entries = new Map(await readEntries(database))
  return {
    ...createMemoryDisk({ entries, onChange: handleChange }),
    /** IndexedDB runs transactions in order, so a read completes after all earlier writes. */
    async flush() {
      writePendingChanges()
      await keys(database)
    },
  }
}

/** Memory files whose photos have blob URLs, which an <img> can load. */
export function createBrowserFiles(disk) {
  const files = createMemoryFiles({ disk })
  const blobUrls = new WeakMap()
  return {
    ...files,
    getUri(path) {
      const uri = files.getUri(path)
      if (!uri.endsWith('.jpg')) return uri
      const bytes = disk.entries.get(uri)
      if (!bytes) return 'data:image/jpeg;base64,'
      if (!blobUrls.has(bytes)) {
        blobUrls.set(bytes, URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })))
      }
      return blobUrls.get(bytes)
    },
  }
}
