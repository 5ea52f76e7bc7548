// The skyline at an azimuth is the highest elevation at which the votes for obstruction outweigh
// those for sky. For frames with the same view this is a weighted quantile. It also lets a frame
// that saw the top of a white wall overrule lower frames that took the wall for sky.

import {
  getAzimuthIndex,
  isMeasured,
  toMeasuredElevation,
  UNKNOWN_ELEVATION_DEG,
  ZENITH_DEG,
} from './obstruction'

/** The detector misses twigs and pale roofs more often than it takes sky for an obstruction. */
const SKY_VOTE_WEIGHT = 0.6
/** Votes this close to the winner are averaged, which reduces the sensor noise. */
const INLIER_TOLERANCE_DEG = 3
/** An obstruction that reaches this high counts as reaching the zenith. */
const OVERHEAD_ELEVATION_DEG = 80
/** Sky that reaches this low counts as reaching the ground. */
const OPEN_ELEVATION_DEG = 1
/** After this many looks above a bound without finding an edge, the bound is the best estimate. */
const MAX_HIGHER_LOOK_COUNT = 3
/** Narrower gaps, such as a pole that leaves the frame, are not worth sending the user back. */
const MAX_GAP_WIDTH = 3

export function hasSkyline({ topDeg, skylineDeg, bottomDeg }) {
  return skylineDeg < topDeg && skylineDeg > bottomDeg
}

function isObstructedBelow(votes, elevationDeg) {
  let balance = 0
  for (let index = 0; index < votes.length; index++) {
    const { topDeg, skylineDeg, bottomDeg, weight } = votes[index]
    if (elevationDeg > topDeg || elevationDeg <= bottomDeg) continue
    balance += elevationDeg <= skylineDeg ? weight : -SKY_VOTE_WEIGHT * weight
  }
  return balance > 0
}

function findHighestObstruction(votes) {
  let highestDeg = null
  for (let index = 0; index < votes.length; index++) {
    const { skylineDeg } = votes[index]
    const isHigher = highestDeg === null || skylineDeg > highestDeg
    if (isHigher && isObstructedBelow(votes, skylineDeg)) highestDeg = skylineDeg
  }
  return highestDeg
}

function averageInliers(votes, centerDeg) {
  let weightSum = 0
  let elevationSum = 0
  for (let index = 0; index < votes.length; index++) {
    const vote = votes[index]
    if (!hasSkyline(vote) || Math.abs(vote.skylineDeg - centerDeg) > INLIER_TOLERANCE_DEG) continue
    weightSum += vote.weight
    elevationSum += vote.weight * vote.skylineDeg
  }
  return weightSum > 0 ? elevationSum / weightSum : null
}

/** One of { elevationDeg }, { lowerBoundDeg } and { upperBoundDeg }, or {} without votes. */
function resolveAzimuth(votes) {
  if (votes.length === 0) return {}
  const obstructionDeg = findHighestObstruction(votes)
  if (obstructionDeg === null) {
    const upperBoundDeg = Math.min(...votes.map((vote) => vote.bottomDeg))
    return upperBoundDeg <= OPEN_ELEVATION_DEG ? { elevationDeg: 0 } : { upperBoundDeg }
  }
  const elevationDeg = averageInliers(votes, obstructionDeg)
  if (elevationDeg !== null) return { elevationDeg }
  if (obstructionDeg >= OVERHEAD_ELEVATION_DEG) return { elevationDeg: ZENITH_DEG }
  const higherLookCount = votes.filter(
    ({ topDeg, bottomDeg }) =>
      bottomDeg < obstructionDeg && topDeg > obstructionDeg + INLIER_TOLERANCE_DEG,
  ).length
  return higherLookCount >= MAX_HIGHER_LOOK_COUNT
    ? { elevationDeg: obstructionDeg }
    : { lowerBoundDeg: obstructionDeg }
}

function findNearestMeasured(horizon, index, step) {
  for (let distance = 1; distance <= MAX_GAP_WIDTH; distance++) {
    const elevationDeg = horizon[getAzimuthIndex(index + step * distance)]
    if (isMeasured(elevationDeg)) return { distance, elevationDeg }
  }
  return null
}

function fillNarrowGap(horizon, index, lowerBoundDeg = UNKNOWN_ELEVATION_DEG) {
  const left = findNearestMeasured(horizon, index, -1)
  const right = left && findNearestMeasured(horizon, index, 1)
  if (!right || left.distance + right.distance - 1 > MAX_GAP_WIDTH) return UNKNOWN_ELEVATION_DEG
  return toMeasuredElevation(Math.max(lowerBoundDeg, (left.elevationDeg + right.elevationDeg) / 2))
}

/**
 * The horizon that the votes support. Where it is unknown, `lowerBounds` has the elevation up to
 * which only obstruction was seen, or `upperBounds` the elevation down to which only sky was seen.
 * Bounds are null elsewhere.
 */
export function resolveAzimuths(votesByAzimuth) {
  const results = votesByAzimuth.map(resolveAzimuth)
  const votedHorizon = results.map(({ elevationDeg }) =>
    elevationDeg === undefined ? UNKNOWN_ELEVATION_DEG : toMeasuredElevation(elevationDeg),
  )
  const horizon = votedHorizon.map((elevationDeg, index) =>
    isMeasured(elevationDeg)
      ? elevationDeg
      : fillNarrowGap(votedHorizon, index, results[index].lowerBoundDeg),
  )
  const getBounds = (name) =>
    results.map((result, index) => (isMeasured(horizon[index]) ? null : (result[name] ?? null)))
  return {
    horizon,
    lowerBounds: getBounds('lowerBoundDeg'),
    upperBounds: getBounds('upperBoundDeg'),
  }
}
