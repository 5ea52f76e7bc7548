// Calendar arithmetic on YYYY-MM-DD strings.

import { clamp } from '../angles'
import { createRange } from '../arrays'
import { getDateParts } from '../calendar'
import { addDays } from './localTime'

const DAYS_PER_WEEK = 7
const WEEKS_PER_GRID = 6
/** The years in which the ephemeris and the time zone rules are both meaningful. */
const FIRST_YEAR = 1900
const LAST_YEAR = 2100

/** The first day of the month that is `monthCount` months after that of `localDate`. */
export function getMonthStart(localDate, monthCount = 0) {
  const { year, monthIndex } = getDateParts(localDate)
  const monthNumber = clamp(
    year * 12 + monthIndex + monthCount,
    FIRST_YEAR * 12,
    LAST_YEAR * 12 + 11,
  )
  return `${Math.floor(monthNumber / 12)}-${String((monthNumber % 12) + 1).padStart(2, '0')}-01`
}

export function listWeekdayIndexes(firstWeekday) {
  return createRange(DAYS_PER_WEEK).map((column) => (firstWeekday + column) % DAYS_PER_WEEK)
}

/** Always 6 weeks of 7 cells, so that the height is constant. Cells of other months are null. */
export function createMonthGrid(monthStart, firstWeekday) {
  const leadingCount = listWeekdayIndexes(firstWeekday).indexOf(
    getDateParts(monthStart).weekdayIndex,
  )
  return createRange(WEEKS_PER_GRID).map((week) =>
    createRange(DAYS_PER_WEEK).map((column) => {
      const localDate = addDays(monthStart, week * DAYS_PER_WEEK + column - leadingCount)
      return localDate.startsWith(monthStart.slice(0, 7)) ? localDate : null
    }),
  )
}

/** Seven consecutive dates with `localDate` in the middle. */
export function listSurroundingDates(localDate) {
  return createRange(DAYS_PER_WEEK).map((index) => addDays(localDate, index - 3))
}
