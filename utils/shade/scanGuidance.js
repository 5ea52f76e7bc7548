import { clamp, getAzimuthDifference } from '../angles'
import { getSunPathWeights, getUnscannedSunPathPct } from '../yield/sunPathCoverage'
import { AZIMUTH_COUNT, getAzimuthIndex, isMeasured } from './obstruction'
import { findNextMissingAzimuth, getStretchCenter } from './scanRoute'

/** A target this close to the camera's azimuth is inside the narrowest frame, 34° wide. */
const AZIMUTH_TOLERANCE_DEG = 10
/** The frame is about 67° high, so a camera at this elevation sees from -13° to 53°. */
const DEFAULT_ELEVATION_DEG = 20
const MAX_ELEVATION_DEG = 65
/** While turning, only a camera that would miss the skyline altogether is corrected. */
const TURNING_ELEVATION_TOLERANCE_DEG = 22
const AIMING_ELEVATION_TOLERANCE_DEG = 12
const MIDDAY_HALF_WIDTH_DEG = 30

function findNearestAzimuth(azimuthDeg, isMatch) {
  for (let distance = 0; distance <= AZIMUTH_COUNT / 2; distance++) {
    const clockwiseIndex = getAzimuthIndex(azimuthDeg + distance)
    if (isMatch(clockwiseIndex)) return clockwiseIndex
    const counterclockwiseIndex = getAzimuthIndex(azimuthDeg - distance)
    if (isMatch(counterclockwiseIndex)) return counterclockwiseIndex
  }
  return null
}

function hasBound({ lowerBounds, upperBounds }, index) {
  return lowerBounds[index] !== null || upperBounds[index] !== null
}

/** Aims past a bound, or else at the height of the nearest known skyline. */
function getTargetElevation({ horizon, lowerBounds, upperBounds }, index) {
  if (upperBounds[index] !== null) return clamp(upperBounds[index] - 10, 0, MAX_ELEVATION_DEG)
  if (lowerBounds[index] !== null)
    return clamp(lowerBounds[index], DEFAULT_ELEVATION_DEG, MAX_ELEVATION_DEG)
  const neighborIndex = findNearestAzimuth(index, (other) => isMeasured(horizon[other]))
  const neighborDeg = neighborIndex === null ? 0 : horizon[neighborIndex]
  return clamp(neighborDeg - 10, DEFAULT_ELEVATION_DEG, MAX_ELEVATION_DEG)
}

/** The sun is in the east before noon in both hemispheres, and on the meridian at midday. */
function getDayPart(azimuthDeg) {
  if (Math.abs((azimuthDeg % 180) - 90) > 90 - MIDDAY_HALF_WIDTH_DEG) return 'midday'
  return azimuthDeg < 180 ? 'morning' : 'afternoon'
}

function chooseAction(pose, target) {
  const turnDeg = getAzimuthDifference(target.azimuthDeg, pose.azimuthDeg)
  const tiltDeg = target.elevationDeg - pose.elevationDeg
  const isFacingTarget = Math.abs(turnDeg) <= AZIMUTH_TOLERANCE_DEG
  const toleranceDeg = isFacingTarget
    ? AIMING_ELEVATION_TOLERANCE_DEG
    : TURNING_ELEVATION_TOLERANCE_DEG
  if (Math.abs(tiltDeg) > toleranceDeg) return tiltDeg > 0 ? 'tiltUp' : 'tiltDown'
  if (isFacingTarget) return 'hold'
  return turnDeg > 0 ? 'turnRight' : 'turnLeft'
}

/**
 * What the user should do next to map the unmapped part of the year's sun path. The action
 * stays 'done' while the user goes on to map the rest of the horizon.
 */
export function getScanGuidance({ lat, pose, ...skyline }) {
  const sunPathCoveragePct = 100 - getUnscannedSunPathPct(skyline.horizon, lat)
  if (sunPathCoveragePct === 100) {
    return { action: 'done', target: null, missingPart: null, sunPathCoveragePct }
  }
  if (!pose) return { action: 'hold', target: null, missingPart: null, sunPathCoveragePct }

  const weights = getSunPathWeights(lat)
  const isMissing = (index) => weights[index] > 0 && !isMeasured(skyline.horizon[index])
  const missingIndex = findNextMissingAzimuth(pose.azimuthDeg, isMissing)
  const isBounded = hasBound(skyline, missingIndex)
  const azimuthDeg = getStretchCenter(
    missingIndex,
    (index) => isMissing(index) && hasBound(skyline, index) === isBounded,
  )
  const target = { azimuthDeg, elevationDeg: getTargetElevation(skyline, missingIndex) }
  return {
    action: chooseAction(pose, target),
    target,
    missingPart: getDayPart(azimuthDeg),
    sunPathCoveragePct,
  }
}
