import { readdirSync } from 'node:fs'
import path from 'node:path'
import { limitImageSize } from '../../utils/shade/imageResize'
import { ANALYSIS_LENGTH_PX, detectSkyline } from '../../utils/shade/skylineDetection'
import { cropRows, getMaskSkyline, isSkyPixel, readImage } from '../skyline/imageFiles'

/** A crop keeps this many rows away from the skyline, because the masks are not exact. */
const CROP_MARGIN_ROWS = 3
const MIN_CROP_ROW_COUNT = 24

/** The photos of a directory in name order, reduced, with their masks and true skyline rows. */
export function readSkyPhotos(directory) {
  const readReduced = (fileName) =>
    limitImageSize(readImage(path.join(directory, fileName)), ANALYSIS_LENGTH_PX)
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.jpg'))
    .sort()
    .map((name) => {
      const mask = readReduced(name.replace(/jpg$/, 'png'))
      return { name, image: readReduced(name), mask, rows: getMaskSkyline(mask) }
    })
}

/** The full-width band above the highest obstruction, or null when it is too thin. */
export function cropToSky({ image, rows }) {
  const endRow = Math.min(...rows) - CROP_MARGIN_ROWS
  if (endRow < MIN_CROP_ROW_COUNT) return null
  return { image: cropRows(image, 0, endRow), rows: rows.map(() => endRow) }
}

/** The full-width band below the lowest sky pixel, or null when it is too thin. */
export function cropBelowSky({ image, mask, rows }) {
  let lastSkyRow = mask.height - 1
  while (lastSkyRow >= 0 && !rows.some((_row, x) => isSkyPixel(mask, x, lastSkyRow))) lastSkyRow--
  const startRow = lastSkyRow + 1 + CROP_MARGIN_ROWS
  if (image.height - startRow < MIN_CROP_ROW_COUNT) return null
  return { image: cropRows(image, startRow, image.height), rows: rows.map(() => 0) }
}

/** The error of each column, in percent of the image's height. */
export function getSkylineErrorsPct({ image, rows }) {
  return detectSkyline(image).map((row, x) => (100 * Math.abs(row - rows[x])) / image.height)
}
