// Edits an obstruction along a stroke between two sky directions, from a finger or the reticle.

import { getAzimuthDifference } from '../angles'
import { AZIMUTH_COUNT, getAzimuthIndex, toMeasuredElevation, ZENITH_DEG } from './obstruction'

/** The array that each tool edits, the value of an untouched entry, and the value that it writes. */
const TOOLS = {
  skyline: { field: 'horizon', getValue: toMeasuredElevation },
  overhang: {
    field: 'ceiling',
    emptyValue: ZENITH_DEG,
    getValue: (elevationDeg) => toMeasuredElevation(Math.max(0, elevationDeg)),
  },
  eraseOverhang: { field: 'ceiling', emptyValue: ZENITH_DEG, getValue: () => ZENITH_DEG },
  trees: { field: 'deciduous', emptyValue: false, getValue: () => true },
  eraseTrees: { field: 'deciduous', emptyValue: false, getValue: () => false },
}

/** Returns a new obstruction with every azimuth from `from` to `to`, the short way, rewritten. */
export function applyStroke(obstruction, tool, from, to) {
  const { field, emptyValue, getValue } = TOOLS[tool]
  const values = obstruction[field]?.slice() ?? new Array(AZIMUTH_COUNT).fill(emptyValue)
  const firstIndex = getAzimuthIndex(from.azimuthDeg)
  const turnDeg = getAzimuthDifference(getAzimuthIndex(to.azimuthDeg), firstIndex)
  const stepCount = Math.abs(turnDeg)

  for (let step = 0; step <= stepCount; step += 1) {
    const fraction = stepCount === 0 ? 1 : step / stepCount
    const elevationDeg = from.elevationDeg + fraction * (to.elevationDeg - from.elevationDeg)
    values[getAzimuthIndex(firstIndex + step * Math.sign(turnDeg))] = getValue(elevationDeg)
  }

  const isEmpty = values.every((value) => value === emptyValue)
  return { ...obstruction, [field]: isEmpty ? null : values }
}

/** A skyline stroke that can only lower `scannedHorizon`, and leaves unknown sky unknown. */
export function applyLoweringStroke(obstruction, scannedHorizon, from, to) {
  const { horizon } = applyStroke(obstruction, 'skyline', from, to)
  return {
    ...obstruction,
    horizon: horizon.map((elevationDeg, index) => Math.min(elevationDeg, scannedHorizon[index])),
  }
}
