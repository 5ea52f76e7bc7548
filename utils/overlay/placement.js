// Screen positions for the overlay's views. Both functions run on the UI thread.

import { toDegrees } from '../angles'
import { projectVector } from '../orientation/projection'

// Half the width of the widest label, so that a label slides out instead of disappearing.
const LABEL_MARGIN_PX = 100
const POINTER_INSET_PX = 34

/** { x, y } of a label's anchor, or null when no part of the label can be on screen. */
export function getLabelPosition(matrix, viewport, vector) {
  'worklet'
  const point = projectVector(matrix, viewport, vector)
  if (!point) return null
  const isNearScreen =
    Math.abs(point.x - viewport.width / 2) < viewport.width / 2 + LABEL_MARGIN_PX &&
    Math.abs(point.y - viewport.height / 2) < viewport.height / 2 + LABEL_MARGIN_PX
  return isNearScreen ? point : null
}

/**
 * { x, y, angleDeg } of a pointer just inside `bounds` ({ left, top, right, bottom }) towards
 * `vector`, or null when `vector` is seen within them. `angleDeg` is clockwise from screen right.
 */
export function getEdgePointer(matrix, viewport, bounds, vector) {
  'worklet'
  const point = projectVector(matrix, viewport, vector)
  const halfWidth = (bounds.right - bounds.left) / 2
  const halfHeight = (bounds.bottom - bounds.top) / 2
  const centerX = bounds.left + halfWidth
  const centerY = bounds.top + halfHeight
  // Behind the camera there is no projection, but the device axes still give the shortest turn.
  const offsetX = point
    ? point.x - centerX
    : matrix[0] * vector[0] + matrix[3] * vector[1] + matrix[6] * vector[2]
  const offsetY = point
    ? point.y - centerY
    : -(matrix[1] * vector[0] + matrix[4] * vector[1] + matrix[7] * vector[2])
  if (point && Math.abs(offsetX) <= halfWidth && Math.abs(offsetY) <= halfHeight) return null
  const angle = Math.atan2(offsetY, offsetX)
  const distance = Math.min(
    (halfWidth - POINTER_INSET_PX) / Math.abs(Math.cos(angle)),
    (halfHeight - POINTER_INSET_PX) / Math.abs(Math.sin(angle)),
  )
  return {
    x: centerX + distance * Math.cos(angle),
    y: centerY + distance * Math.sin(angle),
    angleDeg: toDegrees(angle),
  }
}
