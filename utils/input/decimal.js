import { normalizeTypography } from './typography'

// Only affixes that leave the value unchanged are accepted. "32 ct", "5k" and "9800 W" scale it,
// so they are rejected and not read as 32, 5 and 9800.
const CURRENCY =
  '(?:[a-z]{0,2}\\$|[€£¥₹₩₺₪₱฿₴₽₦]|zł|kč|lei|ft|kr\\.?|s?fr\\.?|rs\\.?|r|euros?|' +
  'eur|usd|gbp|chf|pln|ron|huf|czk|sek|nok|dkk|cad|aud|nzd|brl|mxn|ars|clp|cop|zar|inr|jpy|cny)'
const UNIT = '(?:kwh|kw[pc]?|%|°|deg|m)'
const RATE = '(?: ?(?:/|per) ?(?:kwh|year|yr|a))'
const SUFFIX = `(?:${CURRENCY}|${UNIT})`
const NUMBER_PATTERN = new RegExp(
  `^([+-]?) ?(${CURRENCY})? ?([+-]?)([\\d.,](?:[\\d.,' ]*[\\d.,])?) ?(${SUFFIX})?${RATE}?$`,
)
// "12.000,-" and "12'000.-": a dash in place of zero cents.
const ZERO_CENTS_PATTERN = /(\d[.,])--?(?!\d)/
// Groups of three, or the Indian groups of two before the last three, with one separator.
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$|^[1-9]\d?(?:,\d{2})+,\d{3}$/

/** The index of the decimal separator in `digits`, or -1 for a whole number. */
function findDecimalIndex(digits, decimalSeparator) {
  const index = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','))
  if (index === -1 || digits.indexOf(digits[index]) !== index) return -1
  const isGroupSeparator = digits[index] !== decimalSeparator && GROUPED_PATTERN.test(digits)
  return isGroupSeparator ? -1 : index
}

function parseDigits(digits, decimalSeparator) {
  const decimalIndex = findDecimalIndex(digits, decimalSeparator)
  const whole = decimalIndex === -1 ? digits : digits.slice(0, decimalIndex)
  const fraction = decimalIndex === -1 ? '' : digits.slice(decimalIndex + 1)
  const isWholeValid = /^\d*$/.test(whole) || GROUPED_PATTERN.test(whole)
  if (!isWholeValid || !/^\d*$/.test(fraction) || whole + fraction === '') return null
  return Number(`0${whole.replace(/\D/g, '')}.${fraction}0`)
}

/**
 * Reads a typed or pasted number, or returns null. Either "." or "," can be the decimal separator.
 * `decimalSeparator`, the region's, decides only the form that is valid both ways: "1.234".
 */
export function parseDecimal(text, decimalSeparator = '.') {
  const plainText = normalizeTypography(text)
    .toLowerCase()
    .replace(ZERO_CENTS_PATTERN, (_match, whole) => `${whole}00`)
  const match = NUMBER_PATTERN.exec(plainText)
  if (!match) return null
  const [, outerSign, prefix, innerSign, digits, suffix] = match
  // A prefix with a suffix is a scaled amount such as "€5m".
  if ((outerSign && innerSign) || (prefix && suffix)) return null

  const magnitude = parseDigits(digits, decimalSeparator)
  if (!Number.isFinite(magnitude)) return null
  return outerSign + innerSign === '-' ? 0 - magnitude : magnitude
}
