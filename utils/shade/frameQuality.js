const SAMPLE_STRIDE_PX = 3
/** A daylight frame has at least this share of pixels above this level, even under trees. */
const MIN_BRIGHT_SHARE = 0.05
const BRIGHT_LEVEL = 72
/** After civil dusk, lamps and the glow of a town light a small part of a frame. */
const MIN_BRIGHT_SHARE_AT_NIGHT = 0.25
const NIGHT_SUN_ELEVATION_DEG = -6

/** An edge is a change of at least MIN_EDGE_CONTRAST levels over 4 pixels. */
const MIN_EDGE_CONTRAST = 40
const MIN_EDGE_COUNT = 20
/** The steepest pixel step makes up all of a sharp edge, and a quarter of an even ramp. */
const MIN_SHARPNESS = 0.36

export function isFrameTooDark({ data }, sunDirection) {
  let brightCount = 0
  let sampleCount = 0
  for (let offset = 0; offset < data.length; offset += 4 * SAMPLE_STRIDE_PX ** 2) {
    if (data[offset + 1] > BRIGHT_LEVEL || data[offset + 2] > BRIGHT_LEVEL) brightCount++
    sampleCount++
  }
  const isNight = sunDirection?.elevationDeg < NIGHT_SUN_ELEVATION_DEG
  return brightCount < (isNight ? MIN_BRIGHT_SHARE_AT_NIGHT : MIN_BRIGHT_SHARE) * sampleCount
}

function getSteepestStep(data, offset, stride) {
  let steepestStep = 0
  for (let position = offset - 2 * stride; position < offset + 2 * stride; position += stride) {
    steepestStep = Math.max(steepestStep, Math.abs(data[position + stride] - data[position]))
  }
  return steepestStep
}

/**
 * Motion widens the edges across its direction, so horizontal and vertical edges are judged
 * separately. A frame with few edges, such as plain sky, does not count as blurred.
 */
export function isFrameBlurred({ data, width, height }) {
  const horizontal = { stride: 4, edgeCount: 0, sharpnessSum: 0 }
  const vertical = { stride: 4 * width, edgeCount: 0, sharpnessSum: 0 }
  for (let y = 2; y < height - 2; y += SAMPLE_STRIDE_PX) {
    for (let x = 2; x < width - 2; x += SAMPLE_STRIDE_PX) {
      const offset = (y * width + x) * 4 + 1
      const contrastX = Math.abs(data[offset + 8] - data[offset - 8])
      const contrastY = Math.abs(data[offset + 8 * width] - data[offset - 8 * width])
      const contrast = contrastX > contrastY ? contrastX : contrastY
      if (contrast < MIN_EDGE_CONTRAST) continue
      const axis = contrastX > contrastY ? horizontal : vertical
      axis.edgeCount++
      axis.sharpnessSum += Math.min(1, getSteepestStep(data, offset, axis.stride) / contrast)
    }
  }
  return [horizontal, vertical].some(
    ({ edgeCount, sharpnessSum }) =>
      edgeCount >= MIN_EDGE_COUNT && sharpnessSum < MIN_SHARPNESS * edgeCount,
  )
}
