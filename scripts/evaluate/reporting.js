import fs from 'node:fs'
import path from 'node:path'
import { sumValues } from '../../utils/arrays'

const LABEL_WIDTH = 62
const FIGURE_WIDTH = 16
const SIGNIFICANT_DIGIT_COUNT = 3

/** Returns the first command-line argument as an absolute path, or exits with the usage line. */
export function getReferenceDirectory() {
  const directory = process.argv[2]
  if (!directory || !fs.statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    console.error(`Usage: npm run ${process.env.npm_lifecycle_event} -- <reference directory>`)
    process.exit(2)
  }
  return path.resolve(directory)
}

export function readJsonFile(...pathSegments) {
  return JSON.parse(fs.readFileSync(path.join(...pathSegments), 'utf8'))
}

export function getMean(values) {
  return sumValues(values) / values.length
}

/** Interpolates linearly between ranks; `percentile` is 0 to 100, so 100 is the maximum. */
export function getPercentile(values, percentile) {
  const sortedValues = Float64Array.from(values).sort()
  const rank = ((sortedValues.length - 1) * percentile) / 100
  const lowerValue = sortedValues[Math.floor(rank)]
  return lowerValue + (sortedValues[Math.ceil(rank)] - lowerValue) * (rank % 1)
}

export function printHeading(title) {
  console.log(`\n${title}`)
}

function formatFigure(value, unit) {
  const rounded =
    Math.abs(value) >= 100 ? value.toFixed(0) : value.toPrecision(SIGNIFICANT_DIGIT_COUNT)
  return `${Number(rounded)}${/^[a-z]/i.test(unit) ? ' ' : ''}${unit}`
}

/**
 * Prints a figure beside its optional bounds. A value outside `min` and `max`, or NaN, is marked
 * and sets a failing exit code.
 */
export function printRow(label, value, { unit = '', min, max } = {}) {
  const targets = [
    min !== undefined && `>= ${formatFigure(min, unit)}`,
    max !== undefined && `<= ${formatFigure(max, unit)}`,
  ].filter(Boolean)
  const isMet = value >= (min ?? -Infinity) && value <= (max ?? Infinity)
  const columns = [
    label.padEnd(LABEL_WIDTH),
    formatFigure(value, unit).padStart(FIGURE_WIDTH),
    targets.length > 0 && `target ${targets.join(', ')}`,
    !isMet && 'MISSED',
  ]
  console.log(`  ${columns.filter(Boolean).join('  ')}`)
  if (!isMet) process.exitCode = 1
}
