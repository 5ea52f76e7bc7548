import { useTimeTextContext } from '../../hooks/useTimeTextContext'
import { formatBlockedParts, formatPeriod } from '../../utils/format/lightText'
import RowGroup from '../RowGroup'
import TimeRow from './TimeRow'

const COLOR_KEY_BY_TYPE = {
  blueHour: 'blueHour',
  goldenHour: 'goldenHour',
  sunrise: 'todayArc',
  solarNoon: 'daylight',
  sunset: 'todayArc',
}

function describeEntry({ type, date, period, blocked, azimuthDeg, elevationDeg }, context) {
  const { translate, formatter, timeZone } = context
  if (period)
    return {
      time: formatPeriod(period, context),
      note: blocked && formatBlockedParts(blocked, context),
    }
  return {
    time: formatter.formatTime(date, timeZone),
    detail:
      type === 'solarNoon'
        ? translate('lightTimes.noonElevation', {
            elevation: formatter.formatDegrees(elevationDeg),
          })
        : formatter.formatBearing(azimuthDeg),
  }
}

export default function SunTimeline({ day }) {
  const context = useTimeTextContext(day.location.timeZone)
  return (
    <RowGroup>
      {day.timeline.map((entry) => (
        <TimeRow
          key={`${entry.type}-${entry.date.getTime()}`}
          colorKey={COLOR_KEY_BY_TYPE[entry.type]}
          title={context.translate(`lightTimes.events.${entry.type}`)}
          {...describeEntry(entry, context)}
        />
      ))}
    </RowGroup>
  )
}
