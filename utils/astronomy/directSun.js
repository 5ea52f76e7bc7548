// When direct sunlight reaches one spot, given what blocks its sky.

import { sumValues } from '../arrays'
import { MS_PER_MINUTE } from '../calendar'
import { getAzimuthIndex, getSunTransmittance, isMeasured } from '../shade/obstruction'
import { splitPathByState } from './pathSegments'

/** A ragged skyline toggles the sun within seconds. Shorter periods are not listed. */
const MIN_PERIOD_MS = 2 * MS_PER_MINUTE

function getDurationMs({ start, end }) {
  return end - start
}

function sumDurations(periods, state) {
  return sumValues(periods.filter((period) => period.state === state).map(getDurationMs))
}

function mergeShortPeriods(periods) {
  const merged = []
  for (const period of periods) {
    const previous = merged[merged.length - 1]
    const isShort = getDurationMs(period) < MIN_PERIOD_MS
    if (previous && (isShort || previous.state === period.state)) previous.end = period.end
    else merged.push({ ...period })
  }
  return merged.map((period, index) => ({
    ...period,
    isStartClipped: index === 0,
    isEndClipped: index === merged.length - 1,
  }))
}

/**
 * Classifies a day's sun `points` as `belowHorizon`, `blocked`, `filtered` (behind a leafless
 * tree) or `sunlit`. Unscanned sky counts as open, and `hasUnscannedSky` reports that it was used.
 */
export function computeDirectSun(points, obstruction, isLeafless) {
  const segments = splitPathByState(points, (azimuthDeg, elevationDeg) => {
    if (elevationDeg < 0) return 'belowHorizon'
    const transmittance = getSunTransmittance(obstruction, azimuthDeg, elevationDeg, isLeafless)
    if (transmittance === 0) return 'blocked'
    return transmittance === 1 ? 'sunlit' : 'filtered'
  })
  const exactPeriods = segments.map((segment) => ({
    state: segment.state,
    start: segment.points[0].date,
    end: segment.points[segment.points.length - 1].date,
  }))
  const isUnscanned = ({ azimuthDeg }) =>
    !isMeasured(obstruction.horizon[getAzimuthIndex(azimuthDeg)])
  return {
    segments,
    periods: mergeShortPeriods(exactPeriods),
    sunlitMs: sumDurations(exactPeriods, 'sunlit'),
    filteredMs: sumDurations(exactPeriods, 'filtered'),
    hasUnscannedSky: segments.some(
      (segment) => segment.state === 'sunlit' && segment.points.some(isUnscanned),
    ),
  }
}

/**
 * The parts of `interval` in which the sun is up but blocked, or null if there are none.
 * `isComplete` means that no sunlight arrives during `interval`.
 */
export function findBlockedParts(directSun, interval) {
  const overlaps = directSun.periods
    .map(({ state, start, end }) => ({
      state,
      start: start > interval.start ? start : interval.start,
      end: end < interval.end ? end : interval.end,
    }))
    .filter((overlap) => getDurationMs(overlap) >= MS_PER_MINUTE)
  const parts = overlaps.filter(({ state }) => state === 'blocked')
  if (parts.length === 0) return null
  return {
    parts,
    isComplete: overlaps.every(({ state }) => state === 'blocked' || state === 'belowHorizon'),
  }
}
