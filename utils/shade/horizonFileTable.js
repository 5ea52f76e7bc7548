// Reads the points of a delimited horizon file.

import { findNamedColumns, findTypicalRow, listNumberIndexes } from './horizonFileColumns'
import { HorizonFileError } from './horizonFileError'
import { parseAngleCell, splitHorizonRows } from './horizonFileRows'

// A mistyped number, or what a spreadsheet or a script writes for a missing one.
const BROKEN_VALUE_PATTERN =
  /^(?:(?:approx|about|ca)\.? ?)?[(<>~≈ +-]*\d[\d.,]*(?:[a-z][\d.,]*)?[)*?-]?$|^(?:n\/?a|nan|null|none|-?inf|#.*)$/i
const SUNEYE_COLUMNS = { azimuthIndex: 0, elevationIndex: 2, azimuthOrigin: 'north' }

function createColumnCountError({ lineNumber, text }) {
  const description = `expected one azimuth and one elevation, found "${text}"`
  return new HorizonFileError('unexpectedColumns', description, { lineNumber, value: text })
}

function findUnnamedColumns(typicalRow) {
  const numberIndexes = listNumberIndexes(typicalRow)
  if (numberIndexes.length > 2) throw createColumnCountError(typicalRow)
  return numberIndexes.length === 2
    ? { azimuthIndex: numberIndexes[0], elevationIndex: numberIndexes[1] }
    : { azimuthIndex: null, elevationIndex: numberIndexes[0] }
}

function createMissingValueError({ lineNumber, text }) {
  const description = `a value is missing in "${text}"`
  return new HorizonFileError('missingValue', description, { lineNumber, value: text })
}

function readCell(row, index) {
  const { cells, values, lineNumber } = row
  if (!cells[index]) throw createMissingValueError(row)
  if (values[index] !== null) return values[index]
  const description = `"${cells[index]}" is not a number`
  throw new HorizonFileError('invalidNumber', description, { lineNumber, value: cells[index] })
}

/**
 * Tells data from titles and notes. A damaged data row must count as data, so that it is reported:
 * skipping it would flatten an obstacle or, in a list of elevations, rotate all that follow.
 */
function isDataRow(row, columnIndexes, isInsideData) {
  const cells = columnIndexes.map((index) => row.cells[index] ?? '')
  const isValueLike = (cell) => parseAngleCell(cell) !== null || BROKEN_VALUE_PATTERN.test(cell)
  if (isInsideData)
    return cells.length === 1 || cells.some(isValueLike) || /^[+-]?\d/.test(row.text)
  if (cells.length === 1) return row.isNumeric ? cells[0] !== '' : isValueLike(row.text)
  return cells.some(isValueLike) && cells.every((cell) => cell === '' || isValueLike(cell))
}

function readRows(rows, typicalRow, columns) {
  const { azimuthIndex, elevationIndex, headerLineNumber = 0 } = columns
  const columnIndexes = azimuthIndex === null ? [elevationIndex] : [azimuthIndex, elevationIndex]
  const bodyRows = rows.filter((row) => row.lineNumber > headerLineNumber)
  const isCompleteByIndex = bodyRows.map(
    (row) => row.isNumeric && columnIndexes.every((index) => Number.isFinite(row.values[index])),
  )
  const firstIndex = isCompleteByIndex.indexOf(true)
  const lastIndex = isCompleteByIndex.lastIndexOf(true)
  const numberIndexes = listNumberIndexes(typicalRow)
  return bodyRows
    .filter((row, index) =>
      isDataRow(row, columnIndexes, index >= firstIndex && index <= lastIndex),
    )
    .map((row) => {
      if (listNumberIndexes(row).length > numberIndexes.length) throw createColumnCountError(row)
      // Repeated tabs and spaces count as one, so an empty cell shifts those after it.
      if (row.isNumeric && row.cells.length <= numberIndexes.at(-1))
        throw createMissingValueError(row)
      return {
        lineNumber: row.lineNumber,
        azimuthDeg: azimuthIndex === null ? null : readCell(row, azimuthIndex),
        elevationDeg: readCell(row, elevationIndex),
      }
    })
}

/** A whole list of elevations on one line. */
function readListRow(row) {
  const firstIndex = row.cells.findIndex(Boolean)
  const lastIndex = row.cells.map(Boolean).lastIndexOf(true)
  return row.cells.slice(firstIndex, lastIndex + 1).map((_cell, offset) => ({
    lineNumber: row.lineNumber,
    azimuthDeg: null,
    elevationDeg: readCell(row, firstIndex + offset),
  }))
}

/**
 * Returns { points: [{ lineNumber, azimuthDeg, elevationDeg }], azimuthOrigin }. `azimuthDeg` is
 * null in a list of elevations, and `azimuthOrigin` is null unless the format defines it.
 */
export function readHorizonTable(text) {
  const allRows = splitHorizonRows(text)
  const sunEyeIndex = allRows.findIndex((row) => /^"?begin[\s,;]data/i.test(row.text))
  const rows = allRows.slice(sunEyeIndex + 1)
  const numericRows = rows.filter((row) => row.isNumeric)
  if (numericRows.length === 0) return { points: [], azimuthOrigin: null }

  const typicalRow = findTypicalRow(numericRows)
  const isWide = listNumberIndexes(typicalRow).length > 2
  const knownColumns =
    findNamedColumns(rows, typicalRow) ?? (sunEyeIndex !== -1 && isWide ? SUNEYE_COLUMNS : null)
  if (!knownColumns && isWide && numericRows.length === 1) {
    return { points: readListRow(typicalRow), azimuthOrigin: null }
  }
  const columns = knownColumns ?? findUnnamedColumns(typicalRow)
  return {
    points: readRows(rows, typicalRow, columns),
    azimuthOrigin: columns.azimuthOrigin ?? null,
  }
}
