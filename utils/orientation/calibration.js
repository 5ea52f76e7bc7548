// A correction is { headingDeg, pitchDeg }. Heading turns the pose clockwise about the vertical; it
// is the sum of declination, alignment offset and nudge. Pitch tilts the camera towards the phone's
// top edge: it is a bias between the sensors and the lens, so it is fixed to the device.

import { clamp, getAzimuthDifference, normalizeAzimuth, toDegrees, toRadians } from '../angles'
import { getMatrixPose } from './rotation'

export const MAX_NUDGE_DEG = 10
const MAX_PITCH_CORRECTION_DEG = 10
const MAX_ALIGNMENT_ROLL_DEG = 45

/** Rz(-heading) · matrix · Rx(pitch). */
export function applyCorrection(matrix, { headingDeg, pitchDeg }) {
  const sinPitch = Math.sin(toRadians(pitchDeg))
  const cosPitch = Math.cos(toRadians(pitchDeg))
  const sinHeading = Math.sin(toRadians(headingDeg))
  const cosHeading = Math.cos(toRadians(headingDeg))
  const [east, north, up] = [0, 3, 6].map((offset) => [
    matrix[offset],
    matrix[offset + 1] * cosPitch + matrix[offset + 2] * sinPitch,
    matrix[offset + 2] * cosPitch - matrix[offset + 1] * sinPitch,
  ])
  return [
    ...east.map((value, column) => value * cosHeading + north[column] * sinHeading),
    ...north.map((value, column) => value * cosHeading - east[column] * sinHeading),
    ...up,
  ]
}

/**
 * The change to a correction that makes the camera of `matrix`, which that correction produced,
 * point at `target`. Returns { change } or { error: 'rolled' | 'offTarget' }. A compass can be off
 * by any angle but gravity cannot, so a large pitch means that something else was centred.
 */
export function computeAlignment(matrix, target, currentPitchDeg) {
  if (Math.abs(getMatrixPose(matrix).rollDeg) > MAX_ALIGNMENT_ROLL_DEG) return { error: 'rolled' }
  // Solves forwardUp · cos(pitch) + topUp · sin(pitch) = sin(target elevation).
  const forwardUp = -matrix[8]
  const topUp = matrix[7]
  const pitchDeg = toDegrees(
    Math.asin(Math.sin(toRadians(target.elevationDeg)) / Math.hypot(forwardUp, topUp)) -
      Math.atan2(forwardUp, topUp),
  )
  const isPlausible = Math.abs(currentPitchDeg + pitchDeg) <= MAX_PITCH_CORRECTION_DEG
  if (!isPlausible) return { error: 'offTarget' }
  const { azimuthDeg } = getMatrixPose(applyCorrection(matrix, { headingDeg: 0, pitchDeg }))
  return { change: { headingDeg: getAzimuthDifference(target.azimuthDeg, azimuthDeg), pitchDeg } }
}

/** Moves a direction that was measured before `change` to where it would be measured after it. */
export function correctDirection({ azimuthDeg, elevationDeg }, change) {
  return {
    azimuthDeg: normalizeAzimuth(azimuthDeg + change.headingDeg),
    elevationDeg: clamp(elevationDeg + change.pitchDeg, -90, 90),
  }
}
