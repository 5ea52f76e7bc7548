// A pinhole camera. `viewport` is { width, height, focalLengthPx }, with the optical axis at its
// centre, x to the right and y down. `matrix` is the device-to-ENU rotation of rotation.js.

const MIN_DEPTH = 1e-6

/** The screen position of an ENU vector, or null when it is behind the camera. */
export function projectVector(matrix, viewport, vector) {
  'worklet'
  const east = vector[0]
  const north = vector[1]
  const up = vector[2]
  const depth = -(matrix[2] * east + matrix[5] * north + matrix[8] * up)
  if (depth < MIN_DEPTH) return null
  const scale = viewport.focalLengthPx / depth
  return {
    x: viewport.width / 2 + scale * (matrix[0] * east + matrix[3] * north + matrix[6] * up),
    y: viewport.height / 2 - scale * (matrix[1] * east + matrix[4] * north + matrix[7] * up),
  }
}

/** The ENU unit vector that is seen at a screen position. */
export function unprojectPoint(matrix, viewport, x, y) {
  const deviceX = x - viewport.width / 2
  const deviceY = viewport.height / 2 - y
  const deviceZ = -viewport.focalLengthPx
  const length = Math.sqrt(deviceX * deviceX + deviceY * deviceY + deviceZ * deviceZ)
  return [
    (matrix[0] * deviceX + matrix[1] * deviceY + matrix[2] * deviceZ) / length,
    (matrix[3] * deviceX + matrix[4] * deviceY + matrix[5] * deviceZ) / length,
    (matrix[6] * deviceX + matrix[7] * deviceY + matrix[8] * deviceZ) / length,
  ]
}
