import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { useFormatter } from '../../hooks/useFormatter'
import { usePalette } from '../../hooks/usePalette'
import { useTranslation } from '../../hooks/useTranslation'
import AppText from '../AppText'

const SIZE = 52
const RING_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: 23.5, fill: 'none', strokeWidth: 4.5 }
const CIRCUMFERENCE = 2 * Math.PI * RING_PROPS.r

/** The share of the year's sun path that this scan has mapped. */
export default function CoverageRing({ coveragePct }) {
  const translate = useTranslation()
  const palette = usePalette()
  const percent = useFormatter().formatPercent(coveragePct)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate('scan.map.coverage')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(coveragePct)}
      className="items-center justify-center"
      style={{ width: SIZE, height: SIZE }}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING_PROPS} stroke={palette.raised} />
        {coveragePct >= 0.5 && (
          <Circle
            {...RING_PROPS}
            stroke={palette.good}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * coveragePct) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}
          />
        )}
      </Svg>
      <AppText variant="heading" allowFontScaling={false} style={{ fontSize: 12.5 }}>
        {percent}
      </AppText>
    </View>
  )
}
