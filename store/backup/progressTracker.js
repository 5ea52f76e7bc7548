import { CHUNK_BYTES, createBackupError } from './backupFormat'

/**
 * Returns `advanceProgress(byteCount)`, which reports progress from 0 to 1, yields to the event loop once
 * per CHUNK_BYTES, and rejects once `signal` is aborted.
 */
export function createProgressTracker(totalBytes, { signal, onProgress }) {
  let processedBytes = 0
  let reportedBytes = 0
  return async function advanceProgress(byteCount) {
    processedBytes += byteCount
    if (processedBytes - reportedBytes >= CHUNK_BYTES) {
      reportedBytes = processedBytes
      onProgress?.(Math.min(1, processedBytes / totalBytes))
      await new Promise((resolve) => setTimeout(resolve, 0))
    }
    if (signal?.aborted) throw createBackupError('cancelled', 'The signal was aborted')
  }
}
