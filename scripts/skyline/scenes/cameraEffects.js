import jpeg from 'jpeg-js'
import { resizeImage } from '../../../utils/shade/imageResize'
import { jitterColor } from './canvas'

function getNeighborMean({ data, width, height }, x, y, channel) {
  const getValue = (column, row) => data[(row * width + column) * 4 + channel]
  const horizontalSum = getValue(Math.max(0, x - 1), y) + getValue(Math.min(width - 1, x + 1), y)
  const verticalSum = getValue(x, Math.max(0, y - 1)) + getValue(x, Math.min(height - 1, y + 1))
  return (horizontalSum + verticalSum) / 4
}

/** Phones store colour at half the resolution of brightness, which jpeg-js does not do. */
function subsampleChroma(image) {
  const { data, width, height } = image
  const coarse = resizeImage(image, Math.ceil(width / 2), Math.ceil(height / 2))
  const getLuma = (pixels, offset) =>
    0.3 * pixels[offset] + 0.59 * pixels[offset + 1] + 0.11 * pixels[offset + 2]
  for (let index = 0; index < width * height; index++) {
    const coarseOffset = (((index / width) >> 1) * coarse.width + ((index % width) >> 1)) * 4
    const lumaChange = getLuma(data, index * 4) - getLuma(coarse.data, coarseOffset)
    for (let channel = 0; channel < 3; channel++)
      data[index * 4 + channel] = coarse.data[coarseOffset + channel] + lumaChange
  }
}

/** White balance, tone curve, saturation, vignetting, blur or sharpening, sensor noise and JPEG artefacts. */
export function applyCameraEffects(random, image) {
  const { width, height } = image
  const gains = jitterColor(random, [1, 1, 1], random.pickItem([0, 0.015, 0.03]))
  const saturation = random.getUniform(0.65, 1.25)
  const vignetting = random.hasChance(0.4) ? random.getUniform(0, 0.5) : 0
  const sharpening = random.getUniform(-0.7, 0.6)
  const noiseLevel = random.getLogUniform(0.3, 3.5)
  const blackLevel = random.getUniform(-20, 12)
  const midtoneLift = random.getUniform(-0.15, 0.6)
  const data = new Uint8ClampedArray(image.data)
  for (let index = 0; index < width * height; index++) {
    const x = index % width
    const y = Math.floor(index / width)
    const gain = 1 - vignetting * ((x / width - 0.5) ** 2 + (y / height - 0.5) ** 2)
    const grey = (image.data[index * 4] + image.data[index * 4 + 1] + image.data[index * 4 + 2]) / 3
    const noise = random.getUniform(-noiseLevel, noiseLevel)
    for (let channel = 0; channel < 3; channel++) {
      const value = image.data[index * 4 + channel]
      const detail = sharpening * (value - getNeighborMean(image, x, y, channel))
      const adjusted = (grey + saturation * (value - grey) + detail) * gain * gains[channel]
      data[index * 4 + channel] =
        adjusted + (blackLevel + midtoneLift * adjusted) * (1 - adjusted / 255) + noise
    }
  }
  if (random.hasChance(0.6)) subsampleChroma({ data, width, height })
  return jpeg.decode(jpeg.encode({ data, width, height }, random.getInteger(70, 98)).data, {
    useTArray: true,
  })
}
