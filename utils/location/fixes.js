import { resolveTimeZone } from '../astronomy/localTime'
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../calendar'

const AGE_UNITS = [
  ['days', MS_PER_DAY],
  ['hours', MS_PER_HOUR],
  ['minutes', MS_PER_MINUTE],
]

/** A fix takes the device's zone, unless the bundled rules do not know that name. */
export function createLocationFromFix({ lat, lon, elevationM, isApproximate }, deviceTimeZone) {
  const timeZone = resolveTimeZone({ lat, lon, timeZone: deviceTimeZone })
  return { lat, lon, elevationM, timeZone, isApproximate }
}

/** The age in its largest whole unit, and at least 1 minute. */
export function getFixAge(timestampMs, now) {
  const ageMs = Math.max(MS_PER_MINUTE, now.getTime() - timestampMs)
  const [unit, unitMs] = AGE_UNITS.find(([, candidateMs]) => ageMs >= candidateMs)
  return { unit, count: Math.floor(ageMs / unitMs) }
}
