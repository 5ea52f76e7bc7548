import { clamp, normalizeAzimuth } from '../angles'
import { createRange } from '../arrays'
import { MONTH_COUNT } from '../calendar'
import { COLUMN_COUNT, decodeCell, ROW_COUNT } from './gridFormat'

/** Bilinear weights of the four nearest cell centres. Columns wrap at ±180°; rows stop at ±89.5°. */
function getWeightedCells({ lat, lon }) {
  const row = clamp(lat + 89.5, 0, ROW_COUNT - 1)
  const column = normalizeAzimuth(lon + 179.5)
  const southIndex = Math.min(Math.floor(row), ROW_COUNT - 2)
  const westIndex = Math.floor(column)
  const eastIndex = (westIndex + 1) % COLUMN_COUNT
  const northWeight = row - southIndex
  const eastWeight = column - westIndex
  return [
    [southIndex, westIndex, (1 - northWeight) * (1 - eastWeight)],
    [southIndex, eastIndex, (1 - northWeight) * eastWeight],
    [southIndex + 1, westIndex, northWeight * (1 - eastWeight)],
    [southIndex + 1, eastIndex, northWeight * eastWeight],
  ]
}

function interpolateLayer(asset, layerName, weightedCells) {
  const monthlyValues = new Array(MONTH_COUNT).fill(0)
  for (const [rowIndex, columnIndex, weight] of weightedCells) {
    decodeCell(asset, layerName, rowIndex, columnIndex).forEach((value, monthIndex) => {
      monthlyValues[monthIndex] += weight * value
    })
  }
  return monthlyValues
}

/** 12 × { ghi, clearSkyGhi, tempC } at `location`. `tempC` is null when `asset` has no such layer. */
export function interpolateClimate(asset, location) {
  const weightedCells = getWeightedCells(location)
  const ghi = interpolateLayer(asset, 'ghi', weightedCells)
  const clearSkyGhi = interpolateLayer(asset, 'clearSkyGhi', weightedCells)
  const tempC = asset.layers.tempC && interpolateLayer(asset, 'tempC', weightedCells)
  return createRange(MONTH_COUNT).map((monthIndex) => ({
    ghi: ghi[monthIndex],
    clearSkyGhi: clearSkyGhi[monthIndex],
    tempC: tempC ? tempC[monthIndex] : null,
  }))
}
