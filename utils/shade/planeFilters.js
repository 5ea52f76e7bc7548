// Filters over planes: Float32Arrays of `width` × `height` values in row-major order. The loops
// use comparisons in place of Math.min, Math.max and Math.abs, which are native calls on Hermes.

function blurLines(source, lineCount, lineStride, length, stride, radius) {
  const result = new Float32Array(source.length)
  const reach = radius * stride
  for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
    const start = lineIndex * lineStride
    const end = start + length * stride
    let sum = 0
    let count = 0
    for (let index = start; index < end && count < radius; index += stride) {
      sum += source[index]
      count++
    }
    for (let index = start; index < end; index += stride) {
      if (index + reach < end) {
        sum += source[index + reach]
        count++
      }
      result[index] = sum / count
      if (index - reach >= start) {
        sum -= source[index - reach]
        count--
      }
    }
  }
  return result
}

/** The mean over a square of side 2 × `radius` + 1, clipped to the plane. */
export function blurPlane(plane, { width, height }, radius) {
  return blurLines(
    blurLines(plane, height, width, width, 1, radius),
    width,
    1,
    height,
    width,
    radius,
  )
}

/** The maximum of each cell and the cells above it. */
export function getMaxAbove(plane, { width }) {
  const result = plane.slice()
  for (let index = width, end = plane.length; index < end; index++) {
    const above = result[index - width]
    if (above > plane[index]) result[index] = above
  }
  return result
}

/** The minimum of each cell and the cells above it. */
export function getMinAbove(plane, { width }) {
  const result = plane.slice()
  for (let index = width, end = plane.length; index < end; index++) {
    const above = result[index - width]
    if (above < plane[index]) result[index] = above
  }
  return result
}

/** The maximum of each cell and the cells below it. */
export function getMaxBelow(plane, { width }) {
  const result = plane.slice()
  for (let index = plane.length - width - 1; index >= 0; index--) {
    const below = result[index + width]
    if (below > plane[index]) result[index] = below
  }
  return result
}

/**
 * The minimax path cost: the strongest edge that the best path from the top row to each cell must
 * cross. Paths move down and sideways, and start at `startCosts`, one per column.
 */
export function getPathCosts({ topEdges, leftEdges }, { width, height }, startCosts) {
  const costs = new Float32Array(width * height)
  costs.set(startCosts)
  for (let rowStart = 0; rowStart < costs.length; rowStart += width) {
    let cost = Infinity
    for (let index = rowStart, end = rowStart + width; index < end; index++) {
      const leftEdge = leftEdges[index]
      const topEdge = topEdges[index]
      let costFromAbove = costs[rowStart === 0 ? index : index - width]
      if (topEdge > costFromAbove) costFromAbove = topEdge
      if (leftEdge > cost) cost = leftEdge
      if (costFromAbove < cost) cost = costFromAbove
      costs[index] = cost
    }
    for (let index = rowStart + width - 2; index >= rowStart; index--) {
      const rightEdge = leftEdges[index + 1]
      const ownCost = costs[index]
      if (rightEdge > cost) cost = rightEdge
      if (ownCost <= cost) cost = ownCost
      else costs[index] = cost
    }
  }
  return costs
}
