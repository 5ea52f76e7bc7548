// What blocks the sky at a site. Every array has one entry per degree of true azimuth.
//
//   horizon    elevation of the skyline in degrees, or UNKNOWN_ELEVATION_DEG
//   ceiling    elevation above which an overhang blocks the sky; null when there is no overhang
//   deciduous  true where the skyline is a tree that loses its leaves; null when none is marked

export const AZIMUTH_COUNT = 360
export const UNKNOWN_ELEVATION_DEG = -5
export const ZENITH_DEG = 90
export const LEAFLESS_TRANSMITTANCE = 0.5

const MIN_MEASURED_ELEVATION_DEG = -4.9
const NORTHERN_LEAFLESS_MONTH_INDEXES = [10, 11, 0, 1, 2]
const SOUTHERN_LEAFLESS_MONTH_INDEXES = [4, 5, 6, 7, 8]

export function getAzimuthIndex(azimuthDeg) {
  'worklet'
  return ((Math.round(azimuthDeg) % AZIMUTH_COUNT) + AZIMUTH_COUNT) % AZIMUTH_COUNT
}

export function createUnknownHorizon() {
  return new Array(AZIMUTH_COUNT).fill(UNKNOWN_ELEVATION_DEG)
}

export function createEmptyObstruction() {
  return { horizon: createUnknownHorizon(), ceiling: null, deciduous: null }
}

export function isMeasured(elevationDeg) {
  return elevationDeg > UNKNOWN_ELEVATION_DEG
}

/** Rounds to 0.1° and clamps, so that a measurement never equals UNKNOWN_ELEVATION_DEG. */
export function toMeasuredElevation(elevationDeg) {
  const clampedDeg = Math.min(ZENITH_DEG, Math.max(MIN_MEASURED_ELEVATION_DEG, elevationDeg))
  // Adding 0 turns -0 into 0, which is what JSON stores.
  return Math.round(clampedDeg * 10) / 10 + 0
}

export function hasMappedShade({ horizon, ceiling }) {
  return ceiling !== null || horizon.some(isMeasured)
}

export function getCoveragePct(horizon) {
  return (100 * horizon.filter(isMeasured).length) / AZIMUTH_COUNT
}

/** Takes each azimuth from `newHorizon` where it is measured, and from `baseHorizon` elsewhere. */
export function mergeHorizons(baseHorizon, newHorizon) {
  return newHorizon.map((elevationDeg, index) =>
    isMeasured(elevationDeg) ? elevationDeg : baseHorizon[index],
  )
}

/** November to March north of the equator, May to September south of it. */
export function getLeaflessMonthIndexes(lat) {
  return lat >= 0 ? NORTHERN_LEAFLESS_MONTH_INDEXES : SOUTHERN_LEAFLESS_MONTH_INDEXES
}

export function isLeaflessMonth(monthIndex, lat) {
  return getLeaflessMonthIndexes(lat).includes(monthIndex)
}

/** The share of direct sunlight, 0 to 1, that arrives from a geometric sun position. */
export function getSunTransmittance(obstruction, azimuthDeg, elevationDeg, isLeafless = false) {
  const { horizon, ceiling, deciduous } = obstruction
  const index = getAzimuthIndex(azimuthDeg)
  if (elevationDeg < 0 || (ceiling && elevationDeg > ceiling[index])) return 0
  if (elevationDeg >= horizon[index]) return 1
  return isLeafless && deciduous?.[index] ? LEAFLESS_TRANSMITTANCE : 0
}
