// Reads the horizon files of PVGIS, Forecast.Solar, PV*SOL, PVsyst, SunEye, Stellarium, N.I.N.A.
// and Home Assistant. Their azimuths run clockwise from north or from south, and are converted
// here, once, to compass azimuths.

import { normalizeAzimuth } from '../angles'
import { HorizonFileError } from './horizonFileError'
import { parseAngleCell } from './horizonFileRows'
import { readHorizonTable } from './horizonFileTable'
import {
  AZIMUTH_COUNT,
  createUnknownHorizon,
  getAzimuthIndex,
  isMeasured,
  toMeasuredElevation,
  ZENITH_DEG,
} from './obstruction'

const MAX_FILE_BYTES = 1024 * 1024
const MAX_CLOSING_GAP_DEG = 90
const ORIGIN_AZIMUTH_DEG = { north: 0, south: 180 }
const STATED_ORIGIN_PATTERNS = {
  north: /\b0 ?°? ?(?:=|is)\s*n(?:orth|ord)?\b|\bn(?:orth|ord)?\s*=\s*0\b/i,
  south: /\b0 ?°? ?(?:=|is)\s*s(?:outh|[uü]d)?\b|\bs(?:outh|[uü]d)?\s*=\s*0\b/i,
}

export function assertHorizonFileSize(sizeBytes) {
  if (sizeBytes > MAX_FILE_BYTES) {
    const description = `The file is too large: ${sizeBytes} bytes exceed the limit of 1 MB`
    throw new HorizonFileError('tooLarge', description)
  }
}

function readPvgisJson(text) {
  try {
    const points = JSON.parse(text).outputs.horizon_profile.map((point) => ({
      azimuthDeg: parseAngleCell(String(point.A)),
      elevationDeg: parseAngleCell(String(point.H_hor)),
    }))
    if (points.every((point) => point.azimuthDeg !== null && point.elevationDeg !== null)) {
      points.forEach(assertAngleRanges)
      return { points, azimuthOrigin: 'south' }
    }
  } catch {
    // A syntax error, a missing field and an angle out of range have the same remedy.
  }
  const description = 'Expected valid JSON with angles in outputs.horizon_profile[].A and .H_hor'
  throw new HorizonFileError('invalidJson', description)
}

function assertAngleRanges({ azimuthDeg, elevationDeg, lineNumber }) {
  if (Math.abs(azimuthDeg) > 360) {
    throw new HorizonFileError('azimuthOutOfRange', `azimuth ${azimuthDeg} is outside ±360`, {
      lineNumber,
      value: String(azimuthDeg),
    })
  }
  if (Math.abs(elevationDeg) > ZENITH_DEG) {
    throw new HorizonFileError('elevationOutOfRange', `elevation ${elevationDeg} is outside ±90`, {
      lineNumber,
      value: String(elevationDeg),
    })
  }
}

/** A negative azimuth implies south and one above 180 north, unless the file's text disagrees. */
function inferAzimuthOrigin(points, text) {
  const hasNegative = points.some((point) => point.azimuthDeg < 0)
  const hasAbove180 = points.some((point) => point.azimuthDeg > 180)
  const [origin, otherOrigin] = hasNegative ? ['south', 'north'] : ['north', 'south']
  if (hasNegative !== hasAbove180 && !STATED_ORIGIN_PATTERNS[otherOrigin].test(text)) return origin
  const description = "The azimuth origin is ambiguous: pass azimuthOrigin 'north' or 'south'"
  throw new HorizonFileError('ambiguousOrigin', description)
}

/** Two points at one azimuth are a wall's edge, so they keep the order in which it was traced. */
function sortPoints(points) {
  const stepSum = points.reduce(
    (sum, point, index) =>
      sum + Math.sign(point.azimuthDeg - (points[index - 1] ?? point).azimuthDeg),
    0,
  )
  return points
    .map(({ azimuthDeg, elevationDeg }, index) => ({
      azimuthDeg,
      elevationDeg,
      order: stepSum < 0 ? -index : index,
    }))
    .sort((first, second) => first.azimuthDeg - second.azimuthDeg || first.order - second.order)
}

/** Joins the points with straight lines. A file that covers only part of the sky is not closed. */
function interpolateHorizon(filePoints, originAzimuthDeg) {
  let points = sortPoints(filePoints)
  if (points[points.length - 1].azimuthDeg - points[0].azimuthDeg > 360) {
    points = sortPoints(
      filePoints.map((point) => ({ ...point, azimuthDeg: normalizeAzimuth(point.azimuthDeg) })),
    )
  }
  const closingPoint = { ...points[0], azimuthDeg: points[0].azimuthDeg + 360 }
  const segments = points.map((start, index) => {
    const end = points[index + 1] ?? closingPoint
    return { start, end, widthDeg: end.azimuthDeg - start.azimuthDeg }
  })
  const closingSegment = segments.pop()
  const maxWidthDeg = segments.reduce(
    (max, { widthDeg }) => Math.max(max, widthDeg),
    MAX_CLOSING_GAP_DEG,
  )
  if (closingSegment.widthDeg <= maxWidthDeg + 1) segments.push(closingSegment)

  const horizon = createUnknownHorizon()
  for (const { start, end, widthDeg } of segments) {
    for (let azimuthDeg = Math.ceil(start.azimuthDeg); azimuthDeg <= end.azimuthDeg; azimuthDeg++) {
      const share = widthDeg === 0 ? 0 : (azimuthDeg - start.azimuthDeg) / widthDeg
      const elevationDeg = start.elevationDeg + share * (end.elevationDeg - start.elevationDeg)
      const index = getAzimuthIndex(azimuthDeg + originAzimuthDeg)
      horizon[index] = Math.max(horizon[index], toMeasuredElevation(elevationDeg))
    }
  }
  for (const { azimuthDeg, elevationDeg } of points) {
    const index = getAzimuthIndex(azimuthDeg + originAzimuthDeg)
    if (!isMeasured(horizon[index])) horizon[index] = toMeasuredElevation(elevationDeg)
  }
  return horizon
}

/**
 * Returns { horizon, pointCount }, or throws a HorizonFileError. `azimuthOrigin`, 'north' or
 * 'south', applies to files of azimuth and elevation pairs whose format does not define it.
 */
export function parseHorizonFile(text, { azimuthOrigin } = {}) {
  assertHorizonFileSize(text.length)
  if (text.includes('\0')) {
    throw new HorizonFileError('notText', 'The file is binary or UTF-16; expected UTF-8 text')
  }
  const trimmedText = text.trim()
  const table = trimmedText.startsWith('{') ? readPvgisJson(trimmedText) : readHorizonTable(text)
  const pointCount = table.points.length
  const isList = table.points.every((point) => point.azimuthDeg === null)
  if (isList && pointCount < 2) {
    const description = 'The file holds no horizon data: expected rows of azimuth and elevation'
    throw new HorizonFileError('noData', description)
  }
  table.points.forEach(assertAngleRanges)

  const points = table.points.map((point, index) =>
    isList ? { ...point, azimuthDeg: (index * AZIMUTH_COUNT) / pointCount } : point,
  )
  const origin = isList
    ? 'north'
    : (table.azimuthOrigin ?? azimuthOrigin ?? inferAzimuthOrigin(points, text))
  return { horizon: interpolateHorizon(points, ORIGIN_AZIMUTH_DEG[origin]), pointCount }
}
