import { getApparentElevation } from '../astronomy/positions'
import { splitPathByShade } from '../astronomy/skyPaths'
import { createVertexList } from './pathProjection'

/** Where the eye and the camera see a body at a geometric direction, lifted by refraction. */
export function getApparentDirection({ azimuthDeg, elevationDeg }) {
  return { azimuthDeg, elevationDeg: getApparentElevation(elevationDeg) }
}

/** A sky path as { open, blocked } polylines. Blocking is geometric; the drawing is apparent. */
export function createArcGeometry(points, obstruction) {
  const geometry = { open: [], blocked: [] }
  for (const segment of splitPathByShade(points, obstruction)) {
    const vertices = createVertexList(segment.points.map(getApparentDirection))
    geometry[segment.isBlocked ? 'blocked' : 'open'].push(vertices)
  }
  return geometry
}
