import { blendColor, paintRectangle } from './canvas'
import { applyLighting, createMottledShader } from './materials'
import { createNoise } from './noise'
import { createPhotoShader } from './photoTextures'
import { createFoliageShader } from './trees'

const GROUND_COLORS = {
  asphalt: [0.42, 0.42, 0.44],
  paving: [0.68, 0.66, 0.62],
  grass: [0.35, 0.45, 0.2],
  sand: [0.8, 0.7, 0.55],
  snow: [0.88, 0.9, 0.95],
  water: [0.3, 0.42, 0.52],
}
const ROCK_COLORS = [
  [0.3, 0.36, 0.42],
  [0.2, 0.3, 0.42],
  [0.5, 0.45, 0.38],
  [0.24, 0.3, 0.22],
  [0.6, 0.64, 0.72],
]

function paintProfile(canvas, getTopY, bottomY, shader) {
  for (let x = 0; x < canvas.width; x++)
    paintRectangle(canvas, [x, getTopY(x), x + 1, bottomY], shader)
}

export function paintHills(random, { canvas, lighting, horizonY, unit }, haze) {
  const profile = createNoise(random, random.getLogUniform(0.3, 1.2) * unit)
  const height = random.getLogUniform(0.02, 0.3) * unit
  const rock = createMottledShader(
    random,
    random.pickItem(ROCK_COLORS),
    random.getLogUniform(10, 60),
    random.getUniform(0.08, 0.35),
    1.5,
  )
  paintProfile(
    canvas,
    (x) => horizonY - height * (1 + 0.35 * profile(x, 0)),
    horizonY + 1,
    applyLighting(rock, lighting, haze),
  )
}

export function paintTreeLine(random, { canvas, lighting, horizonY, unit }, haze) {
  const height = random.getLogUniform(0.01, 0.12) * unit
  const profile = createNoise(random, 5 + height * random.getUniform(0.7, 3))
  const shader = applyLighting(createFoliageShader(random), lighting, haze)
  paintProfile(canvas, (x) => horizonY - height * (1 + 0.3 * profile(x, 0)), horizonY + 1, shader)
}

/** Open water or a snowfield: as smooth as the sky, and set off from it by one long edge. */
export function paintSeaOrSnow(random, { canvas, lighting, horizonY }) {
  const isSea = random.hasChance(0.6)
  const color = isSea
    ? [0.1, random.getUniform(0.3, 0.5), random.getUniform(0.5, 0.8)]
    : GROUND_COLORS.snow
  const surface = createMottledShader(
    random,
    color,
    random.getLogUniform(4, 30),
    random.getLogUniform(0.015, 0.15),
    5,
  )
  paintRectangle(
    canvas,
    [0, horizonY, canvas.width, canvas.height],
    applyLighting(surface, lighting, random.getUniform(0, 0.3)),
  )
}

export function paintGround(random, { canvas, lighting, horizonY, unit }, haze) {
  const groundColor = random.pickItem(Object.values(GROUND_COLORS))
  const surface = random.hasChance(0.5)
    ? createPhotoShader(random, 'ground', random.getLogUniform(0.8, 3))
    : createMottledShader(
        random,
        groundColor,
        random.getLogUniform(4, 50),
        random.getLogUniform(0.025, 0.2),
        4,
      )
  const litSurface = applyLighting(surface, lighting, 0)
  paintRectangle(canvas, [0, horizonY, canvas.width, canvas.height], (x, y, color) => {
    litSurface(x, y, color)
    blendColor(color, lighting.horizon, haze * Math.exp((horizonY - y) / (0.1 * unit)))
  })
}
