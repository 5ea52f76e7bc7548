import Slider from '@react-native-community/slider'
import { View } from 'react-native'
import { MIN_TOUCH_SIZE } from './theme'

const SLIDER_STYLE = { height: MIN_TOUCH_SIZE }
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
const SIGN_BY_ACTION = { increment: 1, decrement: -1 }

/**
 * The platform's slider. A screen reader's swipe calls `onAdjust` with 1 or -1. The wrapper is the
 * accessibility element, because on iOS the library's view ignores VoiceOver's adjustments.
 */
export default function AccessibleSlider({ label, valueText, onAdjust, testID, ...sliderProps }) {
  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    const sign = SIGN_BY_ACTION[actionName]
    if (sign) onAdjust(sign)
  }

  return (
    <View
      accessible
      testID={testID}
      // role="slider" does not give iOS the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden>
        <Slider tapToSeek step={1} style={SLIDER_STYLE} {...sliderProps} />
      </View>
    </View>
  )
}
