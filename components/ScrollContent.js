import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SCREEN_PADDING } from './theme'

/** Space between the keyboard and the focused field, enough for the field's error. */
const KEYBOARD_CLEARANCE = 72

/** A screen's scrolling column. Pass `hasFooter` when a ScreenFooter clears the home bar. */
export default function ScrollContent({ hasFooter = false, ...props }) {
  const insets = useSafeAreaInsets()
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      style={{ flex: 1 }}
      contentContainerStyle={{
        flexGrow: 1,
        gap: 10,
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: SCREEN_PADDING + (hasFooter ? 0 : insets.bottom),
      }}
      {...props}
    />
  )
}
