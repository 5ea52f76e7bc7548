import { useTranslation } from '../../hooks/useTranslation'
import Button from '../Button'
import Notice from '../Notice'
import TaskCard from './TaskCard'

const RESULT_NAMES = ['added', 'updated', 'kept']

export default function RestoreBackupCard({ task, hasSites, isDisabled }) {
  const translate = useTranslation()

  function describeResult(result) {
    return RESULT_NAMES.map((name) => ({ name, count: result[`${name}Count`] }))
      .filter(({ count }) => count > 0)
      .map(({ name, count }) => translate(`backup.restore.${name}`, { count }))
      .join('\n')
  }

  return (
    <TaskCard name="restore" icon="arrow-undo" body={translate('backup.restore.body')} task={task}>
      {task.result && (
        <Notice
          kind="good"
          title={translate('backup.restore.doneTitle')}
          body={describeResult(task.result)}
        />
      )}
      <Button
        icon="folder-open-outline"
        variant={hasSites ? 'secondary' : 'primary'}
        label={translate('backup.restore.action')}
        disabled={isDisabled}
        onPress={task.run}
      />
    </TaskCard>
  )
}
