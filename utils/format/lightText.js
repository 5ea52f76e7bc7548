// The wording of the light model's results. `context` is `{ translate, formatter, timeZone }`.

import { MS_PER_MINUTE } from '../calendar'

/** Non-breaking spaces keep the hours and the minutes on one line. */
export function formatDurationMs(durationMs, formatter) {
  return formatter.formatDuration(durationMs / MS_PER_MINUTE).replaceAll(' ', '\u00a0')
}

/** An end that continues past midnight is left out: "until 04:09", "from 21:54". */
export function formatPeriod(
  { start, end, isStartClipped, isEndClipped },
  { translate, formatter, timeZone },
) {
  const times = {
    start: formatter.formatTime(start, timeZone),
    end: formatter.formatTime(end, timeZone),
  }
  if (isStartClipped)
    return translate(`lightTimes.period.${isEndClipped ? 'allDay' : 'until'}`, times)
  return translate(`lightTimes.period.${isEndClipped ? 'from' : 'range'}`, times)
}

/** `blocked` is a result of findBlockedParts. */
export function formatBlockedParts({ parts, isComplete }, context) {
  if (isComplete) return context.translate('lightTimes.blocked.completely')
  const times = parts.map((part) => formatPeriod(part, context)).join(', ')
  return context.translate('lightTimes.blocked.partly', { times })
}

/** `outlook` is the result of getLightOutlook at `now`. */
export function formatOutlook({ type, phase, date }, now, { translate, formatter, timeZone }) {
  if (!phase) return translate(`lightTimes.${type}`)
  return translate(`lightTimes.today.${type}.${phase}`, {
    time: formatter.formatTime(date, timeZone),
    duration: formatDurationMs(Math.max(MS_PER_MINUTE, date - now), formatter),
  })
}

/** Explains an absent moonrise or moonset. Returns null when the day has both. */
export function formatMissingMoonEvent({ events, isUpAtStart }, translate) {
  if (events.length === 0)
    return translate(`lightTimes.moon.${isUpAtStart ? 'alwaysUp' : 'alwaysDown'}`)
  if (events.length > 1) return null
  return translate(`lightTimes.moon.${events[0].type === 'moonset' ? 'noMoonrise' : 'noMoonset'}`)
}
