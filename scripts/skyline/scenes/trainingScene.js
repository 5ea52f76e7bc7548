import { resizeImage } from '../../../utils/shade/imageResize'
import { ANALYSIS_LENGTH_PX } from '../../../utils/shade/skylineDetection'
import { cropRows, getMaskSkyline } from '../imageFiles'
import { createRandom } from '../random'
import { paintBuilding, paintPole, paintStreetObjects, paintWires } from './buildings'
import { applyCameraEffects } from './cameraEffects'
import { createCanvas, exportCanvas } from './canvas'
import { createLighting, paintSky, paintSunGlare, RARE_PALETTES } from './skies'
import { paintGround, paintHills, paintSeaOrSnow, paintTreeLine } from './terrain'
import { paintBareTree, paintLeafyTree } from './trees'

const SUPERSAMPLING = 2
const SHORT_SIDES_PX = [74, 90, 106, 120, 120]
const MIN_CROP_ROW_COUNT = 16

/** How many objects a setting has, their height as a share of the frame, and the share of trees. */
const SETTINGS = [
  { name: 'country', counts: [0, 4], heights: [0.03, 0.3], treeShare: 0.75 },
  { name: 'distantCity', counts: [10, 30], heights: [0.02, 0.22], treeShare: 0.15 },
  { name: 'suburb', counts: [3, 9], heights: [0.1, 0.5], treeShare: 0.5 },
  { name: 'street', counts: [2, 7], heights: [0.25, 1], treeShare: 0.2 },
  { name: 'monument', counts: [1, 4], heights: [0.3, 0.8], treeShare: 0.15 },
  { name: 'closeUp', counts: [1, 2], heights: [0.5, 1.1], treeShare: 0.1 },
  { name: 'park', counts: [2, 7], heights: [0.2, 1], treeShare: 0.85 },
]

function paintObjects(random, scene, haze) {
  const { counts, heights, treeShare } = random.pickItem(SETTINGS)
  const paintTree = random.hasChance(0.3) ? paintBareTree : paintLeafyTree
  const count = random.getInteger(...counts)
  for (let index = 0; index < count; index++) {
    const height = random.getLogUniform(...heights) * scene.unit
    const isTree = random.hasChance(treeShare)
    const object = {
      x: random.getUniform(-0.1, 1.1) * scene.canvas.width,
      baseY: scene.horizonY + 0.08 * height,
      width: height * (isTree ? random.getUniform(0.45, 1.1) : random.getLogUniform(0.3, 2.2)),
      height,
      haze: haze * (1 - index / count) * Math.min(1, (0.15 * scene.unit) / height),
    }
    if (isTree) paintTree(random, scene, object)
    else paintBuilding(random, scene, object)
    if (random.hasChance(0.1)) paintPole(random, scene, { ...object, x: object.x + object.width })
  }
}

/** The crown of a tree that stands beside the camera and hangs into the top of the frame. */
function paintCanopy(random, scene) {
  const height = random.getUniform(0.2, 0.6) * scene.unit
  const x = random.getUniform(0, scene.canvas.width)
  paintLeafyTree(random, scene, { x, baseY: 0.55 * height, width: 1.3 * height, height, haze: 0 })
}

function paintScene(random, canvas, isRare) {
  const hasRareSky = isRare && random.hasChance(0.75)
  const horizonY = canvas.height * random.getUniform(0.3, 1.1)
  const scene = {
    canvas,
    horizonY,
    unit: ANALYSIS_LENGTH_PX * SUPERSAMPLING,
    lighting: createLighting(
      random,
      hasRareSky ? random.pickItem(Object.keys(RARE_PALETTES)) : undefined,
    ),
  }
  const haze = random.getUniform(0, 0.62)
  paintSky(random, scene)
  if (random.hasChance(0.3)) paintHills(random, scene, random.getUniform(haze, 0.72))
  if (random.hasChance(0.15)) paintHills(random, scene, haze / 2)
  if (random.hasChance(0.5)) paintTreeLine(random, scene, haze * 0.8)
  if (isRare && !hasRareSky) paintSeaOrSnow(random, scene)
  else paintGround(random, scene, haze)
  paintObjects(random, scene, haze)
  if (random.hasChance(0.5)) paintStreetObjects(random, scene)
  if (random.hasChance(0.06)) paintCanopy(random, scene)
  if (random.hasChance(0.25)) paintWires(random, scene)
  if (random.hasChance(0.2)) paintSunGlare(random, scene)
}

/** Most scenes stay whole. Some are cut to their sky, or to what lies below it. */
function chooseRowRange(random, rows, height) {
  const ranges = [
    [0, Math.min(...rows) - random.getInteger(0, 6)],
    [Math.max(...rows) + random.getInteger(0, 6), height],
  ]
  const range = random.hasChance(0.35) ? ranges[random.hasChance(0.6) ? 0 : 1] : [0, height]
  return range[1] - range[0] >= MIN_CROP_ROW_COUNT ? range : [0, height]
}

/**
 * A generated camera frame, and the first row that is not sky in each of its columns. A scene with
 * `isRare` has a dark or tinted sky, open water or snow.
 */
export function generateTrainingScene(seed, isRare = false) {
  const random = createRandom(seed)
  const sides = [random.pickItem(SHORT_SIDES_PX), ANALYSIS_LENGTH_PX]
  const [width, height] = random.hasChance(0.5) ? sides : sides.reverse()
  const canvas = createCanvas(width * SUPERSAMPLING, height * SUPERSAMPLING)
  paintScene(random, canvas, isRare)
  const { image, mask } = exportCanvas(canvas)
  const rows = getMaskSkyline(resizeImage(mask, width, height))
  const [startRow, endRow] = chooseRowRange(random, rows, height)
  return {
    image: applyCameraEffects(
      random,
      cropRows(resizeImage(image, width, height), startRow, endRow),
    ),
    rows: rows.map((row) => Math.max(0, Math.min(endRow, row) - startRow)),
  }
}
