import { Modal, Pressable, ScrollView, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { usePalette } from '../hooks/usePalette'
import { useTranslation } from '../hooks/useTranslation'
import AppText from './AppText'
import FadeIn from './FadeIn'
import IconButton from './IconButton'
import { SCREEN_PADDING } from './theme'

/**
 * A bottom sheet that rises above the keyboard. Its children exist only while it is visible.
 * To go from one sheet to the next, change the content of one Sheet: iOS does not present a
 * modal while another is closing. Pass `isScrollable={false}` when the content is a list.
 */
export default function Sheet({ isVisible, title, onClose, isScrollable = true, children }) {
  const palette = usePalette()
  const translate = useTranslation()
  const insets = useSafeAreaInsets()
  if (!isVisible) return null

  const contentStyle = {
    gap: 12,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: insets.bottom + SCREEN_PADDING,
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, backgroundColor: palette.backdrop }}
      >
        <Pressable
          aria-hidden
          accessible={false}
          focusable={false}
          style={{ flexGrow: 1, minHeight: insets.top + SCREEN_PADDING }}
          onPress={onClose}
        />
        <FadeIn offsetY={32} style={{ flexShrink: 1 }}>
          <View
            className="shrink rounded-t-[28px] border-t"
            style={{ backgroundColor: palette.card, borderColor: palette.hairline }}
            onAccessibilityEscape={onClose}
          >
            <View className="flex-row items-center gap-3 p-4 pl-5">
              <AppText role="heading" variant="title" className="flex-1">
                {title}
              </AppText>
              <IconButton
                icon="close"
                surface="control"
                label={translate('general.close')}
                onPress={onClose}
              />
            </View>
            {isScrollable ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
                {children}
              </ScrollView>
            ) : (
              <View className="shrink" style={contentStyle}>
                {children}
              </View>
            )}
          </View>
        </FadeIn>
      </KeyboardAvoidingView>
    </Modal>
  )
}
