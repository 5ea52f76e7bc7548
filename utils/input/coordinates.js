import { normalizeTypography } from './typography'

const MAX_PAIR_LENGTH = 200
const DECIMAL = '([+-]?\\d+(?:\\.\\d+)?)'
// In order of precedence: a link's pin comes before the centre of its map view.
const LINK_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|query|ll|coordinate|destination)=(?:loc:)?${DECIMAL},[ +]?${DECIMAL}(?:$|[&#( ,])`,
  `/(?:search|place)/${DECIMAL},[ +]?${DECIMAL}(?:$|[/?])`,
  `/@${DECIMAL},${DECIMAL}`,
  `#map=[\\d.]+/${DECIMAL}/${DECIMAL}`,
  // "geo:0,0?q=address" is a search: its 0,0 is a placeholder.
  `^geo: ?(?!0,0\\?q=)${DECIMAL}, ?${DECIMAL}(?:,[+-]?[\\d.]+)?(?:$|[;?])`,
].map((source) => new RegExp(source))

const NUMBER = '(\\d+(?:[.,]\\d+)?)'
const LABEL = '(?:"?(lat|lon|lng)[a-z]*\\.?"? ?[:=]? ?)?'
const ANGLE_PATTERN = new RegExp(
  `^${LABEL}([nsew])? ?([+-])? ?${NUMBER}` +
    `(?:(?: ?[°:] ?| )${NUMBER}(?:(?: ?[':] ?| )${NUMBER}(?: ?")?| ?')?| ?°)? ?([nsew])?$`,
)
const AXIS_BY_NAME = { n: 'lat', s: 'lat', e: 'lon', w: 'lon', lat: 'lat', lon: 'lon', lng: 'lon' }

function createLocation(lat, lon) {
  // Adding 0 turns -0 into 0.
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat: lat + 0, lon: lon + 0 } : null
}

function parseLink(link) {
  const decodedLink = link.replace(/%2c/g, ',').replace(/%20/g, ' ')
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(decodedLink)).find(Boolean)
  return match ? createLocation(Number(match[1]), Number(match[2])) : null
}

/** One coordinate as { valueDeg, axis, partCount }; `axis` is undefined when nothing names it. */
function parseAngle(text) {
  const match = ANGLE_PATTERN.exec(text.trim())
  if (!match) return null
  const [, label, leadingLetter, sign, degrees, minutes, seconds, trailingLetter] = match
  const letter = leadingLetter ?? trailingLetter
  const isNegativeLetter = letter === 's' || letter === 'w'
  if (leadingLetter && trailingLetter) return null
  if (letter && sign && (sign === '-') !== isNegativeLetter) return null
  if (letter && label && AXIS_BY_NAME[letter] !== AXIS_BY_NAME[label]) return null

  const parts = [degrees, minutes, seconds].filter(Boolean)
  const values = parts.map((part) => Number(part.replace(',', '.')))
  if (parts.slice(0, -1).some((part) => /[.,]/.test(part))) return null
  if (values.slice(1).some((value) => value >= 60)) return null

  const magnitudeDeg = values.reduce((sum, value, index) => sum + value / 60 ** index, 0)
  return {
    valueDeg: sign === '-' || isNegativeLetter ? -magnitudeDeg : magnitudeDeg,
    axis: AXIS_BY_NAME[letter ?? label],
    partCount: parts.length,
  }
}

/**
 * How strongly the character at `index` separates the coordinates: 'explicit' for punctuation,
 * 'implicit' for a space or the edge of a number, 'comma' for a comma between digits.
 */
function getSeparatorKind(text, index) {
  const isAfterDigit = /\d/.test(text[index - 1])
  if (text[index] === ',' && isAfterDigit && /\d/.test(text[index + 1] ?? '')) return 'comma'
  if (',;/|'.includes(text[index])) return 'explicit'
  const isInsideNumber = /^[\d.,+-][\d.,]$/.test(text.slice(index - 1, index + 1))
  const isRange = isAfterDigit && text[index] === '-'
  return isInsideNumber || isRange ? null : 'implicit'
}

function parseSplit(text, index, separatorKind) {
  const firstText = text.slice(0, index)
  const secondText = text.slice(separatorKind === 'implicit' ? index : index + 1)
  const first = parseAngle(firstText)
  const second = parseAngle(secondText)
  if (!first || !second || (first.axis && first.axis === second.axis)) return null

  // "48,137" is one number, and "48,137,11" has two readings.
  if (separatorKind === 'comma') {
    const commaCount = [firstText, secondText].filter((part) => part.includes(',')).length
    if (commaCount !== (text.includes('.') ? 0 : 2)) return null
  }
  // Without punctuation, "48 8.2 N" is one coordinate and "48 137 11 575" is not a pair.
  if (separatorKind === 'implicit') {
    if (Boolean(first.axis) !== Boolean(second.axis)) return null
    const isUnmarked = (angle, part) => angle.partCount > 1 && !angle.axis && !/[°:]/.test(part)
    if (isUnmarked(first, firstText) || isUnmarked(second, secondText)) return null
  }
  const isLongitudeFirst = first.axis === 'lon' || second.axis === 'lat'
  return isLongitudeFirst ? [second.valueDeg, first.valueDeg] : [first.valueDeg, second.valueDeg]
}

/** Tries every split of the strongest kind that gives a pair; differing readings give null. */
function parsePair(text) {
  for (const separatorKind of ['explicit', 'implicit', 'comma']) {
    const pairs = []
    for (let index = 1; index < text.length; index++) {
      const pair =
        getSeparatorKind(text, index) === separatorKind && parseSplit(text, index, separatorKind)
      if (pair) pairs.push(pair)
    }
    if (pairs.length > 0) {
      return new Set(pairs.map(String)).size === 1 ? createLocation(...pairs[0]) : null
    }
  }
  return null
}

/**
 * Reads a typed or pasted position as { lat, lon }, or returns null when the text is invalid or
 * ambiguous. Latitude comes first unless hemisphere letters or labels say otherwise.
 */
export function parseCoordinates(text) {
  const plainText = normalizeTypography(text).toLowerCase()
  if (/^geo:|https?:\/\//.test(plainText)) return parseLink(plainText)
  if (plainText.length > MAX_PAIR_LENGTH) return null
  return parsePair(
    plainText
      .replace(/^[([{] ?(.*?) ?[)\]}]$/, '$1')
      .replace(/(north|south|east|west)/g, (word) => word[0])
      .replace(/[.,;]$/, ''),
  )
}
