import { readdirSync } from 'node:fs'
import path from 'node:path'
import { createRange } from '../../utils/arrays'
import { AZIMUTH_COUNT } from '../../utils/shade/obstruction'
import { getMaskSkyline, isSkyPixel, readImage } from '../skyline/imageFiles'
import { generateSuburbPanorama } from '../skyline/scenes/suburbPanorama'

/**
 * Photographed skies that the model is not trained on: the part of a reference panorama from
 * `startDeg` to `endDeg` in azimuth and above `bottomDeg`. `sunDirection` applies after stretching.
 */
const SKIES = [
  {
    name: 'sun',
    file: 'public_suburban_garden',
    startDeg: 150,
    endDeg: 330,
    bottomDeg: 24,
    sunDirection: { azimuthDeg: 156, elevationDeg: 55 },
  },
  { name: 'overcast', file: 'public_potsdamer_platz', startDeg: 0, endDeg: 145, bottomDeg: 28 },
  {
    name: 'broken cloud',
    file: 'public_the_sky_is_on_fire',
    startDeg: 100,
    endDeg: 280,
    bottomDeg: 16,
  },
]
const SUBURB_WEATHER_NAMES = ['blue', 'overcast', 'paleBlue']
/** Far from the seeds of the training scenes. */
const SUBURB_SEED = 1000000

/** Stretches the sky over the azimuths 90 to 270, and mirrors it over the other half. */
function compositeSky({ image, mask }, skyImage, { startDeg, endDeg, bottomDeg }) {
  const { width, height } = image
  const data = Uint8Array.from(image.data)
  for (let y = 0; y < height; y++) {
    const skyRow = Math.floor(
      (Math.min(1, (2 * y) / height) * (90 - bottomDeg) * skyImage.height) / 180,
    )
    for (let x = 0; x < width; x++) {
      if (!isSkyPixel(mask, x, y)) continue
      const share = Math.abs((((2 * x) / width + 0.5) % 2) - 1)
      const skyColumn = Math.floor(
        ((startDeg + share * (endDeg - startDeg)) * skyImage.width) / 360,
      )
      const offset = (skyRow * skyImage.width + skyColumn) * 4
      data.set(skyImage.data.subarray(offset, offset + 4), (y * width + x) * 4)
    }
  }
  return { data, width, height }
}

/** The top of the highest obstruction at each whole azimuth of an equirectangular mask. */
function getMaskHorizon(mask) {
  const rows = getMaskSkyline(mask)
  return createRange(AZIMUTH_COUNT).map(
    (azimuthDeg) => 90 - (180 * rows[Math.floor((azimuthDeg * mask.width) / 360)]) / mask.height,
  )
}

/** Each masked panorama under each sky, then the generated suburbs. */
export function readSweepScenes(directory) {
  const readFile = (fileName) => readImage(path.join(directory, fileName))
  const skyImages = SKIES.map((sky) => readFile(`${sky.file}.jpg`))
  const maskNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.png'))
  const photographedScenes = maskNames.sort().map((maskName) => {
    const masked = { image: readFile(maskName.replace(/png$/, 'jpg')), mask: readFile(maskName) }
    return {
      name: path.basename(maskName, '.png'),
      variants: SKIES.map((sky, index) => ({
        name: sky.name,
        panorama: compositeSky(masked, skyImages[index], sky),
        horizon: getMaskHorizon(masked.mask),
        sunDirection: sky.sunDirection ?? null,
      })),
    }
  })
  const suburbs = SUBURB_WEATHER_NAMES.map((name, index) => {
    const { image, mask } = generateSuburbPanorama(SUBURB_SEED + index, name)
    return { name, panorama: image, horizon: getMaskHorizon(mask), sunDirection: null }
  })
  return [...photographedScenes, { name: 'generated suburb', variants: suburbs }]
}
