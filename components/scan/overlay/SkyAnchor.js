import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { getLabelPosition } from '../../../utils/overlay/placement'

/** Centres its children, of `width` × `height`, on the sky direction `vector`. */
export default function SkyAnchor({ view, vector, width, height, testID, children }) {
  const { matrix, viewport } = view
  const animatedStyle = useAnimatedStyle(() => {
    const currentMatrix = matrix.get()
    const point = currentMatrix && getLabelPosition(currentMatrix, viewport, vector)
    // An unchanged style is not sent to the native view, so an off-screen anchor costs no update.
    if (!point) return { opacity: 0 }
    return { opacity: 1, transform: [{ translateX: point.x }, { translateY: point.y }] }
  })

  return (
    <Animated.View
      testID={testID}
      style={[
        { position: 'absolute', left: -width / 2, top: -height / 2, width, height },
        animatedStyle,
      ]}
    >
      {children}
    </Animated.View>
  )
}
