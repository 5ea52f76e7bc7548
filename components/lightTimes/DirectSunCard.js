import { View } from 'react-native'
import { useTimeTextContext } from '../../hooks/useTimeTextContext'
import { formatDurationMs, formatPeriod } from '../../utils/format/lightText'
import AppText from '../AppText'
import RowGroup from '../RowGroup'
import TimeRow from './TimeRow'

const COLOR_KEY_BY_STATE = { sunlit: 'todayArc', filtered: 'good' }

/** When the sun reaches and leaves a spot whose shade is mapped. */
export default function DirectSunCard({ day }) {
  const context = useTimeTextContext(day.location.timeZone)
  const { translate, formatter } = context
  const { periods, sunlitMs, filteredMs, hasUnscannedSky } = day.directSun
  const litPeriods = periods.filter(({ state }) => state in COLOR_KEY_BY_STATE)
  const notes = [
    litPeriods.length === 0 && translate('lightTimes.directSun.none'),
    periods.some(({ state }) => state === 'filtered') &&
      translate('lightTimes.directSun.filteredTotal', {
        duration: formatDurationMs(filteredMs, formatter),
      }),
    hasUnscannedSky && translate('lightTimes.directSun.unscanned'),
  ].filter(Boolean)

  return (
    <RowGroup>
      <View className="gap-1 px-4 py-3.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText role="heading" variant="heading" className="shrink">
            {translate('lightTimes.directSun.title')}
          </AppText>
          <AppText variant="figure" tone="accent">
            {formatDurationMs(sunlitMs, formatter)}
          </AppText>
        </View>
        {notes.map((note) => (
          <AppText key={note} variant="caption" tone="secondary">
            {note}
          </AppText>
        ))}
      </View>
      {litPeriods.map((period) => (
        <TimeRow
          key={period.start.getTime()}
          colorKey={COLOR_KEY_BY_STATE[period.state]}
          title={translate(`lightTimes.directSun.${period.state}`)}
          time={formatPeriod(period, context)}
        />
      ))}
    </RowGroup>
  )
}
