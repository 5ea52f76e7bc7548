import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** The root of a screen: the background, clear of the status bar. */
export default function ScreenFrame({ children }) {
  const insets = useSafeAreaInsets()
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {children}
    </View>
  )
}
