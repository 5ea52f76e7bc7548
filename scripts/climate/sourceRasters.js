import { fromFile } from 'geotiff'
import { COLUMN_COUNT, ROW_COUNT } from '../../utils/climate/gridFormat'
import { CELL_COUNT, getCellIndex } from './climateAsset'

const HDF5_PIXELS_PER_DEGREE = 12
const PIXEL_QUARTER_OFFSETS = [0.25, 0.75]

/**
 * The mean of a GeoTIFF's valid pixels in each 1° cell, or NaN without any. Pixel centres lie on
 * cell borders, so each quarter of a pixel is counted in the cell that contains it.
 */
export async function readGeoTiffCellMeans(filePath) {
  const tiff = await fromFile(filePath)
  const image = await tiff.getImage()
  const [pixels] = await image.readRasters()
  const [westLon, , , northLat] = image.getBoundingBox()
  const [pixelSizeDeg] = image.getResolution()
  const width = image.getWidth()
  await tiff.close()

  const sums = new Float64Array(CELL_COUNT)
  const counts = new Uint32Array(CELL_COUNT)
  pixels.forEach((value, pixelIndex) => {
    if (Number.isNaN(value)) return
    for (const rowOffset of PIXEL_QUARTER_OFFSETS) {
      const lat = northLat - (Math.floor(pixelIndex / width) + rowOffset) * pixelSizeDeg
      if (Math.abs(lat) >= 90) continue
      for (const columnOffset of PIXEL_QUARTER_OFFSETS) {
        const lon = westLon + ((pixelIndex % width) + columnOffset) * pixelSizeDeg
        const cellIndex = getCellIndex({ lat, lon: lon < -180 ? lon + 360 : lon })
        sums[cellIndex] += value
        counts[cellIndex] += 1
      }
    }
  })
  return sums.map((sum, cellIndex) => sum / counts[cellIndex])
}

/**
 * Per-cell means of a global HDF5 dataset with 5′ pixels from 90° N, 180° W. With several bands,
 * the result is indexed by `cellIndex * bandCount + bandIndex`.
 */
export async function readHdf5CellMeans(filePath, datasetName, decodePixel) {
  const hdf5 = await import('h5wasm/node')
  await hdf5.ready
  const file = new hdf5.File(filePath, 'r')
  const { value: pixels, shape } = file.get(datasetName)
  file.close()

  const [, width, bandCount = 1] = shape
  const means = new Float64Array(CELL_COUNT * bandCount)
  for (let index = 0; index < pixels.length; index++) {
    const pixelIndex = Math.floor(index / bandCount)
    const rowIndex = ROW_COUNT - 1 - Math.floor(pixelIndex / width / HDF5_PIXELS_PER_DEGREE)
    const columnIndex = Math.floor((pixelIndex % width) / HDF5_PIXELS_PER_DEGREE)
    means[(rowIndex * COLUMN_COUNT + columnIndex) * bandCount + (index % bandCount)] +=
      decodePixel(pixels[index]) / HDF5_PIXELS_PER_DEGREE ** 2
  }
  return means
}
