import { createRandom } from '../random'
import { paintBuilding } from './buildings'
import { createCanvas, exportCanvas } from './canvas'
import { createLighting, paintSky } from './skies'
import { paintGround, paintTreeLine } from './terrain'
import { paintBareTree, paintLeafyTree } from './trees'

const PIXELS_PER_DEG = 4
const PLOT_COUNT = 7

/** An equirectangular ring of houses and trees up to about 45° high, as { image, mask }. */
export function generateSuburbPanorama(seed, weatherName) {
  const random = createRandom(seed)
  const canvas = createCanvas(360 * PIXELS_PER_DEG, 180 * PIXELS_PER_DEG)
  const scene = {
    canvas,
    horizonY: canvas.height / 2,
    unit: 67 * PIXELS_PER_DEG,
    lighting: createLighting(random, weatherName),
  }
  const getLength = (minDeg, maxDeg) => random.getUniform(minDeg, maxDeg) * PIXELS_PER_DEG
  const common = { baseY: scene.horizonY + 4 * PIXELS_PER_DEG, haze: 0.05 }
  paintSky(random, scene)
  paintTreeLine(random, scene, 0.3)
  paintGround(random, scene, 0.1)
  for (let plotIndex = 0; plotIndex < PLOT_COUNT; plotIndex++) {
    const x = ((plotIndex + 0.5) * canvas.width) / PLOT_COUNT
    paintBuilding(random, scene, {
      ...common,
      x,
      width: getLength(24, 40),
      height: getLength(14, 28),
    })
    const paintTree = random.hasChance(0.25) ? paintBareTree : paintLeafyTree
    paintTree(random, scene, {
      ...common,
      x: x + getLength(15, 30),
      width: getLength(14, 28),
      height: getLength(20, 48),
    })
  }
  return exportCanvas(canvas)
}
