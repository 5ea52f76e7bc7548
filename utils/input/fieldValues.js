// Each function turns a field's text into { value } or { errorCode }, by a rule of LIMITS.

import { parseDecimal } from './decimal'

export function parseTextField(text, { isRequired, maxLength }) {
  const value = text.trim()
  if (isRequired && value === '') return { errorCode: 'required' }
  // Counts code points, so that an emoji is one character.
  if (Array.from(value).length > maxLength) return { errorCode: 'tooLong' }
  return { value }
}

export function parseNumberField(text, { isRequired, min, max }, decimalSeparator) {
  if (text.trim() === '') return isRequired ? { errorCode: 'required' } : { value: null }
  const value = parseDecimal(text, decimalSeparator)
  if (value === null) return { errorCode: 'notNumber' }
  if (value < min) return { errorCode: 'tooSmall' }
  if (value > max) return { errorCode: 'tooLarge' }
  return { value }
}
