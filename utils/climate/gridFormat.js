import { toByteArray } from 'base64-js'

// A layer is an array of base64 rows from south to north. A row holds its cells from 180° W
// eastwards, and a cell holds one byte per month. Twelve bytes are exactly 16 base64 characters,
// so a lookup decodes a single cell.
export const ROW_COUNT = 180
export const COLUMN_COUNT = 360
const CHARACTERS_PER_CELL = 16
const MAX_CODE = 255

// Irradiation codes are linear up to the breakpoint and logarithmic above it, which keeps the
// relative error under 0.9% from 0.5 kWh/m²/day. The maximum is the extraterrestrial value at a
// pole in midsummer.
const BREAKPOINT_IRRADIATION = 0.5
const BREAKPOINT_CODE = 64
const MAX_IRRADIATION = 13.5
const LINEAR_STEP = BREAKPOINT_IRRADIATION / BREAKPOINT_CODE
const LOG_STEP = Math.log(MAX_IRRADIATION / BREAKPOINT_IRRADIATION) / (MAX_CODE - BREAKPOINT_CODE)

const MIN_TEMPERATURE_C = -80
const TEMPERATURE_STEP_C = 0.5

const irradiationCodec = {
  min: 0,
  max: MAX_IRRADIATION,
  encodeValue: (value) =>
    value <= BREAKPOINT_IRRADIATION
      ? Math.round(value / LINEAR_STEP)
      : BREAKPOINT_CODE + Math.round(Math.log(value / BREAKPOINT_IRRADIATION) / LOG_STEP),
  decodeValue: (code) =>
    code <= BREAKPOINT_CODE
      ? code * LINEAR_STEP
      : BREAKPOINT_IRRADIATION * Math.exp((code - BREAKPOINT_CODE) * LOG_STEP),
}

const temperatureCodec = {
  min: MIN_TEMPERATURE_C,
  max: MIN_TEMPERATURE_C + MAX_CODE * TEMPERATURE_STEP_C,
  encodeValue: (value) => Math.round((value - MIN_TEMPERATURE_C) / TEMPERATURE_STEP_C),
  decodeValue: (code) => MIN_TEMPERATURE_C + code * TEMPERATURE_STEP_C,
}

export const LAYER_CODECS = {
  ghi: irradiationCodec,
  clearSkyGhi: irradiationCodec,
  tempC: temperatureCodec,
}

/** The 12 monthly values of one cell in one layer of `asset`. */
export function decodeCell(asset, layerName, rowIndex, columnIndex) {
  const start = columnIndex * CHARACTERS_PER_CELL
  const codes = toByteArray(
    asset.layers[layerName][rowIndex].slice(start, start + CHARACTERS_PER_CELL),
  )
  return Array.from(codes, LAYER_CODECS[layerName].decodeValue)
}
