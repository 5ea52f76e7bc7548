import { memo } from 'react'
import Svg, { Circle, Path, Text } from 'react-native-svg'
import { usePalette } from '../../../hooks/usePalette'
import { fonts } from '../../theme'
import SkyAnchor from './SkyAnchor'

const HEIGHT = 60
const PADDING = 12
const MAX_CHARACTER_WIDTH_EM = 0.75

// Hours sit above their arc and events below, so that a peak near noon hides neither.
// The offset of an hour clears the disc of a sun or moon on its mark.
const TEXT_LAYOUTS = {
  hour: { fontSize: 13, baselineY: -15 },
  event: { fontSize: 12.5, baselineY: 23 },
  compass: { fontSize: 17, baselineY: -11 },
}

/** A label of skyLabels.js: a mark on the direction and outlined text beside it. */
function SkyLabel({ view, label: { kind, vector, text, colorKey } }) {
  const palette = usePalette()
  const { fontSize, baselineY } = TEXT_LAYOUTS[kind]
  const width = Math.ceil(text.length * fontSize * MAX_CHARACTER_WIDTH_EM) + PADDING
  const textProps = { y: baselineY, fontSize, fontFamily: fonts.semiBold, textAnchor: 'middle' }
  const markProps = { stroke: palette.outline, strokeWidth: 1.25 }

  return (
    <SkyAnchor view={view} vector={vector} width={width} height={HEIGHT}>
      <Svg
        width={width}
        height={HEIGHT}
        viewBox={`${-width / 2} ${-HEIGHT / 2} ${width} ${HEIGHT}`}
      >
        {kind === 'hour' && <Circle r={4.25} fill={palette.primary} {...markProps} />}
        {kind === 'event' && <Path d="M0-7 7 0 0 7-7 0Z" fill={palette[colorKey]} {...markProps} />}
        {kind === 'compass' && <Path d="M-1.5-5h3v10h-3Z" fill={palette.primary} {...markProps} />}
        <Text {...textProps} stroke={palette.toolbar} strokeWidth={3.5} strokeLinejoin="round">
          {text}
        </Text>
        <Text {...textProps} fill={palette.primary}>
          {text}
        </Text>
      </Svg>
    </SkyAnchor>
  )
}

export default memo(SkyLabel)
