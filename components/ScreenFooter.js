import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SCREEN_PADDING } from './theme'

/** A screen's main actions, below its scrolling content and clear of the home bar. */
export default function ScreenFooter({ children }) {
  const insets = useSafeAreaInsets()
  return (
    <View
      className="gap-2.5 px-4 pt-2.5"
      style={{ paddingBottom: Math.max(insets.bottom + 4, SCREEN_PADDING) }}
    >
      {children}
    </View>
  )
}
