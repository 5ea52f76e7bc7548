import { createBackup } from '../../store/backup/createBackup'
import { restoreBackup } from '../../store/backup/restoreBackup'
import { formatName } from './launchStore'

/** The bytes of a backup of `app`, a result of launchStore(). */
export async function createBackupBytes(app, options) {
  const { uri } = await app.dispatch(createBackup(options))
  return app.services.disk.readFile(uri)
}

export async function restoreBytes(app, bytes, { sizeBytes, ...options } = {}) {
  const { filePicker } = app.services
  filePicker.setNextFile({ name: 'backup.zip', bytes, sizeBytes })
  return app.dispatch(restoreBackup(await filePicker.pickFile(), { formatName, ...options }))
}
