import { Pressable } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

const SPRING_CONFIG = { damping: 22, stiffness: 420, mass: 0.6 }
const PRESSED_OPACITY = 0.75
const DISABLED_OPACITY = 0.4

/**
 * The base of every control: a Pressable that shrinks and dims while pressed.
 * `containerStyle` positions it in its parent (flex, alignSelf); `className` and `style` draw it.
 */
export default function PressableScale({
  containerStyle,
  pressedScale = 0.96,
  disabled = false,
  role = 'button',
  ...props
}) {
  const pressProgress = useSharedValue(0)
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - (1 - PRESSED_OPACITY) * pressProgress.get(),
    transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }],
  }))

  return (
    <Animated.View style={[containerStyle, animatedStyle]}>
      <Pressable
        role={role}
        disabled={disabled}
        onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
        onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
        {...props}
      />
    </Animated.View>
  )
}
