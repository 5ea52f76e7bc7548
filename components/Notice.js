import { View } from 'react-native'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { usePalette } from '../hooks/usePalette'
import AppText from './AppText'
import Button from './Button'
import Icon from './Icon'

const KINDS = {
  info: { icon: 'information-circle', tone: 'secondary', surface: 'control' },
  good: { icon: 'checkmark-circle', tone: 'good', surface: 'goodTint' },
  warning: { icon: 'alert-circle', tone: 'warning', surface: 'warningTint' },
  danger: { icon: 'warning', tone: 'danger', surface: 'dangerTint' },
}

/** An inline message, with an optional way forward. */
export default function Notice({ kind = 'info', icon, title, body, actionLabel, onAction }) {
  const palette = usePalette()
  const { icon: defaultIcon, tone, surface } = KINDS[kind]
  const isAlert = kind === 'danger'
  useAnnouncement(isAlert && [title, body].filter(Boolean).join('. '))
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? undefined : 'polite'}
      className="flex-row gap-3 rounded-2xl p-3.5"
      style={{ backgroundColor: palette[surface] }}
    >
      <Icon name={icon ?? defaultIcon} tone={tone} />
      <View className="flex-1 items-start gap-0.5">
        {Boolean(title) && <AppText variant="heading">{title}</AppText>}
        {Boolean(body) && (
          <AppText variant="caption" tone={title ? 'secondary' : 'primary'} className="pt-px">
            {body}
          </AppText>
        )}
        {onAction && (
          <Button
            isCompact
            variant="raised"
            label={actionLabel}
            containerStyle={{ marginTop: 8, maxWidth: '100%' }}
            onPress={onAction}
          />
        )}
      </View>
    </View>
  )
}
