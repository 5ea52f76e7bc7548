import { clamp } from '../../../utils/angles'
import { blendColor, jitterColor, paintRectangle, setColor } from './canvas'
import { createNoise } from './noise'
import { createPhotoShader } from './photoTextures'

/** Colours at the top of the frame, at the horizon, and of lit and shaded cloud. */
const PALETTES = {
  deepBlue: [
    [0.16, 0.34, 0.68],
    [0.55, 0.72, 0.9],
    [0.97, 0.97, 0.98],
    [0.6, 0.65, 0.75],
  ],
  darkBlue: [
    [0.08, 0.24, 0.48],
    [0.35, 0.55, 0.75],
    [0.9, 0.92, 0.95],
    [0.5, 0.57, 0.68],
  ],
  blue: [
    [0.38, 0.58, 0.88],
    [0.76, 0.86, 0.95],
    [1, 1, 1],
    [0.66, 0.7, 0.78],
  ],
  paleBlue: [
    [0.65, 0.8, 0.97],
    [0.93, 0.96, 1],
    [1.02, 1.02, 1.02],
    [0.76, 0.8, 0.87],
  ],
  greyBlue: [
    [0.45, 0.55, 0.68],
    [0.72, 0.75, 0.78],
    [0.9, 0.89, 0.87],
    [0.5, 0.53, 0.6],
  ],
  overcast: [
    [0.74, 0.76, 0.8],
    [0.82, 0.83, 0.84],
    [0.92, 0.92, 0.93],
    [0.62, 0.64, 0.69],
  ],
  storm: [
    [0.46, 0.49, 0.56],
    [0.7, 0.71, 0.73],
    [0.8, 0.8, 0.81],
    [0.38, 0.41, 0.48],
  ],
  overexposed: [
    [0.98, 1.02, 1.08],
    [1.1, 1.1, 1.1],
    [1.1, 1.1, 1.1],
    [0.9, 0.92, 0.96],
  ],
  sunset: [
    [0.4, 0.48, 0.66],
    [0.95, 0.76, 0.58],
    [0.95, 0.78, 0.68],
    [0.48, 0.45, 0.53],
  ],
  dusk: [
    [0.2, 0.28, 0.5],
    [0.5, 0.52, 0.64],
    [0.55, 0.55, 0.65],
    [0.28, 0.31, 0.43],
  ],
  smog: [
    [0.66, 0.68, 0.7],
    [0.74, 0.71, 0.66],
    [0.84, 0.82, 0.78],
    [0.6, 0.6, 0.6],
  ],
}
/** Dark and strongly tinted skies, which are the easiest to mistake for an obstruction. */
export const RARE_PALETTES = {
  navyBlue: [
    [0.07, 0.1, 0.3],
    [0.3, 0.36, 0.6],
    [0.85, 0.83, 0.88],
    [0.42, 0.42, 0.56],
  ],
  twilight: [
    [0.56, 0.6, 0.72],
    [0.5, 0.44, 0.52],
    [0.72, 0.62, 0.62],
    [0.42, 0.4, 0.5],
  ],
  dust: [
    [0.84, 0.82, 0.74],
    [0.66, 0.62, 0.55],
    [0.9, 0.88, 0.78],
    [0.6, 0.57, 0.52],
  ],
  rain: [
    [0.68, 0.69, 0.7],
    [0.42, 0.44, 0.47],
    [0.72, 0.72, 0.72],
    [0.34, 0.36, 0.39],
  ],
  cumulusBlue: [
    [0.42, 0.6, 0.8],
    [0.56, 0.66, 0.76],
    [0.9, 0.9, 0.9],
    [0.4, 0.46, 0.56],
  ],
}
const WEATHER_NAMES = [
  ...Object.keys(PALETTES),
  'deepBlue',
  'blue',
  'blue',
  'paleBlue',
  'overcast',
  'overexposed',
]
const DIM_WEATHER_NAMES = ['storm', 'sunset', 'dusk']

/** The colours of the sky, and how brightly the obstructions are lit. */
export function createLighting(random, weatherName = random.pickItem(WEATHER_NAMES)) {
  const tint = jitterColor(random, [1, 1, 1], 0.015)
  const exposure = random.getUniform(0.82, 1.2)
  const [zenith, horizon, cloud, cloudShade] = (
    PALETTES[weatherName] ?? RARE_PALETTES[weatherName]
  ).map((color) =>
    jitterColor(random, color, 0.018).map((value, channel) => value * tint[channel] * exposure),
  )
  const isSunny = /blue/i.test(weatherName)
  const maxGain = isSunny
    ? 1.15
    : DIM_WEATHER_NAMES.includes(weatherName)
      ? 0.62
      : 0.95 * horizon[1]
  return { zenith, horizon, cloud, cloudShade, gain: maxGain * random.getUniform(0.55, 1) }
}

/** A cloud layer in perspective: features shrink and flatten towards the horizon. */
function createCloudLayer(random, { lighting, horizonY, canvas, unit }) {
  const shape = createNoise(
    random,
    random.getLogUniform(0.06, 0.7) * unit,
    random.getLogUniform(1, 3.5),
  )
  const shading = createNoise(random, random.getLogUniform(0.15, 0.6) * unit, 1.8)
  const threshold = random.getUniform(-1.6, 1.2)
  const softness = random.getLogUniform(0.3, 3)
  const shadeAmount = random.getUniform(0.05, 0.65)
  const perspective = random.getUniform(0.25, 1.2) * unit
  return (x, y, color) => {
    const distance = (perspective + unit / 2) / (Math.max(0, horizonY - y) + perspective)
    const layerX = (x - canvas.width / 2) * distance
    const layerY = distance * (perspective + unit / 2)
    const density = shape(layerX, layerY) - threshold
    if (density <= 0) return
    const opacity = clamp(density / softness, 0, 1)
    blendColor(color, lighting.cloud, opacity * opacity * (3 - 2 * opacity))
    blendColor(
      color,
      lighting.cloudShade,
      opacity * shadeAmount * (density + shading(layerX, layerY)),
    )
  }
}

/** Haze near the horizon, which may be paler than the sky or, with dust, darker and warmer. */
function createHazeBand(random, { lighting, horizonY, unit }) {
  const tint = random.pickItem([
    [1, 1, 1],
    [1, 1, 1],
    [0.86, 0.86, 0.88],
    [0.9, 0.82, 0.78],
    [1.05, 0.96, 0.9],
  ])
  const hazeColor = lighting.horizon.map((value, channel) => value * tint[channel])
  const thickness = random.getLogUniform(0.04, 0.2) * unit
  return (_x, y, color) => blendColor(color, hazeColor, 0.9 * Math.exp((y - horizonY) / thickness))
}

function createGradientShader(random, { lighting, horizonY, canvas, unit }) {
  const falloff = random.getLogUniform(0.15, 0.9) * unit
  const sideGradient = random.getNormal() * 0.18
  const cloudCount = random.pickItem([0, 0, 1, 1, 1, 2, 2])
  const layers = Array.from({ length: cloudCount }, () =>
    createCloudLayer(random, { lighting, horizonY, canvas, unit }),
  )
  layers.push(createHazeBand(random, { lighting, horizonY, unit }))
  return (x, y, color) => {
    const height = Math.max(0, horizonY - y)
    setColor(color, lighting.zenith)
    blendColor(
      color,
      lighting.horizon,
      Math.exp(-height / falloff) + sideGradient * (x / canvas.width - 0.5),
    )
    for (const addLayer of layers) addLayer(x, y, color)
  }
}

export function paintSky(random, scene) {
  const { canvas } = scene
  const shader = random.hasChance(0.1)
    ? createPhotoShader(random, 'sky', random.getUniform(1.5, 3))
    : createGradientShader(random, scene)
  paintRectangle(canvas, [0, 0, canvas.width, canvas.height], shader, false)
}

/** The sun's glare, which veils the obstructions too. A hidden sun has none. */
export function paintSunGlare(random, { canvas, unit }) {
  const sunX = random.getInteger(0, canvas.width - 1)
  const sunY = random.getInteger(0, Math.floor(canvas.height / 2))
  if (!canvas.skyMask[sunY * canvas.width + sunX]) return
  const radius = random.getLogUniform(0.015, 0.1) * unit
  const veil = random.getUniform(0.1, 0.5)
  const rayCount = random.getInteger(3, 8) * 2
  const rayAmount = random.getUniform(0, 0.25)
  const glareColor = [1.1, 1.08, random.getUniform(0.95, 1.1)]
  const shader = (x, y, color) => {
    setColor(color, glareColor)
    const rays = 1 + rayAmount * Math.sin(rayCount * Math.atan2(y - sunY, x - sunX))
    const opacity = (1.8 * rays) / (1 + (Math.hypot(x - sunX, y - sunY) / radius) ** 1.6)
    return Math.min(1, opacity) * (canvas.skyMask[y * canvas.width + x] ? 1 : veil)
  }
  paintRectangle(canvas, [0, 0, canvas.width, canvas.height], shader, false)
}
