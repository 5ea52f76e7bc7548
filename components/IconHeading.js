import { View } from 'react-native'
import AppText from './AppText'
import Icon from './Icon'
import { colors } from './theme'

/** An icon on a tinted disc, beside a title and its explanation. */
export default function IconHeading({ icon, title, body }) {
  return (
    <View className="flex-row gap-3.5">
      <View
        className="h-10 w-10 items-center justify-center rounded-full"
        style={{ backgroundColor: colors.accentTint }}
      >
        <Icon name={icon} tone="accent" />
      </View>
      <View className="flex-1 justify-center gap-0.5">
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" tone="secondary">
          {body}
        </AppText>
      </View>
    </View>
  )
}
