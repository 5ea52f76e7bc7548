import { View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import { MAX_BACKUP_GIGABYTES } from '../../store/backup/backupFormat'
import AppText from '../AppText'
import Button from '../Button'
import Card from '../Card'
import IconHeading from '../IconHeading'
import Notice from '../Notice'
import ProgressBar from '../ProgressBar'

function TaskProgress({ label, task }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  return (
    <View className="gap-2.5">
      <View className="flex-row gap-3">
        <AppText variant="label" className="flex-1">
          {label}
        </AppText>
        <AppText isTabular variant="label" tone="secondary">
          {formatter.formatPercent(task.progressPct)}
        </AppText>
      </View>
      <ProgressBar label={label} fraction={task.progressPct / 100} />
      <AppText variant="caption" tone="secondary">
        {translate('backup.keepOpen')}
      </AppText>
      <Button
        isCompact
        variant="secondary"
        label={translate('general.cancel')}
        onPress={task.cancel}
      />
    </View>
  )
}

/**
 * A task of useBackupTask: its progress while it runs, and otherwise its error and `children`.
 * `name` is 'create' or 'restore' and selects the text.
 */
export default function TaskCard({ name, icon, body, task, children }) {
  const translate = useTranslation()
  const { isRunning, errorCode } = task
  return (
    <Card className="gap-3.5">
      <IconHeading icon={icon} title={translate(`backup.${name}.title`)} body={body} />
      {errorCode && (
        <Notice
          kind={errorCode === 'cancelled' ? 'info' : 'danger'}
          title={translate(`backup.${name}.errorTitle`)}
          body={translate(`backup.${name}.errors.${errorCode}`, { limit: MAX_BACKUP_GIGABYTES })}
        />
      )}
      {isRunning ? (
        <TaskProgress label={translate(`backup.${name}.running`)} task={task} />
      ) : (
        children
      )}
    </Card>
  )
}
