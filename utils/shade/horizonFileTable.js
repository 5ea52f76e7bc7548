// Finds the azimuth and elevation columns of a delimited horizon file, and reads its points.

import { HorizonFileError } from './horizonFileError'
import { parseAngleCell, splitHorizonRows } from './horizonFileRows'

// In order of preference: SunEye has two azimuth columns and several elevation columns.
const COMPASS_HEADER_PATTERN = /compass/i
const AZIMUTH_HEADER_PATTERNS = [
  COMPASS_HEADER_PATTERN,
  /a[zc][iy]mut|^az\b|^a(_hor)?$|heading|bearing|direction/i,
]
const ELEVATION_HEADER_PATTERNS = [
  /^h_hor$|average.elevation/i,
  /[eé]l[eé]v|^el\b|^alt|height|^h$|h(ö|oe)he|hauteur|hoogte/i,
]
// A mistyped number, or what a spreadsheet or a script writes for a missing one.
const BROKEN_VALUE_PATTERN =
  /^(?:(?:approx|about|ca)\.? ?)?[(<>~≈ +-]*\d[\d.,]*[a-z]?[\d.,]*[)*?-]?$|^(?:n\/?a|nan|null|none|-?inf|#.*)$/i
const SUNEYE_COLUMNS = { azimuthIndex: 0, elevationIndex: 2, azimuthOrigin: 'north' }

function listNumberIndexes(row) {
  return row.values.flatMap((value, index) => (value === null ? [] : [index]))
}

/** The first numeric row of the most common layout. */
function findTypicalRow(numericRows) {
  const layouts = numericRows.map((row) => listNumberIndexes(row).join())
  const counts = new Map()
  layouts.forEach((layout) => counts.set(layout, (counts.get(layout) ?? 0) + 1))
  const maxCount = Math.max(...counts.values())
  return numericRows[layouts.findIndex((layout) => counts.get(layout) === maxCount)]
}

function findHeaderIndex(cells, patterns, excludedIndex) {
  return patterns
    .map((pattern) =>
      cells.findIndex((cell, index) => index !== excludedIndex && pattern.test(cell)),
    )
    .find((index) => index !== -1)
}

/** The columns that a header row names, when the data has numbers in them. */
function readHeader({ cells, lineNumber }, typicalRow) {
  const azimuthIndex = findHeaderIndex(cells, AZIMUTH_HEADER_PATTERNS)
  const elevationIndex = findHeaderIndex(cells, ELEVATION_HEADER_PATTERNS, azimuthIndex)
  const numberIndexes = listNumberIndexes(typicalRow)
  const isValid =
    [azimuthIndex, elevationIndex].every((index) => numberIndexes.includes(index)) &&
    numberIndexes.every((index) => index < cells.length)
  if (!isValid) return null
  const columns = { azimuthIndex, elevationIndex, headerLineNumber: lineNumber }
  if (/^h_hor$/i.test(cells[elevationIndex])) return { ...columns, azimuthOrigin: 'south' }
  if (COMPASS_HEADER_PATTERN.test(cells[azimuthIndex]))
    return { ...columns, azimuthOrigin: 'north' }
  return columns
}

function createColumnCountError({ lineNumber, text }) {
  const description = `expected one azimuth and one elevation, found "${text}"`
  return new HorizonFileError('unexpectedColumns', description, { lineNumber, value: text })
}

function findNamedColumns(rows, typicalRow) {
  return rows
    .filter((row) => !row.isNumeric && row.lineNumber < typicalRow.lineNumber)
    .map((row) => readHeader(row, typicalRow))
    .filter(Boolean)
    .pop()
}

function findUnnamedColumns(typicalRow) {
  const numberIndexes = listNumberIndexes(typicalRow)
  if (numberIndexes.length > 2) throw createColumnCountError(typicalRow)
  return numberIndexes.length === 2
    ? { azimuthIndex: numberIndexes[0], elevationIndex: numberIndexes[1] }
    : { azimuthIndex: null, elevationIndex: numberIndexes[0] }
}

function readCell({ cells, lineNumber, text }, index) {
  const value = parseAngleCell(cells[index] ?? '')
  if (value !== null) return value
  throw cells[index]
    ? new HorizonFileError('invalidNumber', `"${cells[index]}" is not a number`, {
        lineNumber,
        value: cells[index],
      })
    : new HorizonFileError('missingValue', `column ${index + 1} is empty in "${text}"`, {
        lineNumber,
        value: text,
      })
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
  const maxNumberCount = listNumberIndexes(typicalRow).length
  return bodyRows
    .filter((row, index) =>
      isDataRow(row, columnIndexes, index >= firstIndex && index <= lastIndex),
    )
    .map((row) => {
      if (listNumberIndexes(row).length > maxNumberCount) throw createColumnCountError(row)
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
