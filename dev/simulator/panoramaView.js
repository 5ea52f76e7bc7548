import { getPoseMatrix } from '../../utils/orientation/rotation'

/**
 * Renders what a pinhole camera at `pose` sees of an equirectangular RGBA panorama whose centre
 * column is azimuth 180. Sampling is bilinear.
 */
export function renderPanoramaView({ panorama, pose, viewport }) {
  const width = Math.round(viewport.width)
  const height = Math.round(viewport.height)
  const { data: source, width: sourceWidth, height: sourceHeight } = panorama
  const matrix = getPoseMatrix(pose)
  const columnsPerRadian = sourceWidth / (2 * Math.PI)
  const rowsPerRadian = sourceHeight / Math.PI
  const data = new Uint8ClampedArray(width * height * 4)

  for (let y = 0, offset = 0; y < height; y++) {
    const deviceY = (height / 2 - y - 0.5) / viewport.focalLengthPx
    for (let x = 0; x < width; x++, offset += 4) {
      const deviceX = (x + 0.5 - width / 2) / viewport.focalLengthPx
      const east = matrix[0] * deviceX + matrix[1] * deviceY - matrix[2]
      const north = matrix[3] * deviceX + matrix[4] * deviceY - matrix[5]
      const up = matrix[6] * deviceX + matrix[7] * deviceY - matrix[8]
      const column = Math.atan2(east, north) * columnsPerRadian - 0.5 + sourceWidth
      const zenithAngle = Math.atan2(Math.sqrt(east * east + north * north), up)
      const row = Math.min(sourceHeight - 1, Math.max(0, zenithAngle * rowsPerRadian - 0.5))

      const columnFraction = column - Math.floor(column)
      const rowFraction = row - Math.floor(row)
      const left = (Math.floor(column) % sourceWidth) * 4
      const right = ((Math.floor(column) + 1) % sourceWidth) * 4
      const top = Math.floor(row) * sourceWidth * 4
      const bottom = Math.ceil(row) * sourceWidth * 4
      for (let channel = 0; channel < 3; channel++) {
        const topLeft = source[top + left + channel]
        const bottomLeft = source[bottom + left + channel]
        const upper = topLeft + (source[top + right + channel] - topLeft) * columnFraction
        const lower = bottomLeft + (source[bottom + right + channel] - bottomLeft) * columnFraction
        data[offset + channel] = upper + (lower - upper) * rowFraction
      }
      data[offset + 3] = 255
    }
  }
  return { data, width, height }
}
