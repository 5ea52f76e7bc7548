import { normalizeAzimuth } from '../angles'
import { getEquatorAzimuth } from './optimum'
import { getDefaultOrientation } from './siteReport'

export function changeRoofFace(roofFaces, faceIndex, changes) {
  return roofFaces.map((face, index) => (index === faceIndex ? { ...face, ...changes } : face))
}

/** The new face mirrors the last one, as the other side of a gable roof does. */
export function addRoofFace(roofFaces) {
  const lastFace = roofFaces.at(-1)
  return [...roofFaces, { ...lastFace, azimuthDeg: normalizeAzimuth(lastFace.azimuthDeg + 180) }]
}

export function removeRoofFace(roofFaces, faceIndex) {
  return roofFaces.filter((_face, index) => index !== faceIndex)
}

/**
 * The faces of `site` once it is at `location`. Across the equator the old default orientation
 * points at the pole, so a face that still has it takes the new default.
 */
export function relocateRoofFaces(site, location) {
  if (getEquatorAzimuth(site.lat) === getEquatorAzimuth(location.lat)) return site.roofFaces
  const { tiltDeg, azimuthDeg } = getDefaultOrientation(site)
  return site.roofFaces.map((face) =>
    face.tiltDeg === tiltDeg && face.azimuthDeg === azimuthDeg
      ? { ...face, ...getDefaultOrientation(location) }
      : face,
  )
}
