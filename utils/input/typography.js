// Zero-width characters and direction marks, which web pages and messengers add to copied text.
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g
const MINUS_PATTERN = /[\u2010-\u2015\u2212\uff0d]/g
const SINGLE_QUOTE_PATTERN = /[`´ʹʼ‘’′]/g
const DOUBLE_QUOTE_PATTERN = /''|[ʺ“”„″]/g
const DEGREE_PATTERN = /[º˚]/g
// Arabic-Indic, Persian and full-width digits. The low four bits of each code point are its value.
const LOCAL_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g
const PLAIN_NUMBERS_PATTERN = /^[\d.,;+-]*$/

/** Replaces typographic signs, quotes, digits and spaces with their plain equivalents. */
export function normalizeTypography(text) {
  // Most lines of a horizon file need none of the replacements, which are slow on Hermes.
  if (PLAIN_NUMBERS_PATTERN.test(text)) return text
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(MINUS_PATTERN, '-')
    .replace(SINGLE_QUOTE_PATTERN, "'")
    .replace(DOUBLE_QUOTE_PATTERN, '"')
    .replace(DEGREE_PATTERN, '°')
    .replace(LOCAL_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u066b\uff0e]/g, '.')
    .replace(/\uff0c/g, ',')
    .replace(/\s+/g, ' ')
    .trim()
}
