import { View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { usePalette } from '../../../hooks/usePalette'

const SIZE = 88
const CROSSHAIR_PATH_DATA = 'M0-41v12M0 41V29M-41 0h12M41 0H29'

/** Marks the optical axis. `hasCrosshair` is the larger sight for aligning. */
export default function Reticle({ tone = 'primary', hasCrosshair }) {
  const palette = usePalette()
  const renderSight = (stroke, strokeWidth) => (
    <>
      <Circle r={hasCrosshair ? 29 : 15} fill="none" stroke={stroke} strokeWidth={strokeWidth} />
      <Circle r={0.75} fill={stroke} stroke={stroke} strokeWidth={strokeWidth} />
      {hasCrosshair && <Path d={CROSSHAIR_PATH_DATA} stroke={stroke} strokeWidth={strokeWidth} />}
    </>
  )
  return (
    <View className="absolute inset-0 items-center justify-center">
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        {renderSight(palette.outline, 4)}
        {renderSight(palette[tone], 2)}
      </Svg>
    </View>
  )
}
