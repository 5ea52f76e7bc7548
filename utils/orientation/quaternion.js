// Unit quaternions as [x, y, z, w], for the same device-to-ENU rotation as rotation.js.

import { toDegrees } from '../angles'

/** Shepperd's method: it divides by the largest component, so it is stable for any rotation. */
export function getMatrixQuaternion([m00, m01, m02, m10, m11, m12, m20, m21, m22]) {
  const candidates = [
    [1 + m00 - m11 - m22, m01 + m10, m02 + m20, m21 - m12],
    [m01 + m10, 1 - m00 + m11 - m22, m12 + m21, m02 - m20],
    [m02 + m20, m12 + m21, 1 - m00 - m11 + m22, m10 - m01],
    [m21 - m12, m02 - m20, m10 - m01, 1 + m00 + m11 + m22],
  ]
  const diagonal = candidates.map((candidate, index) => candidate[index])
  const quaternion = candidates[diagonal.indexOf(Math.max(...diagonal))]
  const length = Math.hypot(...quaternion)
  return quaternion.map((component) => component / length)
}

export function getQuaternionMatrix(quaternion) {
  'worklet'
  const x = quaternion[0]
  const y = quaternion[1]
  const z = quaternion[2]
  const w = quaternion[3]
  return [
    1 - 2 * (y * y + z * z),
    2 * (x * y - z * w),
    2 * (x * z + y * w),
    2 * (x * y + z * w),
    1 - 2 * (x * x + z * z),
    2 * (y * z - x * w),
    2 * (x * z - y * w),
    2 * (y * z + x * w),
    1 - 2 * (x * x + y * y),
  ]
}

function getDotProduct(from, to) {
  'worklet'
  return from[0] * to[0] + from[1] * to[1] + from[2] * to[2] + from[3] * to[3]
}

/** The angle of the shortest rotation between two orientations. */
export function getRotationAngleDeg(from, to) {
  'worklet'
  return toDegrees(2 * Math.acos(Math.min(1, Math.abs(getDotProduct(from, to)))))
}

/** Normalized linear interpolation along the shortest rotation. `weight` 0 is `from`, 1 is `to`. */
export function interpolateQuaternions(from, to, weight) {
  'worklet'
  const toWeight = getDotProduct(from, to) < 0 ? -weight : weight
  const x = from[0] * (1 - weight) + to[0] * toWeight
  const y = from[1] * (1 - weight) + to[1] * toWeight
  const z = from[2] * (1 - weight) + to[2] * toWeight
  const w = from[3] * (1 - weight) + to[3] * toWeight
  const length = Math.sqrt(x * x + y * y + z * z + w * w)
  return [x / length, y / length, z / length, w / length]
}
