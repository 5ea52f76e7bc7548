// The sky model works on cells of 2 × 2 pixels. Colours are 0 to 1. Edge strengths are compressed
// to 0 to 1 by value / (value + midpoint), a cheap substitute for a logarithm.

export const CELL_SIZE = 2

const TEXTURE_MIDPOINT = 24
const EDGE_MIDPOINT = 0.05

/** The mean colour of each cell, and the contrast between its four pixels. */
export function readCells({ data, width: imageWidth, height: imageHeight }) {
  const width = Math.ceil(imageWidth / CELL_SIZE)
  const height = Math.ceil(imageHeight / CELL_SIZE)
  const red = new Float32Array(width * height)
  const green = new Float32Array(width * height)
  const blue = new Float32Array(width * height)
  const texture = new Float32Array(width * height)
  for (let y = 0, index = 0; y < imageHeight; y += CELL_SIZE) {
    const rowStep = y + 1 < imageHeight ? imageWidth * 4 : 0
    for (let x = 0; x < imageWidth; x += CELL_SIZE, index++) {
      const topLeft = (y * imageWidth + x) * 4
      const topRight = x + 1 < imageWidth ? topLeft + 4 : topLeft
      const bottomLeft = topLeft + rowStep
      const bottomRight = topRight + rowStep
      const topLeftGreen = data[topLeft + 1]
      const topRightGreen = data[topRight + 1]
      const bottomLeftGreen = data[bottomLeft + 1]
      const bottomRightGreen = data[bottomRight + 1]
      red[index] = (data[topLeft] + data[topRight] + data[bottomLeft] + data[bottomRight]) / 1020
      green[index] = (topLeftGreen + topRightGreen + bottomLeftGreen + bottomRightGreen) / 1020
      blue[index] =
        (data[topLeft + 2] + data[topRight + 2] + data[bottomLeft + 2] + data[bottomRight + 2]) /
        1020
      const falling = topLeftGreen - bottomRightGreen
      const rising = topRightGreen - bottomLeftGreen
      const contrast = (falling < 0 ? -falling : falling) + (rising < 0 ? -rising : rising)
      texture[index] = contrast / (contrast + TEXTURE_MIDPOINT)
    }
  }
  return { width, height, red, green, blue, texture }
}

function getEdgesAtDistance({ red, blue }, distance) {
  const edges = new Float32Array(blue.length)
  for (let index = distance, end = blue.length; index < end; index++) {
    const blueChange = blue[index] - blue[index - distance]
    const chromaChange = red[index] - red[index - distance] - blueChange
    const change =
      (blueChange < 0 ? -blueChange : blueChange) +
      (chromaChange < 0 ? -chromaChange : chromaChange)
    edges[index] = change / (change + EDGE_MIDPOINT)
  }
  return edges
}

/** The colour change from each cell to the cell above it and to the cell on its left. */
export function getCellEdges(cells) {
  const leftEdges = getEdgesAtDistance(cells, 1)
  for (let index = 0; index < leftEdges.length; index += cells.width) {
    leftEdges[index] = cells.width > 1 ? leftEdges[index + 1] : 0
  }
  return { topEdges: getEdgesAtDistance(cells, cells.width), leftEdges }
}
