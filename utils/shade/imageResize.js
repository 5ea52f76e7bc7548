/** Area-averages an RGBA image to `width` × `height`. Enlarging repeats pixels. */
export function resizeImage(image, width, height) {
  const data = new Uint8ClampedArray(width * height * 4)
  const scaleX = image.width / width
  const scaleY = image.height / height
  for (let y = 0; y < height; y++) {
    const top = y * scaleY
    const bottom = Math.min(image.height, top + scaleY)
    for (let x = 0; x < width; x++) {
      const left = x * scaleX
      const right = Math.min(image.width, left + scaleX)
      let red = 0
      let green = 0
      let blue = 0
      for (let row = Math.floor(top); row < bottom; row++) {
        const rowWeight = (Math.min(bottom, row + 1) - Math.max(top, row)) / (scaleX * scaleY)
        for (let column = Math.floor(left); column < right; column++) {
          const weight = rowWeight * (Math.min(right, column + 1) - Math.max(left, column))
          const offset = (row * image.width + column) * 4
          red += weight * image.data[offset]
          green += weight * image.data[offset + 1]
          blue += weight * image.data[offset + 2]
        }
      }
      const offset = (y * width + x) * 4
      data[offset] = red
      data[offset + 1] = green
      data[offset + 2] = blue
      data[offset + 3] = 255
    }
  }
  return { data, width, height }
}

/** Reduces an image whose long side exceeds `maxLength`, and returns any other unchanged. */
export function limitImageSize(image, maxLength) {
  const scale = maxLength / Math.max(image.width, image.height)
  if (scale >= 1) return image
  const scaleLength = (length) => Math.max(1, Math.round(length * scale))
  return resizeImage(image, scaleLength(image.width), scaleLength(image.height))
}
