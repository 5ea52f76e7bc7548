import { createHash } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { createRange, sumValues } from '../../utils/arrays'
import { DAYS_PER_MONTH, DAYS_PER_YEAR, MONTH_COUNT } from '../../utils/calendar'
import { COLUMN_COUNT, LAYER_CODECS, ROW_COUNT } from '../../utils/climate/gridFormat'

export const CLIMATE_ASSET_PATH = path.resolve(__dirname, '../../assets/climate/grid.json')
export const CELL_COUNT = ROW_COUNT * COLUMN_COUNT
const VALUES_PER_ROW = COLUMN_COUNT * MONTH_COUNT
const ID_LENGTH = 12

/** An unencoded layer: the value of a month is at `cellIndex * 12 + monthIndex`; NaN is missing. */
export function createLayer() {
  return new Float32Array(CELL_COUNT * MONTH_COUNT).fill(NaN)
}

export function getCellIndex({ lat, lon }) {
  return Math.floor(lat + 90) * COLUMN_COUNT + Math.floor(lon + 180)
}

export function getCellCenter(cellIndex) {
  return {
    lat: Math.floor(cellIndex / COLUMN_COUNT) - 89.5,
    lon: (cellIndex % COLUMN_COUNT) - 179.5,
  }
}

export function getAnnualMean(monthlyValues) {
  const monthlyTotals = monthlyValues.map((value, monthIndex) => value * DAYS_PER_MONTH[monthIndex])
  return sumValues(monthlyTotals) / DAYS_PER_YEAR
}

function validateLayer(layerName, values) {
  const { min, max } = LAYER_CODECS[layerName]
  const invalidIndex = values.findIndex((value) => !(value >= min && value <= max))
  if (invalidIndex === -1) return
  const { lat, lon } = getCellCenter(Math.floor(invalidIndex / MONTH_COUNT))
  const value = values[invalidIndex]
  const problem = Number.isNaN(value) ? 'is missing' : `is ${value}, outside ${min} to ${max}`
  throw new Error(
    `${layerName} at lat ${lat}, lon ${lon}, month ${(invalidIndex % MONTH_COUNT) + 1} ${problem}`,
  )
}

function encodeLayer(layerName, values) {
  const codes = Buffer.from(values.map(LAYER_CODECS[layerName].encodeValue))
  return createRange(ROW_COUNT).map((rowIndex) =>
    codes.toString('base64', rowIndex * VALUES_PER_ROW, (rowIndex + 1) * VALUES_PER_ROW),
  )
}

/** Validates and packs layers from `createLayer`. `tempC` may be null. */
export function encodeClimateAsset({ provenance, ghi, clearSkyGhi, tempC }) {
  validateLayer('ghi', ghi)
  validateLayer('clearSkyGhi', clearSkyGhi)
  if (tempC) validateLayer('tempC', tempC)
  const layers = {
    ghi: encodeLayer('ghi', ghi),
    clearSkyGhi: encodeLayer(
      'clearSkyGhi',
      clearSkyGhi.map((value, index) => Math.max(value, ghi[index])),
    ),
    tempC: tempC && encodeLayer('tempC', tempC),
  }
  const id = createHash('sha256').update(JSON.stringify(layers)).digest('hex').slice(0, ID_LENGTH)
  return { provenance: { id, ...provenance }, layers }
}

/** Writes through a temporary file, so that an interruption leaves the previous file intact. */
export function writeJsonAtomically(filePath, data) {
  const temporaryPath = `${filePath}.tmp`
  fs.mkdirSync(path.dirname(filePath), { recursive: true })
  fs.writeFileSync(temporaryPath, `${JSON.stringify(data, null, 1)}\n`)
  fs.renameSync(temporaryPath, filePath)
}
