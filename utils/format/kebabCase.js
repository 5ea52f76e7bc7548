/** Converts a camelCase style or attribute name to its CSS and SVG spelling. */
export function toKebabCase(name) {
  return name.replace(/[A-Z]/g, '-$&').toLowerCase()
}
