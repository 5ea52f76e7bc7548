// Two exponential filters on quaternions. The Euler angles are never smoothed, because they jump by
// 180° as an upright phone's camera crosses the horizon.

import { getRotationAngleDeg, interpolateQuaternions } from './quaternion'

export const SENSOR_TIME_CONSTANT_MS = 80
const UNFILTERED_ANGLE_DEG = 6
const DISPLAY_TIME_CONSTANT_MS = 30
const SETTLED_ANGLE_DEG = 0.01

/**
 * Removes sensor noise. The weight of a sample grows with its distance from the estimate, so a
 * still phone is filtered strongly and a deliberate turn is followed without lag.
 */
export function smoothSample(estimate, sample, elapsedMs) {
  const timeWeight = 1 - Math.exp(-Math.max(0, elapsedMs) / SENSOR_TIME_CONSTANT_MS)
  const motionWeight = (getRotationAngleDeg(estimate, sample) / UNFILTERED_ANGLE_DEG) ** 2
  return interpolateQuaternions(estimate, sample, Math.min(1, Math.max(timeWeight, motionWeight)))
}

/** The orientation for the next display frame, or null when `displayed` has reached `target`. */
export function easeOrientation(displayed, target, elapsedMs) {
  'worklet'
  if (!displayed) return target
  if (getRotationAngleDeg(displayed, target) < SETTLED_ANGLE_DEG) return null
  const weight = 1 - Math.exp(-elapsedMs / DISPLAY_TIME_CONSTANT_MS)
  return interpolateQuaternions(displayed, target, weight)
}
