// Projects sky geometry into SVG path data. A vertex list is a flat array of ENU unit vectors
// (east, north, up, east, ...). These worklets run on every display frame, so the loops are inlined
// and allocate only the path string.
//
// A vertex behind the camera would project to the opposite side of the screen and draw a streak.
// Edges are therefore cut at a plane just in front of the camera, far outside the field of view.

import { getDirectionVector } from '../orientation/rotation'

const NEAR_DEPTH = 0.1
const MARGIN_PX = 8

export function createVertexList(directions) {
  return directions.flatMap(getDirectionVector)
}

function formatPoint(viewport, right, up, depth) {
  'worklet'
  const scale = viewport.focalLengthPx / depth
  const x = Math.round((viewport.width / 2 + right * scale) * 10) / 10
  const y = Math.round((viewport.height / 2 - up * scale) * 10) / 10
  return x + ' ' + y
}

/**
 * Writes each vertex to `output` as right, up, depth and outcode (one bit per frustum plane that it
 * is outside of). Returns false when all vertices are outside of the same plane.
 */
function transformVertices(matrix, viewport, vertices, output) {
  'worklet'
  const [m00, m01, m02, m10, m11, m12, m20, m21, m22] = matrix
  const maxRightRatio = (viewport.width / 2 + MARGIN_PX) / viewport.focalLengthPx
  const maxUpRatio = (viewport.height / 2 + MARGIN_PX) / viewport.focalLengthPx
  let commonOutcode = 31
  for (let index = 0, offset = 0; index < vertices.length; index += 3, offset += 4) {
    const east = vertices[index]
    const north = vertices[index + 1]
    const height = vertices[index + 2]
    const right = m00 * east + m10 * north + m20 * height
    const up = m01 * east + m11 * north + m21 * height
    const depth = -(m02 * east + m12 * north + m22 * height)
    const maxRight = depth * maxRightRatio
    const maxUp = depth * maxUpRatio
    const outcode =
      (right > maxRight ? 1 : 0) |
      (right < -maxRight ? 2 : 0) |
      (up > maxUp ? 4 : 0) |
      (up < -maxUp ? 8 : 0) |
      (depth < NEAR_DEPTH ? 16 : 0)
    output[offset] = right
    output[offset + 1] = up
    output[offset + 2] = depth
    output[offset + 3] = outcode
    commonOutcode &= outcode
  }
  return commonOutcode === 0
}

/** The vertex at `offset` or, when it is behind the near plane, where its edge crosses that plane. */
function formatClippedVertex(viewport, points, offset, otherOffset) {
  'worklet'
  const right = points[offset]
  const up = points[offset + 1]
  const depth = points[offset + 2]
  if (depth >= NEAR_DEPTH) return formatPoint(viewport, right, up, depth)
  const fraction = (NEAR_DEPTH - depth) / (points[otherOffset + 2] - depth)
  return formatPoint(
    viewport,
    right + fraction * (points[otherOffset] - right),
    up + fraction * (points[otherOffset + 1] - up),
    NEAR_DEPTH,
  )
}

/** Path data for the edges of open vertex lists that can be on screen; '' when there are none. */
export function projectPolylines(matrix, viewport, polylines) {
  'worklet'
  const points = []
  let pathData = ''
  for (let lineIndex = 0; lineIndex < polylines.length; lineIndex++) {
    if (!transformVertices(matrix, viewport, polylines[lineIndex], points)) continue
    const endOffset = (polylines[lineIndex].length / 3) * 4
    let isConnected = false
    for (let offset = 4; offset < endOffset; offset += 4) {
      if (points[offset - 1] & points[offset + 3]) {
        isConnected = false
        continue
      }
      if (!isConnected) pathData += 'M' + formatClippedVertex(viewport, points, offset - 4, offset)
      pathData += 'L' + formatClippedVertex(viewport, points, offset, offset - 4)
      isConnected = points[offset + 2] >= NEAR_DEPTH
    }
  }
  return pathData
}

/** Path data for closed vertex lists. Each must fit in a hemisphere, with no edge far above 90°. */
export function projectPolygons(matrix, viewport, polygons) {
  'worklet'
  const points = []
  let pathData = ''
  for (let polygonIndex = 0; polygonIndex < polygons.length; polygonIndex++) {
    if (!transformVertices(matrix, viewport, polygons[polygonIndex], points)) continue
    const endOffset = (polygons[polygonIndex].length / 3) * 4
    let command = 'M'
    for (let offset = 0, previous = endOffset - 4; offset < endOffset; offset += 4) {
      const isInFront = points[offset + 2] >= NEAR_DEPTH
      const wasInFront = points[previous + 2] >= NEAR_DEPTH
      if (isInFront && !wasInFront) {
        pathData += command + formatClippedVertex(viewport, points, previous, offset)
        command = 'L'
      }
      if (isInFront || wasInFront) {
        pathData += command + formatClippedVertex(viewport, points, offset, previous)
        command = 'L'
      }
      previous = offset
    }
    pathData += 'Z'
  }
  return pathData
}
