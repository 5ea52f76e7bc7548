// What the pose and the sun's position say about a frame's cells, whatever their colour.

import { toRadians } from '../angles'
import { projectVector } from '../orientation/projection'
import { getDirectionVector } from '../orientation/rotation'
import { CELL_SIZE } from './imageCells'

const CERTAIN_LOGIT = 10
/** Nothing lower is sky. The margin allows for the pitch error and for the dip from a high roof. */
const MIN_SKY_ELEVATION_DEG = -2
/** The radius covers the glare and a typical compass error. */
const GLARE_RADIUS_DEG = 10
const GLARE_LEVEL = 0.98

/** Marks the cells below the horizontal as obstruction. This settles sea, snow and haze. */
export function applyGroundPrior(logits, { width, height }, matrix, viewport) {
  const minUp = Math.sin(toRadians(MIN_SKY_ELEVATION_DEG)) * viewport.focalLengthPx
  for (let x = 0; x < width; x++) {
    const deviceX = (x + 0.5) * CELL_SIZE - viewport.width / 2
    const columnUp = matrix[6] * deviceX - matrix[8] * viewport.focalLengthPx
    for (let y = height - 1; y >= 0; y--) {
      const deviceY = viewport.height / 2 - (y + 0.5) * CELL_SIZE
      if (columnUp + matrix[7] * deviceY > minUp) break
      logits[y * width + x] = -CERTAIN_LOGIT
    }
  }
}

/**
 * Marks the overexposed cells around the sun as sky. A wall in
 * that direction is lit from behind, so it cannot be overexposed.
 */
export function applySunPrior(logits, { width, height, planes }, matrix, viewport, sunDirection) {
  const sunPoint = projectVector(matrix, viewport, getDirectionVector(sunDirection))
  if (!sunPoint || sunDirection.elevationDeg < 0) return
  const radius = (Math.tan(toRadians(GLARE_RADIUS_DEG)) * viewport.focalLengthPx) / CELL_SIZE
  const sunX = sunPoint.x / CELL_SIZE
  const sunY = sunPoint.y / CELL_SIZE
  for (let y = Math.max(0, Math.ceil(sunY - radius)); y < Math.min(height, sunY + radius); y++) {
    for (let x = Math.max(0, Math.ceil(sunX - radius)); x < Math.min(width, sunX + radius); x++) {
      const index = y * width + x
      // A gap in a tree's crown is overexposed too, but has dark cells above it.
      const isOpenAbove = planes.minBlueAbove[index] > GLARE_LEVEL / 2
      if (planes.blue[index] > GLARE_LEVEL && isOpenAbove) logits[index] = CERTAIN_LOGIT
    }
  }
}
