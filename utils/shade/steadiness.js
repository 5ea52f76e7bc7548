// A photo has no sensor timestamp: the exposure is somewhere between the start and the end of the
// capture. The pose halfway is therefore wrong by at most half of the movement in between.

import { getAzimuthDifference, normalizeAzimuth } from '../angles'
import { getSeparationDeg } from '../orientation/rotation'
import { SENSOR_TIME_CONSTANT_MS } from '../orientation/smoothing'

export const STEADINESS_WINDOW_MS = 250

/** A slow turn on the spot is 10° to 15° a second. */
const MAX_TURN_RATE_DEG_PER_SECOND = 24
const MAX_CAPTURE_MOVEMENT_DEG = 8
/** Stricter, because an elevation error moves the whole skyline up or down. */
const MAX_CAPTURE_TILT_DEG = 4
/** Android turns the photo by a quarter when the phone is far from upright. */
const MAX_ROLL_DEG = 25

export function isRolled(pose) {
  return Math.abs(pose.rollDeg) > MAX_ROLL_DEG
}

/** Whether a capture is worth starting, given two poses STEADINESS_WINDOW_MS apart. */
export function isSteady(earlierPose, pose) {
  const turnRate = (1000 * getSeparationDeg(earlierPose, pose)) / STEADINESS_WINDOW_MS
  return turnRate <= MAX_TURN_RATE_DEG_PER_SECOND
}

/**
 * The pose to attribute to a frame, or null when the phone moved too far during its capture.
 * `earlierPose` precedes `startPose` by STEADINESS_WINDOW_MS, and gives the rate of turn.
 */
export function getExposurePose(earlierPose, startPose, endPose) {
  const hasMoved =
    getSeparationDeg(startPose, endPose) > MAX_CAPTURE_MOVEMENT_DEG ||
    Math.abs(endPose.elevationDeg - startPose.elevationDeg) > MAX_CAPTURE_TILT_DEG ||
    Math.abs(endPose.rollDeg - startPose.rollDeg) > MAX_CAPTURE_MOVEMENT_DEG
  if (hasMoved) return null
  const turnDeg = getAzimuthDifference(endPose.azimuthDeg, startPose.azimuthDeg)
  // In a steady turn the smoothed pose trails the phone by the filter's time constant.
  const lagDeg =
    (getAzimuthDifference(startPose.azimuthDeg, earlierPose.azimuthDeg) * SENSOR_TIME_CONSTANT_MS) /
    STEADINESS_WINDOW_MS
  return {
    azimuthDeg: normalizeAzimuth(startPose.azimuthDeg + turnDeg / 2 + lagDeg),
    elevationDeg: (startPose.elevationDeg + endPose.elevationDeg) / 2,
    rollDeg: (startPose.rollDeg + endPose.rollDeg) / 2,
  }
}
