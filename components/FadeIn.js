import { useEffect } from 'react'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

const DURATION_MS = 240

/** Fades and lifts its children in on mount. Reanimated skips it under reduced motion. */
export default function FadeIn({ offsetY = 8, style, children }) {
  const progress = useSharedValue(0)
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS })), [progress])
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: offsetY * (1 - progress.get()) }],
  }))

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
}
