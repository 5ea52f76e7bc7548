import { normalizeAzimuth } from '../angles'
import { getDeviceMatrix } from './cameraPose'
import { getVectorDirection } from './rotation'

/**
 * The tilt and true facing of the plane that the phone lies on. Only the screen's normal is used,
 * so the result is the same for any grip, face up on a roof or face down under a rafter.
 */
export function getRoofOrientation(angles, platform, declinationDeg) {
  const matrix = getDeviceMatrix(angles, platform)
  const sign = matrix[8] < 0 ? -1 : 1
  const normal = getVectorDirection([sign * matrix[2], sign * matrix[5], sign * matrix[8]])
  return {
    tiltDeg: 90 - normal.elevationDeg,
    azimuthDeg: normalizeAzimuth(normal.azimuthDeg + declinationDeg),
  }
}
