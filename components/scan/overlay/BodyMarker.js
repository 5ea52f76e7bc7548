import { memo, useMemo } from 'react'
import Svg, { Circle } from 'react-native-svg'
import { usePalette } from '../../../hooks/usePalette'
import { getDirectionVector } from '../../../utils/orientation/rotation'
import { getApparentDirection } from '../../../utils/overlay/arcGeometry'
import MoonIcon from '../../MoonIcon'
import SkyAnchor from './SkyAnchor'

const SUN_SIZE = 60
const MOON_SIZE = 26

const SunDisc = memo(function SunDisc({ size }) {
  const palette = usePalette()
  return (
    <Svg width={size} height={size} viewBox="-30 -30 60 60">
      <Circle r={30} fill={palette.todayArc} fillOpacity={0.16} />
      <Circle r={19} fill={palette.todayArc} fillOpacity={0.28} />
      <Circle r={11.5} fill={palette.todayArc} stroke={palette.primary} strokeWidth={2} />
    </Svg>
  )
})

/** The sun or the moon of useSkyScene. */
export default function BodyMarker({ view, body }) {
  const vector = useMemo(() => getDirectionVector(getApparentDirection(body)), [body])
  const size = body.name === 'moon' ? MOON_SIZE : SUN_SIZE

  return (
    <SkyAnchor
      testID={`${body.name}-marker`}
      view={view}
      vector={vector}
      width={size}
      height={size}
    >
      {body.name === 'moon' ? <MoonIcon phase={body.phase} size={size} /> : <SunDisc size={size} />}
    </SkyAnchor>
  )
}
