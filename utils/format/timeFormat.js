import { getLocalMinutes, getUtcOffsetMinutes } from '../astronomy/localTime'
import { getDateParts, MINUTES_PER_DAY } from '../calendar'

function padTwoDigits(value) {
  return String(value).padStart(2, '0')
}

function formatUtcOffset(offsetMinutes) {
  if (offsetMinutes === 0) return 'UTC'
  const hours = Math.floor(Math.abs(offsetMinutes) / 60)
  const minutes = Math.round(Math.abs(offsetMinutes) % 60)
  return `UTC${offsetMinutes < 0 ? '\u2212' : '+'}${hours}${minutes ? `:${padTwoDigits(minutes)}` : ''}`
}

/** Dates use the app's language; times use the device's 12- or 24-hour style. */
export function createTimeFormat({ translate, locale }) {
  const monthNames = {
    long: translate('calendar.months'),
    short: translate('calendar.shortMonths'),
    narrow: translate('calendar.narrowMonths'),
    in: translate('calendar.inMonth'),
  }
  const weekdayNames = translate('calendar.shortWeekdays')

  function formatTwelveHourClock(hour, minuteSuffix) {
    const time = `${hour % 12 || 12}${minuteSuffix}`
    return translate(hour < 12 ? 'calendar.morningTime' : 'calendar.afternoonTime', { time })
  }

  /** `minutes` counts from local midnight. */
  function formatClockMinutes(minutes) {
    const wholeMinutes = Math.round(minutes) % MINUTES_PER_DAY
    const hour = Math.floor(wholeMinutes / 60)
    const minuteSuffix = `:${padTwoDigits(wholeMinutes % 60)}`
    return locale.uses24HourClock
      ? padTwoDigits(hour) + minuteSuffix
      : formatTwelveHourClock(hour, minuteSuffix)
  }

  /** The short label of a whole hour, for axes and ticks. */
  function formatHourLabel(hour) {
    return locale.uses24HourClock ? `${hour}:00` : formatTwelveHourClock(hour % 24, '')
  }

  /** `style` is a key of calendar.datePatterns. */
  function formatDate(localDate, style = 'full') {
    const { year, monthIndex, day, weekdayIndex } = getDateParts(localDate)
    return translate(`calendar.datePatterns.${style}`, {
      weekday: weekdayNames[weekdayIndex],
      day,
      month: monthNames.long[monthIndex],
      shortMonth: monthNames.short[monthIndex],
      year,
    })
  }

  function formatDuration(durationMinutes) {
    const hours = Math.floor(Math.round(durationMinutes) / 60)
    const minutes = Math.round(durationMinutes) % 60
    const parts = []
    if (hours > 0) parts.push(translate('general.hours', { hours }))
    if (minutes > 0 || hours === 0) parts.push(translate('general.minutes', { minutes }))
    return parts.join(' ')
  }

  function formatTimeZone(timeZone, date) {
    const offset = formatUtcOffset(getUtcOffsetMinutes(date, timeZone))
    // A zone at sea, such as Etc/GMT+3, is named after no city.
    if (/^(Etc\/|UTC|GMT)/.test(timeZone)) return offset
    const city = timeZone.split('/').pop().replaceAll('_', ' ')
    return translate('general.timeZone', { city, offset })
  }

  return {
    formatClockMinutes,
    formatHourLabel,
    formatTime: (date, timeZone) => formatClockMinutes(getLocalMinutes(date, timeZone)),
    formatDate,
    /** `style` is long, short, narrow, or `in` for "in February". */
    formatMonth: (monthIndex, style = 'long') => monthNames[style][monthIndex],
    formatWeekday: (weekdayIndex) => weekdayNames[weekdayIndex],
    formatDuration,
    formatTimeZone,
  }
}
