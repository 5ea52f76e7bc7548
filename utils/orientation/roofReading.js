import { normalizeAzimuth } from '../angles'

/** Below this tilt, sensor noise decides the facing, and the facing does not affect the yield. */
const MIN_FACING_TILT_DEG = 2

/** The changes to a roof face for a measured orientation: whole degrees, and no facing when flat. */
export function createRoofReading({ tiltDeg, azimuthDeg }) {
  const reading = { tiltDeg: Math.round(tiltDeg) }
  if (tiltDeg < MIN_FACING_TILT_DEG) return reading
  return { ...reading, azimuthDeg: normalizeAzimuth(Math.round(azimuthDeg)) }
}
