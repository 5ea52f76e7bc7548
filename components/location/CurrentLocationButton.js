import { useEffect, useEffectEvent } from 'react'
import { useDeviceLocation } from '../../hooks/useDeviceLocation'
import { useServices } from '../../hooks/useServices'
import { useTranslation } from '../../hooks/useTranslation'
import Button from '../Button'
import Notice from '../Notice'
import LastKnownRow from './LastKnownRow'

const FAILURE_STATUSES = ['unavailable', 'denied', 'blocked']

export default function CurrentLocationButton({ onSelect }) {
  const translate = useTranslation()
  const { appState } = useServices()
  const { status, location, lastKnown, locate } = useDeviceLocation({ shouldStart: false })

  const selectLocation = useEffectEvent(onSelect)
  useEffect(() => {
    if (location) selectLocation(location)
  }, [location])

  return (
    <>
      {FAILURE_STATUSES.includes(status) && (
        <Notice
          kind="warning"
          title={translate(`location.status.${status}.title`)}
          body={translate(`location.status.${status}.body`)}
          actionLabel={translate('general.openSystemSettings')}
          onAction={status === 'blocked' ? () => appState.openSystemSettings() : undefined}
        />
      )}
      {status === 'unavailable' && lastKnown && (
        <LastKnownRow lastKnown={lastKnown} onSelect={onSelect} />
      )}
      <Button
        isCompact
        variant="secondary"
        icon="navigate"
        label={translate('location.useMyLocation')}
        isBusy={status === 'finding'}
        onPress={locate}
      />
    </>
  )
}
