// Splits the text of a horizon file into rows of cells. Files state neither their delimiter nor
// their decimal separator, so the delimiter is the one that yields the most numeric rows.

import Papa from 'papaparse'

import { normalizeTypography } from '../input/typography'
import { HorizonFileError } from './horizonFileError'
import { ZENITH_DEG } from './obstruction'

// A tie goes to the earlier delimiter, so "9,5" is one number until isCommaDelimited decides.
const DELIMITERS = [';', '\t', ' ', ',', '|']
const SAMPLE_LINE_COUNT = 200
const MIN_PLAUSIBLE_ELEVATION_DEG = -15
const NUMBER_PATTERN = /^[+-]?(?:\d+\.?|\d*[.,]\d+)(?:e[+-]?\d+)?$/i
const UNSPLIT_CELL_PATTERN = /^[\s.,;|"+-]*\d[\d\s.,;|"+-]*$/
// A "#" starts a comment, except in a spreadsheet's error values such as #N/A and #DIV/0!.
const COMMENT_PATTERN = /(?:^|\s)#(?!N\/A|NV\b|[A-Z/0]+[!?]).*$/
const DEGREE_UNIT_PATTERN = /(\d) ?(?:[°\ufffd]|deg\b)/g

/** Angles have no thousands separator, so both "." and "," are decimal separators. */
export function parseAngleCell(cell) {
  return NUMBER_PATTERN.test(cell) ? Number(cell.replace(',', '.')) : null
}

function listLines(text) {
  return text
    .split(/\r\n|\r|\n/)
    .map((line, index) => ({
      lineNumber: index + 1,
      text: line
        .replace(COMMENT_PATTERN, '')
        .trim()
        .split(/\t+/)
        .map(normalizeTypography)
        .join('\t')
        .replace(DEGREE_UNIT_PATTERN, '$1'),
    }))
    .filter((line) => /[^\s,;|"]/.test(line.text))
}

/** Each line is split by itself, so that a stray quote in a title cannot swallow the data. */
function splitLine({ lineNumber, text }, delimiter) {
  const delimitedText = delimiter === ' ' ? text.replace(/\s+/g, ' ') : text
  const rawCells = text.includes('"')
    ? Papa.parse(delimitedText, { delimiter }).data[0]
    : delimitedText.split(delimiter)
  // A spreadsheet marks text with a leading apostrophe and may keep quotes after a space.
  const cells = /[\s'"]/.test(text)
    ? rawCells.map((cell) => cell.replace(/^[\s'"]+|[\s'"]+$/g, ''))
    : rawCells
  const values = cells.map(parseAngleCell)
  return { lineNumber, text, cells, values, isNumeric: isNumericRow(cells, values) }
}

function isNumericRow(cells, values) {
  if (!values.includes(null)) return true
  const textCells = cells.filter((cell, index) => cell !== '' && values[index] === null)
  const numberCount = values.filter((value) => value !== null).length
  if (textCells.some((cell) => UNSPLIT_CELL_PATTERN.test(cell))) return false
  if (textCells.length === 0) return numberCount > 0
  // Labels can follow the numbers, and one can precede them. A sentence with numbers is a note.
  return numberCount >= 2 && (textCells.length === 1 || (values[0] !== null && values[1] !== null))
}

function findDelimiter(lines) {
  const sampleLines = lines.slice(0, SAMPLE_LINE_COUNT)
  const rowCounts = DELIMITERS.map(
    (delimiter) => sampleLines.filter((line) => splitLine(line, delimiter).isNumeric).length,
  )
  return DELIMITERS[rowCounts.indexOf(Math.max(...rowCounts))]
}

/** Whether lines such as "45,5" are an azimuth and an elevation, or one elevation of 45.5°. */
function isCommaDelimited(lines) {
  const numberLines = lines.filter(({ text }) => NUMBER_PATTERN.test(text))
  const commaLines = numberLines.filter(({ text }) => text.includes(','))
  if (commaLines.length === 0) return false

  const leadingValues = commaLines.map(({ text }) => parseInt(text, 10))
  const azimuthCount = leadingValues.filter(
    (value) => value > ZENITH_DEG || value < MIN_PLAUSIBLE_ELEVATION_DEG,
  ).length
  const hasRepeats = new Set(leadingValues).size < leadingValues.length
  const isAscending = leadingValues.every((value, index) => !(value < leadingValues[index - 1]))
  if (commaLines.length < numberLines.length) return azimuthCount > 1
  if (azimuthCount > 0 || (isAscending && !hasRepeats)) return true
  if (hasRepeats) return isAscending && leadingValues[0] < leadingValues[leadingValues.length - 1]

  const [{ lineNumber, text }] = commaLines
  throw new HorizonFileError(
    'ambiguousComma',
    `the comma in "${text}" is ambiguous: it can be a delimiter or a decimal separator`,
    { lineNumber, value: text },
  )
}

/**
 * The lines that are neither empty nor comments, as { lineNumber, text, cells, values, isNumeric }.
 * `values` holds each cell's number, or null.
 */
export function splitHorizonRows(text) {
  const lines = listLines(text)
  const splitLines = (delimiter) => lines.map((line) => splitLine(line, delimiter))
  const rows = splitLines(findDelimiter(lines))
  const isSingleColumn = rows.every((row) => !row.isNumeric || row.cells.length === 1)
  return isSingleColumn && isCommaDelimited(lines) ? splitLines(',') : rows
}
