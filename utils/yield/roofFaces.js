import { normalizeAzimuth } from '../angles'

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
