import { paintLine, paintPolygon, paintRectangle, setColor } from './canvas'
import { applyLighting, createMottledShader, createWallShader, pickShadeTint } from './materials'

const ROOF_COLORS = [
  [0.6, 0.33, 0.24],
  [0.3, 0.3, 0.33],
  [0.45, 0.38, 0.33],
  [0.52, 0.55, 0.6],
  [0.8, 0.8, 0.8],
]

function paintRoof(random, { canvas, lighting }, [leftCorner, rightCorner], haze) {
  const roofColor = random.pickItem(ROOF_COLORS)
  const shader = applyLighting(
    createMottledShader(random, roofColor, 12, random.getUniform(0.02, 0.15)),
    lighting,
    haze,
  )
  const width = rightCorner[0] - leftCorner[0]
  const getRoofPoint = (share, rise) => [
    leftCorner[0] + share * width,
    leftCorner[1] + share * (rightCorner[1] - leftCorner[1]) - rise,
  ]
  if (random.hasChance(0.6))
    paintLine(canvas, leftCorner, rightCorner, random.getUniform(1, 5), shader)
  const rise = random.hasChance(0.5) ? width * random.getUniform(0.08, 0.4) : 0
  const hipShare = random.getUniform(0.05, 0.5)
  const points = [
    getRoofPoint(-0.04, 0),
    getRoofPoint(hipShare, rise),
    getRoofPoint(1 - hipShare, rise),
    getRoofPoint(1.04, 0),
  ]
  paintPolygon(canvas, points, shader)
  for (let count = random.getInteger(0, 2); count > 0; count--) {
    const share = random.getUniform(0.1, 0.9)
    const chimneyTop = getRoofPoint(share, rise + width * random.getUniform(0.03, 0.15))
    paintLine(
      canvas,
      getRoofPoint(share, 0),
      chimneyTop,
      width * random.getUniform(0.02, 0.1),
      shader,
    )
  }
}

/** One or two walls in perspective under a flat, hipped or gabled roof. */
export function paintBuilding(random, scene, { x, baseY, width, height, haze }) {
  const storeyHeight = Math.max(5, height / random.getLogUniform(1.5, 12))
  const lean = Math.min(height, width) * random.getLogUniform(0.005, 0.2)
  const cornerX = x + width * random.pickItem([0.5, random.getUniform(-0.4, 0.4)])
  const topY = baseY - height
  for (const side of [-1, 1]) {
    const endX = x + (side * width) / 2
    if (endX === cornerX) continue
    const drop = Math.min(0.7 * height, Math.abs(endX - cornerX) * random.getLogUniform(0.02, 0.9))
    const corners = [
      [cornerX, topY],
      [endX - side * lean, topY + drop],
    ]
    const wallShader = createWallShader(
      random,
      scene.lighting,
      storeyHeight,
      (0.7 * drop) / (endX - cornerX),
    )
    const shader = applyLighting(wallShader, scene.lighting, haze, pickShadeTint(random))
    paintPolygon(scene.canvas, [...corners, [endX, baseY], [cornerX, baseY]], shader)
    paintRoof(random, scene, side < 0 ? corners.reverse() : corners, haze)
  }
}

export function paintPole(random, { canvas, lighting, unit }, { x, baseY, height }) {
  const grey = random.getUniform(0.1, 0.6)
  const shader = applyLighting((_x, _y, color) => setColor(color, [grey, grey, grey]), lighting, 0)
  const top = [x + 0.04 * height * random.getNormal(), baseY - height]
  paintLine(canvas, [x, baseY], top, random.getUniform(1, 4), shader)
  const armLength = 0.03 * unit * random.getNormal()
  paintLine(canvas, top, [top[0] + armLength, top[1] - 2], random.getUniform(1, 3), shader)
}

/** Wires cast no shade worth mapping, so they stay sky in the mask. */
export function paintWires(random, { canvas, horizonY }) {
  const opacity = random.getUniform(0.2, 0.8)
  const shader = (_x, _y, color) => {
    color.fill(0.15)
    return opacity
  }
  const startY = random.getUniform(0, Math.min(horizonY, canvas.height))
  const rise = 0.35 * canvas.width * random.getNormal()
  for (let count = random.getInteger(1, 6); count > 0; count--) {
    const y = startY + 20 * random.getNormal()
    paintLine(canvas, [0, y], [canvas.width, y + rise + 15 * random.getNormal()], 1, shader, false)
  }
}

/** Vehicles, signs and people: small patches of any colour near the ground. */
export function paintStreetObjects(random, { canvas, lighting, horizonY, unit }) {
  for (let count = random.getInteger(0, 14); count > 0; count--) {
    const grey = random.getUniform(0.05, 1)
    const color = [0, 1, 2].map(() => (count % 3 === 0 ? random.getUniform(0.05, 0.9) : grey))
    const shader = applyLighting(createMottledShader(random, color, 14, 0.25), lighting, 0)
    const left = random.getUniform(0, canvas.width)
    const top = horizonY + random.getUniform(-0.01, 0.15) * unit
    const [width, height] = [0.15, 0.1].map(
      (maxSize) => random.getLogUniform(0.015, maxSize) * unit,
    )
    paintRectangle(canvas, [left, top, left + width, top + height], shader)
  }
}
