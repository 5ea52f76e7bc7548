/** January to December of a 365-day year. */
export const DAYS_PER_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31]
export const MONTH_COUNT = 12
export const DAYS_PER_YEAR = 365
export const NOON_MINUTES = 720
export const MINUTES_PER_DAY = 1440
export const MS_PER_MINUTE = 60_000
export const MS_PER_HOUR = 3_600_000
export const MS_PER_DAY = 86_400_000

/** The fields of a YYYY-MM-DD date. `weekdayIndex` is 0 for Sunday. */
export function getDateParts(localDate) {
  const date = new Date(`${localDate}T00:00:00Z`)
  return {
    year: date.getUTCFullYear(),
    monthIndex: date.getUTCMonth(),
    day: date.getUTCDate(),
    weekdayIndex: date.getUTCDay(),
  }
}
