// Wall-clock time in an IANA zone, from bundled rules. Nothing here reads the device's own zone.
// A `localDate` is a calendar day written YYYY-MM-DD.

import { MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE } from '../calendar'

function loadZoneDatabase() {
  return require('moment-timezone').tz
}

function getZone(timeZone) {
  const zone = loadZoneDatabase().zone(timeZone)
  if (!zone) throw new RangeError(`timeZone "${timeZone}" is not an IANA zone name`)
  return zone
}

/** A wall-clock timestamp counts milliseconds as if the local time were UTC. */
function getWallClockMs(date, timeZone) {
  return date.getTime() + getUtcOffsetMinutes(date, timeZone) * MS_PER_MINUTE
}

function parseLocalDate(localDate) {
  return Date.parse(`${localDate}T00:00:00Z`)
}

function formatLocalDate(wallClockMs) {
  return new Date(wallClockMs).toISOString().slice(0, 10)
}

/** Positive east of Greenwich. */
export function getUtcOffsetMinutes(date, timeZone) {
  // Zone objects count minutes west. Subtracting from 0 avoids -0.
  return 0 - getZone(timeZone).utcOffset(date.getTime())
}

export function getLocalDate(date, timeZone) {
  return formatLocalDate(getWallClockMs(date, timeZone))
}

/** Wall-clock minutes after midnight, with the seconds as a fraction. */
export function getLocalMinutes(date, timeZone) {
  const minutes = getWallClockMs(date, timeZone) / MS_PER_MINUTE
  return minutes - Math.floor(minutes / MINUTES_PER_DAY) * MINUTES_PER_DAY
}

/** A time that a clock change skips moves forward; a repeated time is its first occurrence. */
export function getInstant(localDate, wallClockMinutes, timeZone) {
  const wallClockMs = parseLocalDate(localDate) + wallClockMinutes * MS_PER_MINUTE
  return new Date(Math.round(wallClockMs + getZone(timeZone).parse(wallClockMs) * MS_PER_MINUTE))
}

/** The half-open interval [start, end). It lasts 23 to 25 hours. */
export function getDayBounds(localDate, timeZone) {
  return {
    start: getInstant(localDate, 0, timeZone),
    end: getInstant(localDate, MINUTES_PER_DAY, timeZone),
  }
}

export function addDays(localDate, dayCount) {
  return formatLocalDate(parseLocalDate(localDate) + dayCount * MS_PER_DAY)
}

/** An offline lookup, which can be wrong within some kilometres of a border. */
export function lookUpTimeZone({ lat, lon }) {
  return require('@photostructure/tz-lookup')(lat, lon)
}

export function isKnownTimeZone(name) {
  return typeof name === 'string' && loadZoneDatabase().zone(name) !== null
}

/** `timeZone` when the bundled rules know it, otherwise the zone at the coordinates. */
export function resolveTimeZone({ lat, lon, timeZone }) {
  return isKnownTimeZone(timeZone) ? timeZone : lookUpTimeZone({ lat, lon })
}

/** Whether clocks in the two zones differ at `date`. An unknown `otherTimeZone` gives false. */
export function hasDifferentOffset(date, timeZone, otherTimeZone) {
  return (
    isKnownTimeZone(otherTimeZone) &&
    getUtcOffsetMinutes(date, timeZone) !== getUtcOffsetMinutes(date, otherTimeZone)
  )
}

export function listTimeZones() {
  return loadZoneDatabase().names()
}
