import { useEffect, useEffectEvent, useState } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { useDeviceLocation } from '../../hooks/useDeviceLocation'
import { usePalette } from '../../hooks/usePalette'
import { useServices } from '../../hooks/useServices'
import { useTranslation } from '../../hooks/useTranslation'
import AppText from '../AppText'
import Button from '../Button'
import Card from '../Card'
import Icon from '../Icon'
import LastKnownRow from './LastKnownRow'
import LocationSheet from './LocationSheet'

/** Finds the device's position and calls `onSelect`, or offers the other ways to give one. */
export default function LocationPrompt({ onSelect }) {
  const translate = useTranslation()
  const palette = usePalette()
  const { appState } = useServices()
  const { status, location, lastKnown, locate } = useDeviceLocation({ shouldStart: true })
  const [isTyping, setIsTyping] = useState(false)
  const isFinding = status === 'finding' || status === 'found'
  const messageKey = isFinding ? 'finding' : status

  // A fix that arrives while the user types is held until the sheet closes without a result.
  const selectLocation = useEffectEvent(onSelect)
  useEffect(() => {
    if (location && !isTyping) selectLocation(location)
  }, [location, isTyping])

  return (
    <Card className="gap-2.5">
      <View aria-live="polite" className="items-center gap-1.5 px-2 pb-2 pt-2">
        <View
          className="mb-1.5 h-14 w-14 items-center justify-center rounded-full"
          style={{ backgroundColor: palette.accentTint }}
        >
          {isFinding ? (
            <ActivityIndicator color={palette.accent} />
          ) : (
            <Icon name="location" tone="accent" size={26} />
          )}
        </View>
        <AppText role="heading" variant="figure" className="text-center">
          {translate(`location.status.${messageKey}.title`)}
        </AppText>
        <AppText tone="secondary" className="text-center">
          {translate(`location.status.${messageKey}.body`)}
        </AppText>
      </View>
      {lastKnown && <LastKnownRow lastKnown={lastKnown} onSelect={onSelect} />}
      <Button
        variant={isFinding ? 'secondary' : 'primary'}
        label={translate('location.enterCoordinates')}
        onPress={() => setIsTyping(true)}
      />
      {status === 'unavailable' && (
        <Button variant="secondary" label={translate('general.retry')} onPress={locate} />
      )}
      {status === 'denied' && (
        <Button variant="secondary" label={translate('location.allow')} onPress={locate} />
      )}
      {status === 'blocked' && (
        <Button
          variant="secondary"
          label={translate('general.openSystemSettings')}
          onPress={() => appState.openSystemSettings()}
        />
      )}
      <LocationSheet isVisible={isTyping} onSubmit={onSelect} onClose={() => setIsTyping(false)} />
    </Card>
  )
}
