// The classifier's cells and the path's step penalty cut off twigs, leaves and treetops that are a
// pixel or two wide. They are found at full resolution, as dark spots above the boundary.

/** The search reaches this far above the boundary of every column within this distance. */
const SEARCH_RADIUS_PX = 8
/** A pixel is compared with the pixels this far above it and beside it. */
const NEIGHBOR_DISTANCE_PX = 2
const MIN_BLUE_CONTRAST = 30
const MIN_GREEN_CONTRAST = 10

function findHighestTwigRow({ data, width }, rows, x) {
  const boundaryRow = rows[x]
  const nearbyRows = rows.slice(Math.max(0, x - SEARCH_RADIUS_PX), x + SEARCH_RADIUS_PX + 1)
  const aboveStride = NEIGHBOR_DISTANCE_PX * width * 4
  const leftStride = Math.min(NEIGHBOR_DISTANCE_PX, x) * 4
  const rightStride = Math.min(NEIGHBOR_DISTANCE_PX, width - 1 - x) * 4
  const startRow = Math.max(NEIGHBOR_DISTANCE_PX, Math.min(...nearbyRows) - SEARCH_RADIUS_PX)
  for (let row = startRow; row < boundaryRow; row++) {
    const blueOffset = (row * width + x) * 4 + 2
    const minSkyBlue = data[blueOffset] + MIN_BLUE_CONTRAST
    if (data[blueOffset - aboveStride] <= minSkyBlue) continue
    if (data[blueOffset - aboveStride - 1] - data[blueOffset - 1] <= MIN_GREEN_CONTRAST) continue
    // A level wire and the edge of a cloud are as dark on both sides.
    const hasSkyBeside =
      data[blueOffset - leftStride] > minSkyBlue || data[blueOffset + rightStride] > minSkyBlue
    if (hasSkyBeside || boundaryRow - row <= NEIGHBOR_DISTANCE_PX) return row
  }
  return boundaryRow
}

/** Moves each column's boundary up to the highest twig. A column that is all sky stays so. */
export function raiseRowsToTwigs(rows, image) {
  return rows.map((row, x) => (row === image.height ? row : findHighestTwigRow(image, rows, x)))
}
