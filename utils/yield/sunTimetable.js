import { getUtcOffsetMinutes } from '../astronomy/localTime'
import { MINUTES_PER_DAY } from '../calendar'
import {
  getFirstDayIndex,
  getSolarDay,
  MINUTES_PER_DEGREE,
  STEP_MINUTES,
  STEPS_PER_DAY,
} from './meanYear'
import { getSiteModel } from './siteModel'

const MID_MONTH_DAY = 15
const MIN_DAYLIGHT_SHARE = 0.5
const MIN_SUN_SHARE = 0.7
const MIN_PARTIAL_SHARE = 0.3

/** Clock time minus solar time in the middle of a month, in steps. */
function getClockOffsetSteps({ lon, timeZone }, year, monthIndex) {
  const midMonth = new Date(Date.UTC(year, monthIndex, MID_MONTH_DAY, 12))
  const { equationOfTimeMinutes } = getSolarDay(getFirstDayIndex(monthIndex) + MID_MONTH_DAY - 1)
  const offsetMinutes =
    getUtcOffsetMinutes(midMonth, timeZone) - MINUTES_PER_DEGREE * lon - equationOfTimeMinutes
  return Math.round(offsetMinutes / STEP_MINUTES)
}

function classifyStep(daylightShare, sunShare) {
  if (daylightShare < MIN_DAYLIGHT_SHARE) return 'night'
  if (sunShare >= MIN_SUN_SHARE * daylightShare) return 'sun'
  return sunShare >= MIN_PARTIAL_SHARE * daylightShare ? 'partial' : 'shade'
}

function listPeriods({ daylightShares, sunShares }, offsetSteps) {
  const periods = []
  for (let startMinutes = 0; startMinutes < MINUTES_PER_DAY; startMinutes += STEP_MINUTES) {
    // A zone can be a whole day from its longitude's solar time, as in Kiribati.
    const index = (startMinutes / STEP_MINUTES - offsetSteps + 2 * STEPS_PER_DAY) % STEPS_PER_DAY
    const light = classifyStep(daylightShares[index], sunShares[index])
    const endMinutes = startMinutes + STEP_MINUTES
    const lastPeriod = periods[periods.length - 1]
    if (lastPeriod?.light === light) lastPeriod.endMinutes = endMinutes
    else periods.push({ light, startMinutes, endMinutes })
  }
  return periods.filter(({ light }) => light !== 'night')
}

/**
 * Each month's typical day in the site's clock time, under the zone's rules in `year`. A period's
 * `light` is sun, shade, or partial: on some days of the month, or through leafless trees.
 */
export function computeSunTimetable(site, year) {
  return getSiteModel(site)
    .getSunHours()
    .map((month, monthIndex) => ({
      hoursPerDay: month.hoursPerDay,
      periods: listPeriods(month, getClockOffsetSteps(site, year, monthIndex)),
    }))
}
