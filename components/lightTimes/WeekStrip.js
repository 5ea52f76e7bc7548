import { View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { listSurroundingDates } from '../../utils/astronomy/monthGrid'
import { getDateParts } from '../../utils/calendar'
import AppText from '../AppText'
import PressableScale from '../PressableScale'

const CELL_STYLE = { flex: 1 }
const MAX_FONT_SCALE = 1.3

/** The selected day between its three neighbours on each side. */
export default function WeekStrip({ localDate, todayDate, onSelect }) {
  const formatter = useFormatter()
  return (
    <View className="-mx-[3px] flex-row">
      {listSurroundingDates(localDate).map((cellDate) => {
        const { day, weekdayIndex } = getDateParts(cellDate)
        const isSelected = cellDate === localDate
        const highlightTone = isSelected ? 'onAccent' : cellDate === todayDate && 'accent'
        return (
          <PressableScale
            key={cellDate}
            aria-label={formatter.formatDate(cellDate, 'weekdayFull')}
            aria-selected={isSelected}
            containerStyle={CELL_STYLE}
            className="px-[3px]"
            onPress={() => onSelect(cellDate)}
          >
            <View
              className={`min-h-[50px] items-center justify-center rounded-control py-1.5 ${isSelected ? 'bg-accent' : 'bg-card'}`}
            >
              <AppText
                variant="micro"
                tone={highlightTone || 'secondary'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {formatter.formatWeekday(weekdayIndex)}
              </AppText>
              <AppText
                isTabular
                variant="heading"
                tone={highlightTone || 'primary'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {day}
              </AppText>
            </View>
          </PressableScale>
        )
      })}
    </View>
  )
}
