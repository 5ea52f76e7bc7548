import { View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import { usePalette } from '../../../hooks/usePalette'

const SIZE = 88
const AIMED_TOOLS = ['automatic', 'trace']
const CROSSHAIR_PATH_DATA = 'M0-41v12M0 41V29M-41 0h12M41 0H29'

/** Marks the optical axis. Aligning has a larger sight; viewing and editing have none. */
export default function Reticle({ mode }) {
  const palette = usePalette()
  const hasCrosshair = mode.panel === 'align'
  if (!hasCrosshair && !AIMED_TOOLS.includes(mode.activeTool)) return null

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
        {renderSight(palette.primary, 2)}
      </Svg>
    </View>
  )
}
