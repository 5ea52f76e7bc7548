import { View } from 'react-native'
import { usePalette } from '../../hooks/usePalette'
import { useServices } from '../../hooks/useServices'
import { useTranslation } from '../../hooks/useTranslation'
import AppText from '../AppText'
import Button from '../Button'
import Icon from '../Icon'

/** Why there is no camera view, and the way to get it back where there is one. */
export default function FallbackNotice({ reason, onRequestCamera }) {
  const translate = useTranslation()
  const palette = usePalette()
  const { appState } = useServices()
  const onAction = reason === 'blocked' ? () => appState.openSystemSettings() : onRequestCamera
  return (
    <View
      className="min-h-[52px] flex-row items-center gap-2.5 rounded-card py-1 pl-3.5 pr-1"
      style={{ backgroundColor: palette.card }}
    >
      <Icon name={reason === 'noMotion' ? 'compass-outline' : 'camera-outline'} tone="warning" />
      <AppText variant="caption" maxFontSizeMultiplier={1.3} className="flex-1 py-1 pr-1.5">
        {translate(`scan.fallback.reasons.${reason}`)}
      </AppText>
      {reason !== 'noMotion' && (
        <Button
          isCompact
          variant="secondary"
          label={translate(`scan.fallback.actions.${reason}`)}
          maxFontSizeMultiplier={1.2}
          containerStyle={{ maxWidth: '50%' }}
          onPress={onAction}
        />
      )}
    </View>
  )
}
