import { clamp } from '../angles'

const NANOTESLA_PER_MICROTESLA = 1000

// The World Magnetic Model's validity range, inset by a day. `geomagnetism` throws outside it.
const FIRST_MODEL_TIME_MS = Date.UTC(2014, 11, 16)
const LAST_MODEL_TIME_MS = Date.UTC(2029, 10, 12)

// The model's longitude terms divide by cos(lat).
const MAX_MODEL_LAT = 89.99

/**
 * Declination (east positive: true azimuth = magnetic azimuth + declination) and total field
 * strength. After the model expires its last field is used, which drifts by about 0.1° a year.
 */
export function getMagneticField({ lat, lon }, date) {
  const geomagnetism = require('geomagnetism')
  const modelDate = new Date(clamp(date.getTime(), FIRST_MODEL_TIME_MS, LAST_MODEL_TIME_MS))
  const field = geomagnetism
    .model(modelDate)
    .point([clamp(lat, -MAX_MODEL_LAT, MAX_MODEL_LAT), lon])
  return { declinationDeg: field.decl, strengthMicrotesla: field.f / NANOTESLA_PER_MICROTESLA }
}
