import { View } from 'react-native'
import { useTranslation } from '../../hooks/useTranslation'
import AppText from '../AppText'
import Icon from '../Icon'
import PressableScale from '../PressableScale'

/** The screen's title and location. Pressing it changes the location. */
export default function LocationHeading({ locationText, zoneText, onPress }) {
  const translate = useTranslation()
  return (
    <PressableScale
      aria-label={`${translate('location.change')}, ${locationText} · ${zoneText}`}
      pressedScale={0.98}
      className="min-h-11 justify-center"
      onPress={onPress}
    >
      <View className="flex-row items-center gap-1">
        <AppText variant="title" className="shrink">
          {translate('lightTimes.title')}
        </AppText>
        <Icon name="chevron-down" size={16} tone="accent" />
      </View>
      {/* The time zone moves to a second line as a whole. */}
      <View className="flex-row flex-wrap gap-x-2">
        <AppText variant="caption" numberOfLines={1}>
          {locationText}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {zoneText}
        </AppText>
      </View>
    </PressableScale>
  )
}
