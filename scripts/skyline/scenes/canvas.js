// A canvas has display colours (1 is white) and a sky mask. A shader is a function (x, y, color)
// that writes a colour to the array `color` and may return an opacity.

import { clamp } from '../../../utils/angles'

export function createCanvas(width, height) {
  return {
    width,
    height,
    colors: new Float32Array(width * height * 3),
    skyMask: new Uint8Array(width * height).fill(1),
  }
}

export function setColor(color, source, gain = 1) {
  color[0] = source[0] * gain
  color[1] = source[1] * gain
  color[2] = source[2] * gain
}

export function blendColor(color, source, amount, gain = 1) {
  const share = clamp(amount, 0, 1)
  color[0] += (source[0] * gain - color[0]) * share
  color[1] += (source[1] * gain - color[1]) * share
  color[2] += (source[2] * gain - color[2]) * share
}

export function jitterColor(random, color, amount) {
  return color.map((value) => value * (1 + amount * random.getNormal()))
}

/** Paints a rectangle. Pixels with any opacity leave the sky mask when `isObstruction` is set. */
export function paintRectangle(canvas, [left, top, right, bottom], shader, isObstruction = true) {
  const { width, height, colors, skyMask } = canvas
  const color = [0.5, 0.5, 0.5]
  for (let y = Math.max(0, Math.round(top)); y < Math.min(height, Math.round(bottom)); y++) {
    for (let x = Math.max(0, Math.round(left)); x < Math.min(width, Math.round(right)); x++) {
      const opacity = shader(x, y, color) ?? 1
      if (opacity <= 0) continue
      const index = y * width + x
      for (let channel = 0; channel < 3; channel++) {
        colors[index * 3 + channel] += (color[channel] - colors[index * 3 + channel]) * opacity
      }
      if (isObstruction) skyMask[index] = 0
    }
  }
}

/** Paints a convex polygon of [x, y] points. */
export function paintPolygon(canvas, points, shader, isObstruction = true) {
  const rows = points.map(([, y]) => y)
  const bottom = Math.min(canvas.height, Math.max(...rows))
  for (let y = Math.max(0, Math.ceil(Math.min(...rows))); y < bottom; y++) {
    let left = Infinity
    let right = -Infinity
    points.forEach(([startX, startY], index) => {
      const [endX, endY] = points[(index + 1) % points.length]
      if (startY <= y === endY <= y) return
      const x = startX + ((y - startY) * (endX - startX)) / (endY - startY)
      left = Math.min(left, x)
      right = Math.max(right, x)
    })
    paintRectangle(canvas, [left, y, right, y + 1], shader, isObstruction)
  }
}

export function paintLine(
  canvas,
  [startX, startY],
  [endX, endY],
  thickness,
  shader,
  isObstruction = true,
) {
  const scale = thickness / 2 / Math.hypot(endX - startX, endY - startY)
  const offsetX = (endY - startY) * scale
  const offsetY = (startX - endX) * scale
  const points = [
    [startX + offsetX, startY + offsetY],
    [endX + offsetX, endY + offsetY],
    [endX - offsetX, endY - offsetY],
    [startX - offsetX, startY - offsetY],
  ]
  paintPolygon(canvas, points, shader, isObstruction)
}

function createImage({ width, height }, getValue) {
  const data = new Uint8ClampedArray(width * height * 4).fill(255)
  for (let index = 0; index < width * height; index++) {
    for (let channel = 0; channel < 3; channel++)
      data[index * 4 + channel] = 255 * getValue(index, channel)
  }
  return { data, width, height }
}

/** The canvas as two RGBA images: the picture and its mask. */
export function exportCanvas(canvas) {
  return {
    image: createImage(canvas, (index, channel) => canvas.colors[index * 3 + channel]),
    mask: createImage(canvas, (index) => canvas.skyMask[index]),
  }
}
