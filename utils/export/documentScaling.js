// A document is laid out at the size at which it is shown or captured. Capturing a full-size view
// and resizing it would need a bitmap of over 80 MB on a dense screen.

const UNITLESS_PROPERTIES = ['flex', 'flexGrow', 'flexShrink', 'opacity']

export function isLength(name, value) {
  return typeof value === 'number' && !UNITLESS_PROPERTIES.includes(name)
}

export function scaleStyle(style, scale) {
  return Object.fromEntries(
    Object.entries(style).map(([name, value]) => [
      name,
      isLength(name, value) ? value * scale : value,
    ]),
  )
}

export function scaleDrawing({ width, height, definitions, shapes }, scale) {
  return {
    width: width * scale,
    height: height * scale,
    definitions,
    shapes: [{ type: 'g', transform: `scale(${scale})`, children: shapes }],
  }
}
