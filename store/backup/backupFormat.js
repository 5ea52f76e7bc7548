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
