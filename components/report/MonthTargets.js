import { memo } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { createRange } from '../../utils/arrays'
import { MONTH_COUNT } from '../../utils/calendar'

/** Twelve transparent buttons over a drawing's months, laid out along `direction`. */
function MonthTargets({ direction, left = 0, bottom = 0, selectedMonthIndex, onSelect }) {
  const formatter = useFormatter()
  return (
    <View style={[StyleSheet.absoluteFill, { left, bottom, flexDirection: direction }]}>
      {createRange(MONTH_COUNT).map((monthIndex) => (
        <Pressable
          key={monthIndex}
          role="button"
          aria-label={formatter.formatMonth(monthIndex)}
          aria-selected={monthIndex === selectedMonthIndex}
          className="flex-1 rounded active:bg-hairline"
          onPress={() => onSelect(monthIndex)}
        />
      ))}
    </View>
  )
}

export default memo(MonthTargets)
