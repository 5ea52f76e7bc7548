import { useCardWidth } from '../../hooks/useCardWidth'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import { createDayCurve, createHourAxis } from '../../utils/drawing/dayCurve'
import { createLightStrip } from '../../utils/drawing/lightStrip'
import { formatDurationMs } from '../../utils/format/lightText'
import AppText from '../AppText'
import DrawingView from '../DrawingView'
import GradientCard from '../GradientCard'
import { colors } from '../theme'

const CURVE_HEIGHT = 112
const STRIP_HEIGHT = 10
const CURVE_STYLE = { marginTop: 6 }
const DURATION_STYLE = { fontSize: 36, lineHeight: 44 }
const POLAR_STYLE = { fontSize: 24 }
const CARD_STYLE = { paddingBottom: 8 }

export default function DaylightCard({ day, now }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const options = { day, now, formatter, width: useCardWidth(), palette: colors }

  return (
    <GradientCard style={CARD_STYLE}>
      <AppText variant="caption">
        {translate('lightTimes.daylightOnDate', { date: formatter.formatDate(day.localDate) })}
      </AppText>
      <AppText variant="display" style={day.polarState ? POLAR_STYLE : DURATION_STYLE}>
        {day.polarState
          ? translate(`lightTimes.${day.polarState}`)
          : formatDurationMs(day.daylightMs, formatter)}
      </AppText>
      <DrawingView
        drawing={createDayCurve({ ...options, height: CURVE_HEIGHT })}
        style={CURVE_STYLE}
        accessibilityLabel={translate('lightTimes.curveSummary', {
          elevation: formatter.formatDegrees(day.peakElevationDeg),
        })}
      />
      <DrawingView
        drawing={createLightStrip({ ...options, periods: day.periods, height: STRIP_HEIGHT })}
      />
      <DrawingView drawing={createHourAxis(options)} />
    </GradientCard>
  )
}
