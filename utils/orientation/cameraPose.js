// Both platforms report intrinsic Z, X', Y'' Euler angles in radians, relative to magnetic north.
// With all angles zero, Android's top edge points north and iOS's right edge does.
//
// An upright phone is the gimbal singularity: alpha and gamma jump by 180° as the camera crosses
// the horizon. Only the matrix is continuous, so alpha is never a heading nor beta an elevation.

import { getMatrixPose } from './rotation'

/** Rz(alpha) · Rx(beta) · Ry(gamma): device axes to east, magnetic north and up. */
export function getDeviceMatrix({ alpha, beta, gamma }, platform) {
  const yaw = platform === 'ios' ? alpha + Math.PI / 2 : alpha
  const sinYaw = Math.sin(yaw)
  const cosYaw = Math.cos(yaw)
  const sinBeta = Math.sin(beta)
  const cosBeta = Math.cos(beta)
  const sinGamma = Math.sin(gamma)
  const cosGamma = Math.cos(gamma)
  return [
    cosYaw * cosGamma - sinYaw * sinBeta * sinGamma,
    -sinYaw * cosBeta,
    cosYaw * sinGamma + sinYaw * sinBeta * cosGamma,
    sinYaw * cosGamma + cosYaw * sinBeta * sinGamma,
    cosYaw * cosBeta,
    sinYaw * sinGamma - cosYaw * sinBeta * cosGamma,
    -cosBeta * sinGamma,
    sinBeta,
    cosBeta * cosGamma,
  ]
}

/** The rear camera's pose, with its azimuth from magnetic north. */
export function getCameraPose(angles, platform) {
  return getMatrixPose(getDeviceMatrix(angles, platform))
}
