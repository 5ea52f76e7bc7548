import { useState } from 'react'
import { View } from 'react-native'
import { useServices } from '../../hooks/useServices'
import { useTranslation } from '../../hooks/useTranslation'
import Button from '../Button'
import Notice from '../Notice'
import ScreenFooter from '../ScreenFooter'
import ExportFailure from './ExportFailure'

/** The buttons that start `task` (useReportExport), under the outcome of its last run. */
export default function ExportActions({ format, task }) {
  const translate = useTranslation()
  const { appState } = useServices()
  const [lastDestination, setLastDestination] = useState('share')
  const isRunning = task.status === 'running'

  function startExport(destination) {
    setLastDestination(destination)
    task.run({ format, destination })
  }

  function getButtonProps(destination, label) {
    const isBusy = isRunning && destination === lastDestination
    return {
      label: isBusy ? translate(`export.working.${format}`) : label,
      isBusy,
      disabled: isRunning && !isBusy,
      onPress: () => startExport(destination),
    }
  }

  return (
    <ScreenFooter>
      {task.status === 'failed' && (
        <ExportFailure error={task.error} onRetry={() => startExport(lastDestination)} />
      )}
      {task.result === 'saved' && <Notice kind="good" title={translate('export.saved')} />}
      {task.result === 'denied' && (
        <Notice
          kind="warning"
          title={translate('export.denied.title')}
          body={translate('export.denied.body')}
          actionLabel={translate('general.openSystemSettings')}
          onAction={() => appState.openSystemSettings()}
        />
      )}
      <View className="gap-2">
        <Button
          icon="share-outline"
          {...getButtonProps('share', translate(`export.share.${format}`))}
        />
        {format === 'png' && (
          <Button
            isCompact
            variant="secondary"
            icon="download-outline"
            {...getButtonProps('gallery', translate('export.saveImage'))}
          />
        )}
      </View>
    </ScreenFooter>
  )
}
