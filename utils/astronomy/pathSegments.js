import { getAzimuthDifference, normalizeAzimuth } from '../angles'

/** Half the width of a horizon entry, so that no entry is skipped. */
const AZIMUTH_STEP_DEG = 0.5
const BISECTION_COUNT = 10

/**
 * Splits a path wherever `getState(azimuthDeg, elevationDeg)` changes, with linear interpolation
 * between its points. Returns `[{ state, points }]`; neighbours share their boundary point.
 */
export function splitPathByState(points, getState) {
  if (points.length === 0) return []
  let from = points[0]
  let turnDeg = 0
  let climbDeg = 0
  let segment = { state: getState(from.azimuthDeg, from.elevationDeg), points: [from] }
  const segments = [segment]

  function getStateAt(fraction) {
    return getState(from.azimuthDeg + turnDeg * fraction, from.elevationDeg + climbDeg * fraction)
  }

  function findBoundary(to, initialLow, initialHigh) {
    let low = initialLow
    let high = initialHigh
    for (let iteration = 0; iteration < BISECTION_COUNT; iteration += 1) {
      const middle = (low + high) / 2
      if (getStateAt(middle) === segment.state) low = middle
      else high = middle
    }
    return {
      date: new Date(from.date.getTime() + (to.date - from.date) * high),
      azimuthDeg: normalizeAzimuth(from.azimuthDeg + turnDeg * high),
      elevationDeg: from.elevationDeg + climbDeg * high,
    }
  }

  for (const to of points.slice(1)) {
    turnDeg = getAzimuthDifference(to.azimuthDeg, from.azimuthDeg)
    climbDeg = to.elevationDeg - from.elevationDeg
    const stepCount = Math.max(1, Math.ceil(Math.abs(turnDeg) / AZIMUTH_STEP_DEG))
    for (let step = 1; step <= stepCount; step += 1) {
      const state = getStateAt(step / stepCount)
      if (state === segment.state) continue
      const boundary = findBoundary(to, (step - 1) / stepCount, step / stepCount)
      segment.points.push(boundary)
      segment = { state, points: [boundary] }
      segments.push(segment)
    }
    segment.points.push(to)
    from = to
  }
  return segments
}
