// A backup is a ZIP file of uncompressed entries: the manifest, then each site's document and
// photos under the paths of storage/paths.js.

export const MANIFEST_NAME = 'sunsill-backup.json'

/** Without ZIP64, offsets have 32 bits and the entry count has 16. */
export const MAX_BACKUP_GIGABYTES = 4
export const MAX_BACKUP_BYTES = MAX_BACKUP_GIGABYTES * 1e9
export const MAX_ENTRY_COUNT = 0xffff

/** Hermes computes the checksum of one chunk in about one frame. */
export const CHUNK_BYTES = 256 * 1024

/** `code` is 'cancelled', 'tooLarge', 'notBackup', 'damaged' or 'newerFormat'. */
export function createBackupError(code, message) {
  return Object.assign(new Error(message), { name: 'BackupError', code })
}

export function getBackupErrorCode(error) {
  return error.name === 'BackupError' ? error.code : 'failed'
}

/**
 * Returns `advance(byteCount)`, which reports progress from 0 to 1, yields to the event loop once
 * per CHUNK_BYTES, and rejects once `signal` is aborted.
 */
export function createProgressTracker(totalBytes, { signal, onProgress }) {
  let processedBytes = 0
  let reportedBytes = 0
  return async function advance(byteCount) {
    processedBytes += byteCount
    if (processedBytes - reportedBytes >= CHUNK_BYTES) {
      reportedBytes = processedBytes
      onProgress?.(Math.min(1, processedBytes / totalBytes))
      await new Promise((resolve) => setTimeout(resolve, 0))
    }
    if (signal?.aborted) throw createBackupError('cancelled', 'The signal was aborted')
  }
}

/** Calls `task(handle)` and closes the reader or writer afterwards, also after a failure. */
export async function withFileHandle(handlePromise, task) {
  const handle = await handlePromise
  try {
    return await task(handle)
  } finally {
    await handle.close()
  }
}
