// A document is a tree of plain nodes, which documentHtml.js prints and DocumentNode draws, so the
// PDF, the image and the preview cannot differ. Styles are the subset of flexbox that CSS and React
// Native share, in CSS pixels.
//
//   { type: 'box', style, children }        { type: 'text', style, text, font }
//   { type: 'drawing', style, drawing }     { type: 'photo', style, photo, overlay, missingText }

import { printColors } from '../../components/theme'

const LINE_HEIGHT_RATIO = 1.35
const TEXT_VARIANTS = {
  hero: { fontSize: 40, font: 'display', lineHeight: 48 },
  title: { fontSize: 26, font: 'display' },
  figure: { fontSize: 19, font: 'display' },
  heading: { fontSize: 13, font: 'semiBold' },
  body: { fontSize: 11.5, font: 'regular' },
  strong: { fontSize: 11.5, font: 'semiBold' },
  caption: { fontSize: 10, font: 'regular', color: printColors.secondary },
}

export const HAIRLINE_ABOVE = { borderTopWidth: 1, borderColor: printColors.hairline }

/** Falsy `children` are left out, so that optional parts can be written as `condition && node`. */
export function createColumn(style, children) {
  return { type: 'box', style, children: children.filter(Boolean) }
}

export function createRow(style, children) {
  return createColumn({ flexDirection: 'row', ...style }, children)
}

export function createText(variant, text, overrides) {
  const { font, ...style } = { color: printColors.primary, ...TEXT_VARIANTS[variant], ...overrides }
  const lineHeight = Math.round(LINE_HEIGHT_RATIO * style.fontSize)
  return { type: 'text', text, font, style: { lineHeight, ...style } }
}

export function createDrawingNode(drawing) {
  return { type: 'drawing', drawing, style: { width: drawing.width, height: drawing.height } }
}

export function createSection(title, children) {
  return createColumn({ gap: 6 }, [createText('heading', title), ...children])
}

/** Keeps the line breaks of a user's text, unless it has more than `maxLineCount` lines. */
export function limitLineBreaks(text, maxLineCount) {
  const lines = text
    .split(/[\n\r\v\f\u0085\u2028\u2029]+/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
  return lines.join(lines.length > maxLineCount ? ' · ' : '\n')
}

export function listPhotoNodes(nodes) {
  return nodes.flatMap((node) =>
    node.type === 'photo' ? [node] : listPhotoNodes(node.children ?? []),
  )
}
