import { renderSvgMarkup } from '../drawing/svgMarkup'
import { escapeHtml } from '../format/escapeHtml'
import { toKebabCase } from '../format/kebabCase'
import { isLength } from './documentScaling'

// Divs behave as React Native's views do. The print service has no access to the app's fonts.
// The body has the paper's width at 96 dpi: WebKit lays a page out narrower and shrinks it to fit.
// A page clips its overflow, so that no text can add a third one.
function createStyleSheet({ width, pageHeight }) {
  return `
    @page { margin: 0 }
    * { box-sizing: border-box; margin: 0; min-width: 0; flex-shrink: 0 }
    html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100% }
    body { width: ${width}px; font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif }
    div { display: flex; flex-direction: column; border: 0 solid }
    p { white-space: pre-line; overflow-wrap: break-word; font-variant-numeric: tabular-nums }
    section { height: ${pageHeight}px; overflow: hidden }
    section + section { page-break-before: always }
    section > div { height: 100% }
    .medium { font-weight: 500 }
    .semiBold, .display { font-weight: 600 }
    .photo { position: relative; overflow: hidden; justify-content: center }
    .photo img, .photo svg { position: absolute; top: 0; left: 0; width: 100%; height: 100% }`
}

function renderStyle(style) {
  const declarations = Object.entries(style).map(([name, value]) => {
    const unit = isLength(name, value) ? 'px' : ''
    return `${toKebabCase(name)}:${value}${unit}`
  })
  return `style="${escapeHtml(declarations.join(';'))}"`
}

function renderPhoto({ photo, overlay, missingText }, photoBase64ById) {
  const base64 = photoBase64ById.get(photo.id)
  if (!base64) return renderNode(missingText)
  return `<img alt="" src="data:image/jpeg;base64,${escapeHtml(base64)}">${renderSvgMarkup(overlay)}`
}

function renderNode(node, photoBase64ById) {
  const style = renderStyle(node.style)
  switch (node.type) {
    case 'text':
      return `<p class="${node.font}" ${style}>${escapeHtml(node.text)}</p>`
    case 'drawing':
      return `<div ${style}>${renderSvgMarkup(node.drawing)}</div>`
    case 'photo':
      return `<div class="photo" ${style}>${renderPhoto(node, photoBase64ById)}</div>`
    default:
      return `<div ${style}>${node.children.map((child) => renderNode(child, photoBase64ById)).join('')}</div>`
  }
}

/** `photoBase64ById` is a Map of JPEG data; a photo without an entry is shown as missing. */
export function renderDocumentHtml(reportDocument, { language, photoBase64ById }) {
  const pages = reportDocument.pages.map(
    (page) => `<section>${renderNode(page, photoBase64ById)}</section>`,
  )
  return (
    `<!DOCTYPE html><html lang="${escapeHtml(language)}"><head><meta charset="utf-8">` +
    `<title>${escapeHtml(reportDocument.title)}</title>` +
    `<style>${createStyleSheet(reportDocument)}</style></head><body>${pages.join('')}</body></html>`
  )
}
