// Every function is a worklet, because the overlay calls them on the UI thread.

export function toRadians(angleDeg) {
  'worklet'
  return (angleDeg * Math.PI) / 180
}

export function toDegrees(angleRad) {
  'worklet'
  return (angleRad * 180) / Math.PI
}

export function clamp(value, min, max) {
  'worklet'
  return Math.min(max, Math.max(min, value))
}

/** Wraps an angle into [0, 360). */
export function normalizeAzimuth(azimuthDeg) {
  'worklet'
  return ((azimuthDeg % 360) + 360) % 360
}

/** The shortest turn from `fromDeg` to `toDeg`, in [-180, 180). Clockwise is positive. */
export function getAzimuthDifference(toDeg, fromDeg) {
  'worklet'
  return normalizeAzimuth(toDeg - fromDeg + 180) - 180
}
