import { useDispatch } from 'react-redux'
import { createBackup } from '../store/backup/createBackup'
import { restoreBackup } from '../store/backup/restoreBackup'
import { useAsyncTask } from './useAsyncTask'
import { useBackupTask } from './useBackupTask'
import { useServices } from './useServices'
import { useTranslation } from './useTranslation'

/** The three tasks of the Backup screen. A finished backup opens the share sheet. */
export function useBackup() {
  const dispatch = useDispatch()
  const translate = useTranslation()
  const { filePicker, sharing } = useServices()

  const share = useAsyncTask((uri) => sharing.shareFile(uri, 'zip'))
  const creation = useBackupTask(async (options) => {
    const backup = await dispatch(createBackup(options))
    share.run(backup.uri)
    return backup
  })
  const restoration = useBackupTask(async (options) => {
    const file = await filePicker.pickFile()
    const formatName = (number) => translate('scan.siteName', { number })
    return file && dispatch(restoreBackup(file, { ...options, formatName }))
  })

  return { creation, share, restoration }
}
