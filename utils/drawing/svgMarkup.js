import { escapeHtml } from '../format/escapeHtml'
import { toKebabCase } from '../format/kebabCase'
import { scopeDefinitionIds } from './shapes'

/** A printed page inherits a system font, so a font key selects only its weight. */
const FONT_WEIGHTS = { regular: 400, medium: 500, semiBold: 600, display: 600 }
const CAMEL_CASE_ATTRIBUTES = /^(gradient|pattern)/

function renderAttribute([name, value]) {
  const svgName = CAMEL_CASE_ATTRIBUTES.test(name) ? name : toKebabCase(name)
  return value === undefined ? '' : ` ${svgName}="${escapeHtml(value)}"`
}

function renderShapes(shapes = [], scope) {
  return shapes
    .map(({ type, children, text, font, ...attributes }) => {
      const entries = Object.entries(scopeDefinitionIds(attributes, scope))
      entries.push(['fontWeight', FONT_WEIGHTS[font]])
      const content = text === undefined ? renderShapes(children, scope) : escapeHtml(text)
      return `<${type}${entries.map(renderAttribute).join('')}>${content}</${type}>`
    })
    .join('')
}

/** Inline SVG for a drawing. Drawings with definitions on one page need distinct `scope`s. */
export function renderSvgMarkup({ width, height, definitions, shapes }, scope = 'drawing') {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ` +
    `viewBox="0 0 ${width} ${height}"><defs>${renderShapes(definitions, scope)}</defs>` +
    `${renderShapes(shapes, scope)}</svg>`
  )
}
