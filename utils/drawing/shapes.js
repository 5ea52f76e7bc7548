// A drawing is plain data that the screens (DrawingView) and the PDF (renderSvgMarkup) both draw:
//
//   { width, height, shapes, definitions? }
//
// A shape is { type, ...attributes }: an SVG element name and its attributes in camelCase. A text
// shape has `text` and `font`, a key of the theme's fonts. A group or a definition has `children`.
// A definition (gradient, pattern or clip path) has an `id`, which shapes name as `url(#id)`.

const REFERENCE_ATTRIBUTES = ['fill', 'stroke', 'clipPath']

/** Prefixes ids and their references with `scope`, because ids are global in a document. */
export function scopeDefinitionIds(attributes, scope) {
  const scopedAttributes = { ...attributes }
  if (attributes.id) scopedAttributes.id = `${scope}-${attributes.id}`
  for (const name of REFERENCE_ATTRIBUTES) {
    if (attributes[name]) scopedAttributes[name] = attributes[name].replace('(#', `(#${scope}-`)
  }
  return scopedAttributes
}

/** SVG path data for a polyline through `points`, each { x, y }. */
export function createPathData(points) {
  const roundCoordinate = (coordinate) => Math.round(coordinate * 10) / 10
  return `M${points.map(({ x, y }) => `${roundCoordinate(x)} ${roundCoordinate(y)}`).join('L')}`
}

/** Gradient stops from `[offset, color, opacity?]` entries. */
export function createGradientStops(entries) {
  return entries.map(([offset, stopColor, stopOpacity = 1]) => ({
    type: 'stop',
    offset,
    stopColor,
    stopOpacity,
  }))
}
