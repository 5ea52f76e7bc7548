import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { usePalette } from '../hooks/usePalette'
import ListRow from './ListRow'

const THUMB_SIZE = 26
const THUMB_TRAVEL = 20

/** A ListRow that is a switch as a whole, so that its label is part of the touch target. */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  const palette = usePalette()
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }))

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      trailingIcon={null}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    >
      <View
        className="h-[30px] w-[50px] justify-center rounded-full px-0.5"
        style={{ backgroundColor: isOn ? palette.good : palette.raised }}
      >
        <Animated.View style={[{ width: THUMB_SIZE }, thumbStyle]}>
          <View
            className="rounded-full"
            style={{ height: THUMB_SIZE, backgroundColor: palette.thumb }}
          />
        </Animated.View>
      </View>
    </ListRow>
  )
}
