export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0)
}

/** The integers from 0 to `count` - 1. */
export function createRange(count) {
  return Array.from({ length: count }, (_value, index) => index)
}
