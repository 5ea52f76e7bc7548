import { blendColor, jitterColor, setColor } from './canvas'
import { createNoise } from './noise'
import { createPhotoShader } from './photoTextures'

const WALL_COLORS = [
  [0.95, 0.94, 0.91],
  [0.88, 0.88, 0.88],
  [0.92, 0.86, 0.72],
  [0.9, 0.78, 0.5],
  [0.78, 0.73, 0.66],
  [0.66, 0.65, 0.64],
  [0.56, 0.58, 0.62],
  [0.62, 0.38, 0.28],
  [0.85, 0.66, 0.58],
  [0.68, 0.76, 0.66],
  [0.42, 0.38, 0.35],
]
const WHITE_WALL_SHARE = 0.14
/** A wall in shade is lit by the sky alone, which is bluer than sunlight. */
const SHADE_TINT = [0.6, 0.64, 0.72]

/** Applies the scene's exposure to a shader, and mixes in the horizon's colour as haze. */
export function applyLighting(shader, lighting, haze, tint = [1, 1, 1]) {
  return (x, y, color) => {
    const opacity = shader(x, y, color)
    for (let channel = 0; channel < 3; channel++) color[channel] *= lighting.gain * tint[channel]
    blendColor(color, lighting.horizon, haze)
    return opacity
  }
}

export function pickShadeTint(random) {
  return random.hasChance(0.35) ? SHADE_TINT : [1, 1, 1]
}

export function createMottledShader(random, baseColor, featureSize, amount, stretchX = 1) {
  const noise = createNoise(random, featureSize, stretchX)
  const color = jitterColor(random, baseColor, 0.02)
  return (x, y, result) => setColor(result, color, Math.max(0.1, 1 + amount * noise(x, y)))
}

/** Adds rows of windows and a cornice per storey. `slope` is the perspective of the storeys. */
function addWindows(random, wallShader, windowShader, storeyHeight, slope) {
  const bayWidth = storeyHeight * random.getUniform(0.4, 1.3)
  const windowWidth = random.getUniform(0.25, 0.9)
  const windowHeight = random.getUniform(0.3, 0.8)
  const corniceGain = random.pickItem([1, 1, 0.6, 0.8, 1.15])
  const lean = 0.08 * random.getNormal()
  const offset = random.getUniform(100, 101)
  return (x, y, color) => {
    const storeyFraction = ((y - slope * x) / storeyHeight + 10 * offset) % 1
    const bayFraction = ((x + lean * y) / bayWidth + offset) % 1
    if (storeyFraction < windowHeight && bayFraction < windowWidth) return windowShader(x, y, color)
    wallShader(x, y, color)
    if (storeyFraction > 0.9) setColor(color, color, corniceGain)
  }
}

function createGlassShader(random, lighting, storeyHeight, slope) {
  const reflection = [...lighting.zenith]
  blendColor(
    reflection,
    random.pickItem([lighting.horizon, [0.3, 0.45, 0.5]]),
    random.getUniform(0, 0.8),
  )
  setColor(reflection, reflection, random.getUniform(0.45, 0.95) / lighting.gain)
  const frameColor = reflection.map((value) => value * random.getUniform(0.6, 0.7))
  return addWindows(
    random,
    createMottledShader(random, frameColor, 60, 0.1),
    createMottledShader(random, reflection, random.getLogUniform(15, 120), 0.13),
    storeyHeight / 2,
    slope,
  )
}

/** A photographed facade, curtain glass, a blank wall or a wall with windows. */
export function createWallShader(random, lighting, storeyHeight, slope) {
  if (random.hasChance(0.27))
    return createPhotoShader(random, 'facade', random.getLogUniform(0.7, 3))
  if (random.hasChance(0.12)) return createGlassShader(random, lighting, storeyHeight, slope)
  const isWhite = random.hasChance(WHITE_WALL_SHARE)
  // A white wall in the sun is as bright as the sky at the horizon, whatever the exposure.
  const whiteLevel = (lighting.horizon[1] * random.getUniform(0.88, 1.08)) / lighting.gain
  const wallColor = isWhite
    ? [1.02 * whiteLevel, whiteLevel, 0.98 * whiteLevel]
    : random.pickItem(WALL_COLORS)
  const wallShader = createMottledShader(
    random,
    wallColor,
    random.getLogUniform(8, 150),
    random.getLogUniform(0.006, isWhite ? 0.03 : 0.1),
  )
  if (random.hasChance(0.15)) return wallShader
  const windowGain = random.getUniform(0.15, 0.65)
  const windowShader = createMottledShader(
    random,
    [windowGain, windowGain * 1.03, windowGain * 1.1],
    storeyHeight,
    0.3,
  )
  return addWindows(random, wallShader, windowShader, storeyHeight, slope)
}
