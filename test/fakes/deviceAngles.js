import { toRadians } from '../../utils/angles'

const SINGULARITY_THRESHOLD = 1e-9

function wrapAngle(angleRad) {
  return Math.atan2(Math.sin(angleRad), Math.cos(angleRad))
}

/**
 * The raw Euler angles (radians, intrinsic Z-X-Y) that `platform` reports while the rear camera has
 * the magnetic `pose`. Derived without utils/orientation/, so that a sign error there shows.
 */
export function getDeviceAngles({ azimuthDeg, elevationDeg, rollDeg = 0 }, platform) {
  const [azimuth, elevation, roll] = [azimuthDeg, elevationDeg, rollDeg].map(toRadians)
  // The device's x and y axes in East-North-Up, first without roll.
  const right = [Math.cos(azimuth), -Math.sin(azimuth), 0]
  const top = [
    -Math.sin(azimuth) * Math.sin(elevation),
    -Math.cos(azimuth) * Math.sin(elevation),
    Math.cos(elevation),
  ]
  const xAxis = right.map((value, index) => value * Math.cos(roll) - top[index] * Math.sin(roll))
  const yAxis = right.map((value, index) => value * Math.sin(roll) + top[index] * Math.cos(roll))
  const zAxisUp = -Math.sin(elevation)

  // Upright, only alpha + gamma is defined, so gamma is 0 by convention.
  const cosBeta = Math.hypot(xAxis[2], zAxisUp)
  const isUpright = cosBeta < SINGULARITY_THRESHOLD
  const yaw = isUpright ? Math.atan2(xAxis[1], xAxis[0]) : Math.atan2(-yAxis[0], yAxis[1])
  return {
    // Core Motion's zero has the right edge to the north; Android's has the top edge there.
    alpha: platform === 'ios' ? wrapAngle(yaw - Math.PI / 2) : yaw,
    beta: Math.atan2(yAxis[2], cosBeta),
    gamma: isUpright ? 0 : Math.atan2(-xAxis[2], zAxisUp),
  }
}
