import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import Button from '../Button'
import Notice from '../Notice'
import TaskCard from './TaskCard'

const BYTES_PER_MEGABYTE = 1e6
const MIN_DISPLAYED_MEGABYTES = 0.1

export default function CreateBackupCard({ task, share, hasSites, isDisabled }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const backup = task.result

  function formatSize(sizeBytes) {
    const megabytes = Math.max(MIN_DISPLAYED_MEGABYTES, sizeBytes / BYTES_PER_MEGABYTE)
    return formatter.formatNumber(megabytes, 0, 1)
  }

  return (
    <TaskCard
      name="create"
      icon="shield-checkmark"
      body={translate(hasSites ? 'backup.create.body' : 'backup.create.emptyBody')}
      task={task}
    >
      {backup && (
        <Notice
          kind={share.error ? 'warning' : 'good'}
          title={translate('backup.create.doneTitle', { size: formatSize(backup.sizeBytes) })}
          body={translate(share.error ? 'backup.create.shareFailed' : 'backup.create.doneBody')}
          actionLabel={translate('backup.create.shareAgain')}
          onAction={() => share.run(backup.uri)}
        />
      )}
      <Button
        icon="share-outline"
        variant={hasSites && !backup ? 'primary' : 'secondary'}
        label={translate('backup.create.action')}
        disabled={isDisabled || !hasSites}
        onPress={task.run}
      />
    </TaskCard>
  )
}
