import { View } from 'react-native'
import { useCardWidth } from '../../hooks/useCardWidth'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import { createFacingGauge, createTiltGauge } from '../../utils/drawing/roofGauges'
import Card from '../Card'
import DrawingView from '../DrawingView'
import FigureColumn from '../FigureColumn'
import { colors } from '../theme'

const NO_READING = '–'

/** `reading` is null before the first sample, and has no azimuthDeg for a flat roof. */
export default function RoofGauges({ reading }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const gaugeOptions = { size: Math.floor(useCardWidth() / 2), palette: colors, formatter }
  const { tiltDeg = 0, azimuthDeg = null } = reading ?? {}
  const facingText =
    azimuthDeg === null ? translate('roof.measure.flat') : formatter.formatBearing(azimuthDeg)

  return (
    <Card className="flex-row">
      <View className="flex-1 gap-2">
        <DrawingView drawing={createTiltGauge({ tiltDeg, ...gaugeOptions })} />
        <FigureColumn
          variant="display"
          figure={reading ? formatter.formatDegrees(tiltDeg) : NO_READING}
          label={translate('general.tilt')}
        />
      </View>
      <View className="flex-1 gap-2">
        <DrawingView drawing={createFacingGauge({ azimuthDeg, ...gaugeOptions })} />
        <FigureColumn
          variant="display"
          figure={reading ? facingText : NO_READING}
          label={translate('general.facing')}
        />
      </View>
    </Card>
  )
}
