import { clamp } from '../../../utils/angles'
import { paintLine, paintRectangle, setColor } from './canvas'
import { applyLighting, createMottledShader } from './materials'
import { createNoise } from './noise'
import { createPhotoShader } from './photoTextures'

const LEAF_COLORS = [
  [0.22, 0.32, 0.14],
  [0.38, 0.48, 0.2],
  [0.14, 0.2, 0.15],
  [0.3, 0.36, 0.28],
  [0.55, 0.42, 0.2],
  [0.2, 0.22, 0.22],
]
const BARK_COLOR = [0.3, 0.26, 0.23]

export function createFoliageShader(random) {
  return random.hasChance(0.35)
    ? createPhotoShader(random, 'foliage', random.getLogUniform(0.7, 2))
    : createMottledShader(
        random,
        random.pickItem(LEAF_COLORS),
        random.getLogUniform(4, 20),
        random.getUniform(0.1, 0.4),
      )
}

/** Paints an ellipse or cone with a ragged outline. `getOpacity` gets the depth inside it. */
function paintCrown(random, canvas, { x, baseY, width, height }, shader, getOpacity) {
  const outline = createNoise(random, Math.max(6, width * random.getUniform(0.12, 0.35)))
  const raggedness = random.getUniform(0.08, 0.22)
  const isConifer = random.hasChance(0.2)
  const centerY = baseY - 0.58 * height
  const bounds = [x - 0.75 * width, baseY - 1.2 * height, x + 0.75 * width, baseY]
  paintRectangle(canvas, bounds, (pixelX, pixelY, color) => {
    const offsetX = (2 * (pixelX - x)) / width
    const offsetY = (pixelY - centerY) / (0.42 * height)
    const radius = isConifer
      ? Math.max(1.8 * Math.abs(offsetX) + 0.5 - offsetY / 2, Math.abs(offsetY))
      : Math.sqrt(offsetX * offsetX + offsetY * offsetY)
    const depth = 1 - radius + raggedness * outline(pixelX, pixelY)
    if (depth <= 0) return 0
    shader(pixelX, pixelY, color)
    return getOpacity(pixelX, pixelY, depth)
  })
}

function createBarkShader(lighting, haze) {
  return applyLighting((_x, _y, color) => setColor(color, BARK_COLOR), lighting, haze)
}

export function paintLeafyTree(random, { canvas, lighting }, tree) {
  const { x, baseY, width, height, haze } = tree
  paintLine(
    canvas,
    [x, baseY],
    [x, baseY - height / 2],
    width / 16,
    createBarkShader(lighting, haze),
  )
  const gaps = createNoise(random, random.getLogUniform(3, 12))
  const density = random.getLogUniform(2, 14)
  const shader = applyLighting(createFoliageShader(random), lighting, haze)
  paintCrown(random, canvas, tree, shader, (pixelX, pixelY, depth) =>
    clamp(0.2 + density * depth + 0.8 * gaps(pixelX, pixelY), 0, 1),
  )
}

function paintBranch(random, canvas, shader, { start, angle, length, thickness }) {
  const end = [start[0] + length * Math.sin(angle), start[1] - length * Math.cos(angle)]
  const opacity = Math.min(1, thickness)
  const branchShader = (x, y, color) => shader(x, y, color) ?? opacity
  paintLine(canvas, start, end, Math.max(1, thickness), branchShader)
  if (thickness < 0.45 || length < 4) return
  for (let count = random.getInteger(2, 3); count > 0; count--) {
    paintBranch(random, canvas, shader, {
      start: end,
      angle: 0.85 * angle + random.getUniform(-0.75, 0.75),
      length: length * random.getUniform(0.6, 0.85),
      thickness: thickness * 0.62,
    })
  }
}

/** Branches inside a veil of twigs too fine to resolve. The whole crown is an obstruction. */
export function paintBareTree(random, { canvas, lighting }, tree) {
  const shader = createBarkShader(lighting, tree.haze)
  const twigs = createNoise(random, random.getUniform(2, 6))
  const twigOpacity = random.getUniform(0.2, 0.6)
  paintCrown(random, canvas, tree, shader, (x, y, depth) =>
    clamp(twigOpacity * Math.min(1, 0.5 + 2 * depth) * (1 + 0.6 * twigs(x, y)), 0.01, 1),
  )
  const trunk = {
    start: [tree.x, tree.baseY],
    angle: 0,
    length: 0.28 * tree.height,
    thickness: Math.min(7, tree.height / 25),
  }
  paintBranch(random, canvas, shader, trunk)
}
