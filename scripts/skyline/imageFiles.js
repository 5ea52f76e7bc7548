import { readFileSync } from 'node:fs'
import jpeg from 'jpeg-js'
import { PNG } from 'pngjs'

/** Reads a JPEG or PNG file as { data, width, height } in RGBA. */
export function readImage(filePath) {
  const bytes = readFileSync(filePath)
  return filePath.endsWith('.png') ? PNG.sync.read(bytes) : jpeg.decode(bytes, { useTArray: true })
}

export function cropRows({ data, width }, startRow, endRow) {
  return {
    data: data.subarray(startRow * width * 4, endRow * width * 4),
    width,
    height: endRow - startRow,
  }
}

/** A mask is an RGBA image in which white is sky. */
export function isSkyPixel(mask, x, y) {
  return mask.data[(y * mask.width + x) * 4] > 127
}

/** The first row that is not sky in each column of `mask`. */
export function getMaskSkyline(mask) {
  return Array.from({ length: mask.width }, (_value, x) => {
    let row = 0
    while (row < mask.height && isSkyPixel(mask, x, row)) row++
    return row
  })
}
