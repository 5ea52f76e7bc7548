import { memo, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'
import { usePalette } from '../../../hooks/usePalette'
import { getDirectionVector } from '../../../utils/orientation/rotation'
import { getEdgePointer } from '../../../utils/overlay/placement'
import Icon from '../../Icon'

const SIZE = 60
const styles = StyleSheet.create({
  pointer: {
    position: 'absolute',
    left: -SIZE / 2,
    top: -SIZE / 2,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
})

const Arrow = memo(function Arrow({ tone }) {
  const palette = usePalette()
  return (
    <Svg width={SIZE} height={SIZE}>
      <Path
        d="M49 22 58.5 30 49 38Q51.5 30 49 22Z"
        fill={palette[tone]}
        stroke={palette.outline}
        strokeLinejoin="round"
      />
    </Svg>
  )
})

/** An icon with an arrow at the edge of `bounds`, while `direction` lies outside them. */
export default function EdgePointer({ view, bounds, direction, icon, tone, testID }) {
  const palette = usePalette()
  const { matrix, viewport } = view
  const vector = useMemo(() => getDirectionVector(direction), [direction])
  const pointer = useDerivedValue(() => {
    const currentMatrix = matrix.get()
    return currentMatrix && getEdgePointer(currentMatrix, viewport, bounds, vector)
  })
  const positionStyle = useAnimatedStyle(() => {
    const point = pointer.get()
    if (!point) return { opacity: 0 }
    return { opacity: 1, transform: [{ translateX: point.x }, { translateY: point.y }] }
  })
  const arrowStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${pointer.get()?.angleDeg ?? 0}deg` }],
  }))

  return (
    <Animated.View testID={testID} style={[styles.pointer, positionStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, arrowStyle]}>
        <Arrow tone={tone} />
      </Animated.View>
      <View
        className="h-9 w-9 items-center justify-center rounded-full"
        style={{ backgroundColor: palette.toolbar }}
      >
        <Icon name={icon} tone={tone} size={19} />
      </View>
    </Animated.View>
  )
}
