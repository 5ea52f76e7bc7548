import { sumValues } from '../arrays'
import { DAYS_PER_MONTH, DAYS_PER_YEAR } from '../calendar'
import { getSiteModel } from './siteModel'
import { computeTypicalYearlyKWh } from './siteReport'
import { getValuePerKWh, roundEstimate } from './value'

/** What the site gains, in typical weather, when `obstruction` replaces its own. A loss is negative. */
export function compareObstruction(site, obstruction) {
  const changedSite = { ...site, obstruction }
  const currentKWh = computeTypicalYearlyKWh(site)
  const changedKWh = computeTypicalYearlyKWh(changedSite)
  const gainedKWh = roundEstimate(changedKWh - currentKWh)
  const currentSunHours = getSiteModel(site).getSunHours()
  const sunHoursPerDay = getSiteModel(changedSite)
    .getSunHours()
    .map((month) => month.hoursPerDay)
  const gainedSunHoursPerDay = sunHoursPerDay.map(
    (hours, monthIndex) => hours - currentSunHours[monthIndex].hoursPerDay,
  )
  const gainedSunHoursPerYear = sumValues(
    gainedSunHoursPerDay.map((hours, monthIndex) => hours * DAYS_PER_MONTH[monthIndex]),
  )
  return {
    gainedKWh,
    gainedValue: roundEstimate(gainedKWh * getValuePerKWh(site)),
    gainedSunHoursPerDay,
    gainedSunHoursPerYear,
    meanGainedSunHoursPerDay: gainedSunHoursPerYear / DAYS_PER_YEAR,
  }
}
