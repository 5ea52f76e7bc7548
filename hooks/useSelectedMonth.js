import { useState } from 'react'
import { MONTH_COUNT } from '../utils/yield/meanYear'

/** A month index that starts at the month of `localDate`. `stepMonth` wraps around the year. */
export function useSelectedMonth(localDate) {
  const [monthIndex, selectMonth] = useState(Number(localDate.slice(5, 7)) - 1)
  const stepMonth = (step) => selectMonth((monthIndex + step + MONTH_COUNT) % MONTH_COUNT)
  return { monthIndex, selectMonth, stepMonth }
}
