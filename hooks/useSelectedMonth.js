import { useState } from 'react'
import { getDateParts, MONTH_COUNT } from '../utils/calendar'

/** A month index that starts at the month of `localDate`. `stepMonth` wraps around the year. */
export function useSelectedMonth(localDate) {
  const [monthIndex, selectMonth] = useState(getDateParts(localDate).monthIndex)
  const stepMonth = (step) => selectMonth((monthIndex + step + MONTH_COUNT) % MONTH_COUNT)
  return { monthIndex, selectMonth, stepMonth }
}
