import { View } from 'react-native'
import AppText from './AppText'
import Icon from './Icon'

/** A point of a list: a tinted icon, a title and an optional explanation. */
export default function FeatureRow({ icon, title, body }) {
  return (
    <View className="flex-row gap-3.5">
      <View className="h-9 w-9 items-center justify-center rounded-full bg-accentTint">
        <Icon name={icon} size={18} tone="accent" />
      </View>
      <View className="flex-1 justify-center gap-1">
        <AppText variant={body ? 'heading' : 'body'}>{title}</AppText>
        {Boolean(body) && <AppText tone="secondary">{body}</AppText>}
      </View>
    </View>
  )
}
