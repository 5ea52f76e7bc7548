import { useState } from 'react'
import { View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { usePalette } from '../../hooks/usePalette'
import { useServices } from '../../hooks/useServices'
import { useTranslation } from '../../hooks/useTranslation'
import { createMonthGrid, getMonthStart, listWeekdayIndexes } from '../../utils/astronomy/monthGrid'
import { getDateParts } from '../../utils/calendar'
import AppText from '../AppText'
import IconButton from '../IconButton'
import PressableScale from '../PressableScale'

function Stepper({ label, previousLabel, nextLabel, onStep }) {
  return (
    <View
      className="flex-row items-center rounded-full"
      style={{ backgroundColor: usePalette().control }}
    >
      <IconButton
        icon="chevron-back"
        surface="control"
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <AppText
        adjustsFontSizeToFit
        numberOfLines={1}
        variant="label"
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        className="flex-1 text-center"
      >
        {label}
      </AppText>
      <IconButton
        icon="chevron-forward"
        surface="control"
        label={nextLabel}
        onPress={() => onStep(1)}
      />
    </View>
  )
}

function DayCell({ localDate, isSelected, isToday, onSelect }) {
  const palette = usePalette()
  const restingTone = isToday ? 'accent' : 'primary'
  return (
    <PressableScale
      aria-label={useFormatter().formatDate(localDate, 'weekdayFull')}
      aria-selected={isSelected}
      pressedScale={0.9}
      className="h-11 items-center justify-center rounded-control border"
      style={{
        backgroundColor: isSelected ? palette.accent : 'transparent',
        borderColor: isToday ? palette.accent : 'transparent',
      }}
      onPress={() => onSelect(localDate)}
    >
      <AppText
        isTabular
        variant={isSelected || isToday ? 'heading' : 'body'}
        tone={isSelected ? 'onAccent' : restingTone}
      >
        {getDateParts(localDate).day}
      </AppText>
    </PressableScale>
  )
}

export default function MonthCalendar({ localDate, todayDate, onSelect }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const { firstWeekday } = useServices().locale.getLocale()
  const [monthStart, setMonthStart] = useState(() => getMonthStart(localDate))
  const { year, monthIndex } = getDateParts(monthStart)

  return (
    <View>
      <View className="flex-row gap-2 pb-4">
        <View className="flex-1">
          <Stepper
            label={formatter.formatMonth(monthIndex)}
            previousLabel={translate('lightTimes.datePicker.previousMonth')}
            nextLabel={translate('lightTimes.datePicker.nextMonth')}
            onStep={(step) => setMonthStart(getMonthStart(monthStart, step))}
          />
        </View>
        <View className="w-[136px]">
          <Stepper
            label={year}
            previousLabel={translate('lightTimes.datePicker.previousYear')}
            nextLabel={translate('lightTimes.datePicker.nextYear')}
            onStep={(step) => setMonthStart(getMonthStart(monthStart, 12 * step))}
          />
        </View>
      </View>
      <View aria-hidden className="flex-row pb-1.5">
        {listWeekdayIndexes(firstWeekday).map((weekdayIndex) => (
          <AppText
            key={weekdayIndex}
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {formatter.formatWeekday(weekdayIndex)}
          </AppText>
        ))}
      </View>
      {createMonthGrid(monthStart, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} className="h-11 flex-row">
          {week.map((cellDate, column) => (
            <View key={column} className="flex-1">
              {cellDate && (
                <DayCell
                  localDate={cellDate}
                  isSelected={cellDate === localDate}
                  isToday={cellDate === todayDate}
                  onSelect={onSelect}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}
