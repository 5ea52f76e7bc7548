import { useSelector } from 'react-redux'
import AppText from '../components/AppText'
import CreateBackupCard from '../components/backup/CreateBackupCard'
import RestoreBackupCard from '../components/backup/RestoreBackupCard'
import ScrollScreen from '../components/ScrollScreen'
import { useBackup } from '../hooks/useBackup'
import { useTranslation } from '../hooks/useTranslation'
import { MAX_BACKUP_GIGABYTES } from '../store/backup/backupFormat'
import { selectPhotoCount, selectSites } from '../store/sitesSlice'

export default function BackupScreen() {
  const translate = useTranslation()
  const siteCount = useSelector((state) => selectSites(state).length)
  const photoCount = useSelector(selectPhotoCount)
  const { creation, share, restoration } = useBackup()
  const hasSites = siteCount > 0
  const contents = [
    translate('backup.siteCount', { count: siteCount }),
    translate('backup.photoCount', { count: photoCount }),
  ]

  return (
    <ScrollScreen title={translate('backup.title')} subtitle={hasSites && contents.join(' · ')}>
      <AppText tone="secondary" className="px-1 pb-1.5">
        {translate('backup.intro')}
      </AppText>
      <CreateBackupCard
        task={creation}
        share={share}
        hasSites={hasSites}
        isDisabled={restoration.isRunning}
      />
      <RestoreBackupCard task={restoration} hasSites={hasSites} isDisabled={creation.isRunning} />
      <AppText variant="caption" tone="secondary" className="px-1">
        {translate('backup.sizeLimit', { limit: MAX_BACKUP_GIGABYTES })}
      </AppText>
    </ScrollScreen>
  )
}
