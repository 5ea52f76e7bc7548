// Finds the columns of a delimited horizon file from the rows of horizonFileRows.js.

// In order of preference: SunEye has two azimuth columns and several elevation columns.
const COMPASS_HEADER_PATTERN = /compass/i
const AZIMUTH_HEADER_PATTERNS = [
  COMPASS_HEADER_PATTERN,
  /a[zc][iy]mut|^az\b|^a([ _]?hor)?$|heading|bearing|direction/i,
]
const ELEVATION_HEADER_PATTERNS = [
  /^h[ _]?hor$|average.elevation/i,
  /[eé]l[eé]v|^el\b|^alt|height|^h$|h(ö|oe)he|hauteur|hoogte/i,
]

export function listNumberIndexes(row) {
  return row.values
    .map((value, index) => (value === null ? -1 : index))
    .filter((index) => index >= 0)
}

/** The first numeric row of the most common layout. */
export function findTypicalRow(numericRows) {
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
  if (/^h[ _]?hor$/i.test(cells[elevationIndex])) return { ...columns, azimuthOrigin: 'south' }
  if (COMPASS_HEADER_PATTERN.test(cells[azimuthIndex]))
    return { ...columns, azimuthOrigin: 'north' }
  return columns
}

/** The columns that the last header above the data names; undefined without one. */
export function findNamedColumns(rows, typicalRow) {
  return rows
    .filter((row) => !row.isNumeric && row.lineNumber < typicalRow.lineNumber)
    .map((row) => readHeader(row, typicalRow))
    .filter(Boolean)
    .pop()
}
