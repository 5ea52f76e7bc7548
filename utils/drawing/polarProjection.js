// The sky diagram's projection: the zenith at the centre, the horizontal on the rim, equal steps
// of elevation between them, north up and east right as on a map.

import { clamp, normalizeAzimuth, toDegrees, toRadians } from '../angles'
import { ZENITH_DEG } from '../shade/obstruction'

const LABEL_MARGIN = 20
const RIM_MARGIN = 1

export function createPolarProjection({ size, hasLabels }) {
  const center = size / 2
  const radius = center - (hasLabels ? LABEL_MARGIN : RIM_MARGIN)

  function getPointAt(azimuthDeg, distance) {
    const azimuthRad = toRadians(azimuthDeg)
    return {
      x: center + distance * Math.sin(azimuthRad),
      y: center - distance * Math.cos(azimuthRad),
    }
  }

  function getDistance(elevationDeg) {
    return radius * (1 - clamp(elevationDeg, 0, ZENITH_DEG) / ZENITH_DEG)
  }

  function projectDirection({ azimuthDeg, elevationDeg }) {
    return getPointAt(azimuthDeg, getDistance(elevationDeg))
  }

  /** A point outside the rim gives an elevation of 0°. */
  function unprojectPoint({ x, y }) {
    return {
      azimuthDeg: normalizeAzimuth(toDegrees(Math.atan2(x - center, center - y))),
      elevationDeg: ZENITH_DEG * Math.max(0, 1 - Math.hypot(x - center, y - center) / radius),
    }
  }

  return { center, radius, getPointAt, getDistance, projectDirection, unprojectPoint }
}
