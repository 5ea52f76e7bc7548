import { createRange } from '../arrays'
import { getMonthlyClimate } from '../climate/climateGrid'
import { MAX_ROOF_FACE_COUNT } from '../input/limits'
import { memoizeRecent } from '../memoizeRecent'
import { createEmptyObstruction, getCoveragePct } from '../shade/obstruction'
import { computeMonthlyYield, computeYearlyYield } from './monthlyYield'
import { findOptimumOrientation } from './optimum'
import { createSkyModel } from './skyModel'
import { computeSunHours } from './sunHours'
import { getUnscannedSunPathPct } from './sunPathCoverage'

const OPEN_SKY = createEmptyObstruction()
/** The open sky, the scan and a what-if edit of it, and one more for a site that is being saved. */
const CACHED_MODEL_COUNT = 4
const PARTLY_MAPPED_COVERAGE_PCT = 30
const UPPER_BOUND_UNSCANNED_PCT = 10
const MERIDIAN_ORIENTATIONS = createRange(10).flatMap((index) => [
  { tiltDeg: 10 * index, azimuthDeg: 0 },
  { tiltDeg: 10 * index, azimuthDeg: 180 },
])

function computeCoverage(horizon, lat) {
  const coveragePct = getCoveragePct(horizon)
  const unscannedSunPathPct = getUnscannedSunPathPct(horizon, lat)
  return {
    coveragePct,
    unscannedSunPathPct,
    isUnscanned: coveragePct === 0,
    isPartlyMapped: coveragePct < PARTLY_MAPPED_COVERAGE_PCT,
    isUpperBound: unscannedSunPathPct > UPPER_BOUND_UNSCANNED_PCT,
  }
}

/** Each part is computed on first use and kept, so a slider move repeats none of them. */
function createSiteModel(lat, lon, obstruction) {
  const climate = getMonthlyClimate({ lat, lon })
  const createLazySky = (getGhi) =>
    memoizeRecent(() => createSkyModel({ lat, monthlyGhi: climate.map(getGhi), ...obstruction }))
  const getTypicalSky = createLazySky(({ ghi }) => ghi)
  const getClearSky = createLazySky(({ ghi, clearSkyGhi }) => Math.max(ghi, clearSkyGhi))

  // A slider changes one roof face, and the yields of the others are reused.
  const [getTypicalYield, getClearYield] = [getTypicalSky, getClearSky].map((getSky) =>
    memoizeRecent(
      (tiltDeg, azimuthDeg) => computeMonthlyYield(getSky(), { tiltDeg, azimuthDeg }),
      MAX_ROOF_FACE_COUNT + 1,
    ),
  )

  /** kWh per kWp. A clear sky has less diffuse light, so its view takes each month's best case. */
  function getMonthlyYield({ tiltDeg, azimuthDeg }, isClearSky) {
    const typicalKWh = getTypicalYield(tiltDeg, azimuthDeg)
    if (!isClearSky) return typicalKWh
    return getClearYield(tiltDeg, azimuthDeg).map((clearKWh, monthIndex) =>
      Math.max(clearKWh, typicalKWh[monthIndex]),
    )
  }

  const getOptimum = memoizeRecent(() => {
    const orientation = findOptimumOrientation(getTypicalSky())
    return { orientation, yieldKWh: computeYearlyYield(getTypicalSky(), orientation) }
  })

  /** The most kWh per kWp that any tilt along the meridian gives in one month. */
  const getPeakMonthlyYield = memoizeRecent(
    (isClearSky) =>
      Math.max(...MERIDIAN_ORIENTATIONS.flatMap((angles) => getMonthlyYield(angles, isClearSky))),
    2,
  )

  return {
    getMonthlyYield,
    getOptimum,
    getPeakMonthlyYield,
    getSunHours: memoizeRecent(() => computeSunHours(lat, obstruction)),
    getCoverage: memoizeRecent(() => computeCoverage(obstruction.horizon, lat)),
  }
}

const getCachedModel = memoizeRecent(createSiteModel, CACHED_MODEL_COUNT)

/** The cache compares `obstruction` by identity, so an obstruction must not be mutated. */
export function getSiteModel({ lat, lon, obstruction }) {
  return getCachedModel(lat, lon, obstruction)
}

export function getUnshadedModel({ lat, lon }) {
  return getCachedModel(lat, lon, OPEN_SKY)
}
