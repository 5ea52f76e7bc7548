import { strFromU8 } from 'fflate'
import { assertHorizonFileSize } from '../utils/shade/horizonFile'
import { listImportCandidates } from '../utils/shade/horizonFileImport'
import { useAsyncTask } from './useAsyncTask'
import { useServices } from './useServices'

/**
 * An async task that picks and reads a horizon file, and changes nothing. Its result is
 * { fileName, candidates }, or null when the picker was cancelled.
 */
export function useHorizonImport(site) {
  const { filePicker, cacheFiles } = useServices()

  return useAsyncTask(async () => {
    const file = await filePicker.pickFile()
    if (!file) return null
    try {
      assertHorizonFileSize(file.sizeBytes)
      // Decoded here because iOS refuses to read a Latin-1 file as text, though its numbers are ASCII.
      const text = strFromU8(await cacheFiles.readBytes(file.path))
      return { fileName: file.name, candidates: listImportCandidates(text, site.obstruction) }
    } finally {
      await cacheFiles.remove(file.path)
    }
  })
}
