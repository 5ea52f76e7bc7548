// Projects sky geometry into SVG path data. These worklets run on every display frame, so the loops
// are inlined, and most vertex lists are culled by their bounding cone without reading a vertex.
//
// A vertex behind the camera would project to the opposite side of the screen and draw a streak.
// Edges are therefore cut at a plane just in front of the camera, far outside the field of view.

import { getDirectionVector } from '../orientation/rotation'

const NEAR_DEPTH = 0.1
const MARGIN_PX = 8

/**
 * `coordinates` holds ENU unit vectors as east, north, up, east, ... All of them lie within
 * `radiusRad` of `axis`.
 */
export function createVertexList(directions) {
  const vectors = directions.map(getDirectionVector)
  const axis = vectors[vectors.length >> 1]
  const coordinates = []
  let minCosine = 1
  for (const vector of vectors) {
    coordinates.push(vector[0], vector[1], vector[2])
    minCosine = Math.min(minCosine, axis[0] * vector[0] + axis[1] * vector[1] + axis[2] * vector[2])
  }
  // A cone wider than a hemisphere does not contain the edges between its vertices.
  const radiusRad = minCosine > 0 ? Math.acos(minCosine) : Math.PI
  return { coordinates, axis, radiusRad }
}

/** The angle between the optical axis and a corner of the screen, margin included. */
function getViewRadiusRad({ width, height, focalLengthPx }) {
  'worklet'
  return Math.atan(Math.hypot(width / 2 + MARGIN_PX, height / 2 + MARGIN_PX) / focalLengthPx)
}

function isOutOfView(matrix, viewRadiusRad, { axis, radiusRad }) {
  'worklet'
  const cosine = -(matrix[2] * axis[0] + matrix[5] * axis[1] + matrix[8] * axis[2])
  return Math.acos(cosine) > viewRadiusRad + radiusRad
}

/** One decimal, from two integers: Hermes formats a fraction several times more slowly. */
function formatTenths(value) {
  'worklet'
  const tenths = ((value < 0 ? -value : value) * 10 + 0.5) | 0
  return (value < 0 ? '-' : '') + ((tenths / 10) | 0) + '.' + (tenths % 10)
}

function formatPoint(viewport, right, up, depth) {
  'worklet'
  const scale = viewport.focalLengthPx / depth
  return (
    formatTenths(viewport.width / 2 + right * scale) +
    ' ' +
    formatTenths(viewport.height / 2 - up * scale)
  )
}

/**
 * Writes each vertex to `output` as right, up, depth and outcode (one bit per frustum plane that it
 * is outside of). Returns false when all vertices are outside of the same plane.
 */
function transformVertices(matrix, viewport, coordinates, output) {
  'worklet'
  // Array destructuring would go through the iterator protocol, which is slow on Hermes.
  const { 0: m00, 1: m01, 2: m02, 3: m10, 4: m11, 5: m12, 6: m20, 7: m21, 8: m22 } = matrix
  const maxRightRatio = (viewport.width / 2 + MARGIN_PX) / viewport.focalLengthPx
  const maxUpRatio = (viewport.height / 2 + MARGIN_PX) / viewport.focalLengthPx
  let commonOutcode = 31
  for (let index = 0, offset = 0; index < coordinates.length; index += 3, offset += 4) {
    const east = coordinates[index]
    const north = coordinates[index + 1]
    const height = coordinates[index + 2]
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
  const viewRadiusRad = getViewRadiusRad(viewport)
  const points = []
  let pathData = ''
  for (let lineIndex = 0; lineIndex < polylines.length; lineIndex++) {
    if (isOutOfView(matrix, viewRadiusRad, polylines[lineIndex])) continue
    const { coordinates } = polylines[lineIndex]
    if (!transformVertices(matrix, viewport, coordinates, points)) continue
    const endOffset = (coordinates.length / 3) * 4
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
  const viewRadiusRad = getViewRadiusRad(viewport)
  const points = []
  let pathData = ''
  for (let polygonIndex = 0; polygonIndex < polygons.length; polygonIndex++) {
    if (isOutOfView(matrix, viewRadiusRad, polygons[polygonIndex])) continue
    const { coordinates } = polygons[polygonIndex]
    if (!transformVertices(matrix, viewport, coordinates, points)) continue
    const endOffset = (coordinates.length / 3) * 4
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
