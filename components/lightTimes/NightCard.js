import { View } from 'react-native'
import { useTimeTextContext } from '../../hooks/useTimeTextContext'
import { formatMissingMoonEvent, formatPeriod } from '../../utils/format/lightText'
import AppText from '../AppText'
import MoonIcon from '../MoonIcon'
import RowGroup from '../RowGroup'
import TimeRow from './TimeRow'

/** The moon's phase, rise and set, and the hours of astronomical darkness. */
export default function NightCard({ day: { location, moon, darkPeriods } }) {
  const context = useTimeTextContext(location.timeZone)
  const { translate, formatter } = context
  const missingEventText = formatMissingMoonEvent(moon, translate)

  return (
    <RowGroup>
      <View className="flex-row items-center gap-3.5 p-4">
        <MoonIcon phase={moon.phase} size={48} />
        <View className="flex-1 gap-0.5">
          <AppText role="heading" variant="heading">
            {translate(`lightTimes.moonPhases.${moon.phase.name}`)}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {translate('lightTimes.moon.lit', {
              percent: formatter.formatPercent(100 * moon.phase.illuminatedFraction),
            })}
          </AppText>
        </View>
      </View>
      {moon.events.map(({ type, date, azimuthDeg }) => (
        <TimeRow
          key={date.getTime()}
          colorKey="moonArc"
          title={translate(`lightTimes.events.${type}`)}
          detail={formatter.formatBearing(azimuthDeg)}
          time={formatter.formatTime(date, location.timeZone)}
        />
      ))}
      {missingEventText && <TimeRow colorKey="raised" title={missingEventText} />}
      {darkPeriods.length > 0 ? (
        <TimeRow
          colorKey="skyHorizon"
          title={translate('lightTimes.darkness.title')}
          time={darkPeriods.map((period) => formatPeriod(period, context)).join('\n')}
        />
      ) : (
        <TimeRow colorKey="raised" title={translate('lightTimes.darkness.none')} />
      )}
    </RowGroup>
  )
}
