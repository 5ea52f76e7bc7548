import { useEffect, useRef } from 'react'
import { runExportStep } from '../utils/export/exportError'
import { useServices } from './useServices'

const EXPORT_DIRECTORY = 'exports'

/**
 * Hands files to the share sheet or the gallery. A file is { name, text } or { name, uri }, where
 * `uri` is a temporary file. The receiving app can still be reading when the share sheet closes, so
 * a file is removed by the next export, or when the screen closes.
 */
export function useFileExport() {
  const { cacheFiles, sharing, gallery } = useServices()
  const isMountedRef = useRef(false)

  useEffect(() => {
    isMountedRef.current = true
    return () => {
      isMountedRef.current = false
      // A file that cannot be removed now is in the cache, which the system clears.
      cacheFiles.remove(EXPORT_DIRECTORY).catch(() => {})
    }
  }, [cacheFiles])

  function storeFile({ name, text, uri }) {
    const path = `${EXPORT_DIRECTORY}/${name}`
    return runExportStep('storage', async () => {
      await cacheFiles.remove(EXPORT_DIRECTORY)
      await (uri ? cacheFiles.importFile(uri, path) : cacheFiles.writeText(path, text))
      return cacheFiles.getUri(path)
    })
  }

  /** No share sheet opens when the user has left the screen in the meantime. */
  async function shareFile(file, type) {
    const uri = await storeFile(file)
    if (isMountedRef.current) await runExportStep('share', () => sharing.shareFile(uri, type))
    else await cacheFiles.remove(EXPORT_DIRECTORY)
  }

  /** Resolves to 'saved' or 'denied'. */
  async function saveImage(file) {
    const uri = await storeFile(file)
    try {
      return await runExportStep('gallery', () => gallery.saveImage(uri))
    } finally {
      await cacheFiles.remove(EXPORT_DIRECTORY)
    }
  }

  return { shareFile, saveImage }
}
