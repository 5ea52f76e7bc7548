// World axes are east, north and up (ENU). Device axes are x to the right, y to the top edge and
// z out of the screen, so the rear camera looks along -z. A matrix is 9 numbers, row-major, from
// device to world: its columns are the device axes.
//
// A pose is the camera's azimuth (clockwise from north), elevation and roll (positive when the
// phone is turned clockwise), in degrees.

import { normalizeAzimuth, toDegrees, toRadians } from '../angles'

const VERTICAL_TOLERANCE = 1e-9

export function getDirectionVector({ azimuthDeg, elevationDeg }) {
  'worklet'
  const azimuth = toRadians(azimuthDeg)
  const elevation = toRadians(elevationDeg)
  const horizontalLength = Math.cos(elevation)
  return [
    horizontalLength * Math.sin(azimuth),
    horizontalLength * Math.cos(azimuth),
    Math.sin(elevation),
  ]
}

export function getVectorDirection([east, north, up]) {
  return {
    azimuthDeg: normalizeAzimuth(toDegrees(Math.atan2(east, north))),
    elevationDeg: toDegrees(Math.atan2(up, Math.hypot(east, north))),
  }
}

export function getPoseMatrix({ azimuthDeg, elevationDeg, rollDeg }) {
  const sinAzimuth = Math.sin(toRadians(azimuthDeg))
  const cosAzimuth = Math.cos(toRadians(azimuthDeg))
  const sinElevation = Math.sin(toRadians(elevationDeg))
  const cosElevation = Math.cos(toRadians(elevationDeg))
  const sinRoll = Math.sin(toRadians(rollDeg))
  const cosRoll = Math.cos(toRadians(rollDeg))
  return [
    cosAzimuth * cosRoll + sinAzimuth * sinElevation * sinRoll,
    cosAzimuth * sinRoll - sinAzimuth * sinElevation * cosRoll,
    -sinAzimuth * cosElevation,
    -sinAzimuth * cosRoll + cosAzimuth * sinElevation * sinRoll,
    -sinAzimuth * sinRoll - cosAzimuth * sinElevation * cosRoll,
    -cosAzimuth * cosElevation,
    -cosElevation * sinRoll,
    cosElevation * cosRoll,
    -sinElevation,
  ]
}

/** With the camera vertical, azimuth and roll are one rotation, which is reported as azimuth. */
export function getMatrixPose(matrix) {
  const { azimuthDeg, elevationDeg } = getVectorDirection([-matrix[2], -matrix[5], -matrix[8]])
  if (Math.hypot(matrix[2], matrix[5]) < VERTICAL_TOLERANCE) {
    const verticalAzimuthDeg = normalizeAzimuth(toDegrees(Math.atan2(-matrix[3], matrix[0])))
    return { azimuthDeg: verticalAzimuthDeg, elevationDeg, rollDeg: 0 }
  }
  return { azimuthDeg, elevationDeg, rollDeg: toDegrees(Math.atan2(-matrix[6], matrix[7])) }
}

/** The great-circle angle between two sky directions. */
export function getSeparationDeg(directionA, directionB) {
  const [eastA, northA, upA] = getDirectionVector(directionA)
  const [eastB, northB, upB] = getDirectionVector(directionB)
  const chordLength = Math.hypot(eastA - eastB, northA - northB, upA - upB)
  return toDegrees(2 * Math.asin(Math.min(1, chordLength / 2)))
}
