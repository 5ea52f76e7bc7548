import { useState } from 'react'
import { View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import AppText from '../AppText'
import DatePickerSheet from '../DatePickerSheet'
import Icon from '../Icon'
import MoonIcon from '../MoonIcon'
import PressableScale from '../PressableScale'
import BodyReadout from './BodyReadout'
import TimeScrubber from './TimeScrubber'

/** The shown time and date, the sun's and moon's angles at that moment, and the scrubber. */
export default function TimeControls({ location, time, bodies: [sun, moon] }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const [isPickingDate, setIsPickingDate] = useState(false)
  const timeText = formatter.formatTime(time.date, location.timeZone)
  const dateText = formatter.formatDate(time.localDate, 'weekdayDayMonth')

  return (
    <View>
      <View className="flex-row items-center justify-between gap-2 px-1">
        <PressableScale
          aria-label={translate('scan.time.pickDate', { time: timeText, date: dateText })}
          containerStyle={{ flexShrink: 1 }}
          className="min-h-11 flex-row flex-wrap content-center items-baseline gap-x-2"
          onPress={() => setIsPickingDate(true)}
        >
          <AppText isTabular variant="figure" style={{ fontSize: 26, lineHeight: 32 }}>
            {timeText}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.3}>
            {dateText} <Icon name="chevron-down" size={12} />
          </AppText>
        </PressableScale>
        <View className="flex-row items-center gap-2">
          {moon && <Icon name="sunny" tone="todayArc" size={18} />}
          <BodyReadout body={sun} />
        </View>
      </View>
      {moon && (
        <View className="flex-row items-center gap-2.5 px-1 pt-1.5">
          <MoonIcon phase={moon.phase} size={30} />
          <View className="flex-1">
            <AppText variant="label" maxFontSizeMultiplier={1.3}>
              {translate(`lightTimes.moonPhases.${moon.phase.name}`)}
            </AppText>
            <AppText variant="caption" maxFontSizeMultiplier={1.3}>
              {translate('lightTimes.moon.lit', {
                percent: formatter.formatPercent(100 * moon.phase.illuminatedFraction),
              })}
            </AppText>
          </View>
          <BodyReadout body={moon} />
        </View>
      )}
      <TimeScrubber location={location} time={time} timeText={timeText} />
      <DatePickerSheet
        isVisible={isPickingDate}
        localDate={time.localDate}
        todayDate={time.todayDate}
        onSelect={time.selectDay}
        onClose={() => setIsPickingDate(false)}
      />
    </View>
  )
}
