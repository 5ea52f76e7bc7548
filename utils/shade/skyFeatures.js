import { getCellEdges, readCells } from './imageCells'
import { blurPlane, getMaxAbove, getMaxBelow, getMinAbove, getPathCosts } from './planeFilters'

const NEAR_RADIUS = 2
const MEDIUM_RADIUS = 4
const PATH_COST_RADIUS = 5
const WIDE_RADIUS = 6
const FAR_RADIUS = 15
/** Added to the denominator of the chroma ratios, so that noise in dark cells stays small. */
const CHROMA_DAMPING = 0.3

function getColorPlanes({ red, green, blue, texture }, { topEdges, leftEdges }) {
  const blueness = new Float32Array(blue.length)
  const greenness = new Float32Array(blue.length)
  const edge = new Float32Array(blue.length)
  for (let index = 0, end = blue.length; index < end; index++) {
    const redValue = red[index]
    const greenValue = green[index]
    const blueValue = blue[index]
    const total = redValue + greenValue + blueValue + CHROMA_DAMPING
    blueness[index] = (blueValue - redValue) / total
    greenness[index] = (2 * greenValue - redValue - blueValue) / total
    edge[index] = (topEdges[index] + leftEdges[index] + texture[index]) / 3
  }
  return { blueness, greenness, edge }
}

/** The mean colour and roughness of the frame, weighted towards high, smooth, bright, blue cells. */
function estimateSky({ blue, width, height }, blueness, nearEdge) {
  const sums = { weight: 0, blue: 0, blueness: 0, edge: 0 }
  for (let y = 0; y < height; y += 2) {
    for (let index = y * width, end = index + width; index < end; index += 2) {
      const score = blue[index] + blueness[index] - 1.5 * nearEdge[index] - (0.5 * y) / height
      const weight = Math.exp(10 * score)
      sums.weight += weight
      sums.blue += weight * blue[index]
      sums.blueness += weight * blueness[index]
      sums.edge += weight * nearEdge[index]
    }
  }
  return {
    skyBlue: sums.blue / sums.weight,
    skyBlueness: sums.blueness / sums.weight,
    skyEdge: sums.edge / sums.weight,
  }
}

/** How far each cell of the top row is from the estimated sky, on the scale of the edges. */
function getSkyStartCosts({ blue, width }, blueness, { skyBlue, skyBlueness }) {
  return blue.slice(0, width).map((blueValue, x) => {
    const distance = Math.max(0, skyBlue - blueValue) + 2 * Math.max(0, skyBlueness - blueness[x])
    return distance / (distance + 0.5)
  })
}

/**
 * The inputs of the sky model for an RGBA image: `planes` has one value per cell for each
 * feature, and `frame` has the features that every cell shares.
 */
export function computeSkyFeatures(image) {
  const cells = readCells(image)
  const { width, height, blue, texture } = cells
  const edges = getCellEdges(cells)
  const { blueness, greenness, edge } = getColorPlanes(cells, edges)
  const nearEdge = blurPlane(edge, cells, NEAR_RADIUS)
  const frame = estimateSky(cells, blueness, nearEdge)
  const topPathCost = getPathCosts(edges, cells, new Float32Array(width))
  const planes = {
    blue,
    blueness,
    greenness,
    texture,
    edge,
    nearEdge,
    nearBlue: blurPlane(blue, cells, NEAR_RADIUS),
    wideBlue: blurPlane(blue, cells, WIDE_RADIUS),
    topPathCost,
    skyPathCost: getPathCosts(edges, cells, getSkyStartCosts(cells, blueness, frame)),
    maxEdgeAbove: getMaxAbove(edge, cells),
    minNearEdgeAbove: getMinAbove(nearEdge, cells),
    maxBlueAbove: getMaxAbove(blue, cells),
    minBlueAbove: getMinAbove(blue, cells),
    maxBluenessAbove: getMaxAbove(blueness, cells),
    minBluenessAbove: getMinAbove(blueness, cells),
    maxBlueBelow: getMaxBelow(blue, cells),
    maxTextureAbove: getMaxAbove(blurPlane(texture, cells, 1), cells),
    farEdge: blurPlane(edge, cells, FAR_RADIUS),
    maxNearEdgeAbove: getMaxAbove(nearEdge, cells),
    maxGreennessAbove: getMaxAbove(greenness, cells),
    widePathCost: blurPlane(topPathCost, cells, PATH_COST_RADIUS),
    wideBlueness: blurPlane(blueness, cells, MEDIUM_RADIUS),
    wideTexture: blurPlane(texture, cells, MEDIUM_RADIUS),
    wideLeftEdge: blurPlane(edges.leftEdges, cells, MEDIUM_RADIUS),
    maxTopEdgeAbove: getMaxAbove(edges.topEdges, cells),
  }
  return { width, height, planes, frame, topEdges: edges.topEdges }
}
