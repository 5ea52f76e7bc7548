import { View } from 'react-native'
import AppText from './AppText'

/** A screen's one headline figure with its smaller unit, and a line below. */
export default function Headline({ figure, unit, caption, testID }) {
  return (
    <View>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <AppText variant="hero" testID={testID}>
          {figure}
        </AppText>
        <AppText tone="secondary">{unit}</AppText>
      </View>
      {Boolean(caption) && (
        <AppText variant="caption" tone="secondary">
          {caption}
        </AppText>
      )}
    </View>
  )
}
