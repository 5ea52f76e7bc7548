import { toRadians } from '../../utils/angles'
import { createRange } from '../../utils/arrays'
import { getSunPosition } from '../../utils/astronomy/positions'
import { DAYS_PER_MONTH, MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE } from '../../utils/calendar'

const SOLAR_CONSTANT_KW = 1.3661
const SAMPLE_YEAR = 2025
const SAMPLE_DAYS_PER_MONTH = 6
const SAMPLE_STEP_MINUTES = 20
const HOURS_PER_SAMPLE = SAMPLE_STEP_MINUTES / 60 / SAMPLE_DAYS_PER_MONTH

/** Relative optical air mass (Kasten and Young 1989). */
function getAirMass(elevationDeg) {
  return 1 / (Math.sin(toRadians(elevationDeg)) + 0.50572 * (elevationDeg + 6.07995) ** -1.6364)
}

function sampleDay(lat, dayStartMs) {
  const dayOfYear = (dayStartMs - Date.UTC(SAMPLE_YEAR, 0, 0)) / MS_PER_DAY
  const normalIrradianceKW =
    SOLAR_CONSTANT_KW * (1 + 0.033 * Math.cos((2 * Math.PI * dayOfYear) / 365))
  return createRange(MINUTES_PER_DAY / SAMPLE_STEP_MINUTES)
    .map((step) => new Date(dayStartMs + step * SAMPLE_STEP_MINUTES * MS_PER_MINUTE))
    .map((date) => getSunPosition(date, { lat, lon: 0 }).elevationDeg)
    .filter((elevationDeg) => elevationDeg > 0)
    .map((elevationDeg) => ({
      extraterrestrialKWh:
        normalIrradianceKW * Math.sin(toRadians(elevationDeg)) * HOURS_PER_SAMPLE,
      airMass: getAirMass(elevationDeg),
    }))
}

/** Daylight samples whose `extraterrestrialKWh` sum to that of the month's mean day, per m². */
export function sampleDaylight(lat, monthIndex) {
  return createRange(SAMPLE_DAYS_PER_MONTH).flatMap((sampleIndex) => {
    const day =
      1 + Math.floor(((sampleIndex + 0.5) * DAYS_PER_MONTH[monthIndex]) / SAMPLE_DAYS_PER_MONTH)
    return sampleDay(lat, Date.UTC(SAMPLE_YEAR, monthIndex, day))
  })
}

export function isPolarNight(lat, monthIndex) {
  return sampleDaylight(lat, monthIndex).length === 0
}

/**
 * Clear-sky irradiation in kWh/m²/day (Ineichen and Perez 2002):
 * GHI = cg1 · I0 · sin(elevation) · exp(−cg2 · airMass · (fh1 + fh2 · (turbidity − 1))).
 * The air mass is corrected to the standard atmosphere's pressure at `altitudeM`.
 */
export function computeClearSkyGhi(samples, { linkeTurbidity, altitudeM }) {
  const pressureRatio = (1 - altitudeM / 44331.514) ** 5.25588
  const gain = 0.868 + 5.09e-5 * altitudeM
  const extinction =
    (0.0387 + 3.92e-5 * altitudeM) *
    (Math.exp(-altitudeM / 8000) + Math.exp(-altitudeM / 1250) * (linkeTurbidity - 1)) *
    pressureRatio
  return samples.reduce(
    (sum, { extraterrestrialKWh, airMass }) =>
      sum + extraterrestrialKWh * gain * Math.exp(-extinction * airMass),
    0,
  )
}
