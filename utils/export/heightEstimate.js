// The print service offers no text measurement, and its font is the phone's. These estimates assume
// a wide font, so that the chart and the photos can take the remaining height without overflowing.

import { sumValues } from '../arrays'

const WIDE_CHARACTER_PATTERN = /[MWmw@%\u0400-\uffff]/g
const CAPITAL_PATTERN = /[A-LN-VX-Z\d\u00c0-\u00de]/g
const WIDTH_EM = { ordinary: 0.57, capital: 0.76, wide: 1.05, space: 0.33 }
const BOLD_WIDTH_RATIO = 1.14
const MIN_FONT_SIZE = 8

function estimateWordWidthEm(word) {
  const wideCount = word.match(WIDE_CHARACTER_PATTERN)?.length ?? 0
  const capitalCount = word.match(CAPITAL_PATTERN)?.length ?? 0
  const ordinaryCount = word.length - wideCount - capitalCount
  return (
    wideCount * WIDTH_EM.wide + capitalCount * WIDTH_EM.capital + ordinaryCount * WIDTH_EM.ordinary
  )
}

function countLines(paragraph, widthEm) {
  let lineCount = 1
  let usedEm = 0
  for (const wordEm of paragraph.split(' ').map(estimateWordWidthEm)) {
    if (usedEm > 0 && usedEm + wordEm > widthEm) {
      lineCount += 1
      usedEm = 0
    }
    lineCount += Math.floor(wordEm / widthEm)
    usedEm += (wordEm % widthEm) + WIDTH_EM.space
  }
  return lineCount
}

/** In a row, children without a width share the rest by their `flex`; with neither, they hug. */
function estimateRowHeight(children, width) {
  const freeWidth = width - sumValues(children.map(({ style }) => style.width ?? 0))
  const flexSum = sumValues(children.map(({ style }) => style.flex ?? 0))
  const getWidth = ({ style }) =>
    style.width ?? (style.flex ? (freeWidth * style.flex) / flexSum : width)
  return Math.max(0, ...children.map((child) => estimateHeight(child, getWidth(child))))
}

/** A wrapping row is assumed to hold two children per line. */
function countRowLines({ flexWrap }, children) {
  return flexWrap ? Math.ceil(children.length / 2) : 1
}

export function estimateHeight({ type, style, children, text, font }, width) {
  if (style.height !== undefined) return style.height
  if (type === 'text') {
    const widthEm = width / style.fontSize / (font === 'regular' ? 1 : BOLD_WIDTH_RATIO)
    return style.lineHeight * sumValues(text.split('\n').map((line) => countLines(line, widthEm)))
  }
  const { padding = 0, paddingTop = padding, paddingBottom = padding, borderTopWidth = 0 } = style
  const gapSum = (style.gap ?? 0) * Math.max(0, children.length - 1)
  const innerWidth = width - 2 * padding
  const contentHeight =
    style.flexDirection === 'row'
      ? countRowLines(style, children) *
        (estimateRowHeight(children, innerWidth - gapSum) + (style.rowGap ?? 0))
      : gapSum + sumValues(children.map((child) => estimateHeight(child, innerWidth)))
  return borderTopWidth + paddingTop + contentHeight + paddingBottom
}

/** Reduces the font of a text node, down to MIN_FONT_SIZE, until it fits `maxHeight` at `width`. */
export function shrinkText(node, { width, maxHeight }) {
  const { fontSize, lineHeight } = node.style
  if (fontSize - 1 < MIN_FONT_SIZE || estimateHeight(node, width) <= maxHeight) return node
  const smallerStyle = {
    fontSize: fontSize - 1,
    lineHeight: Math.round((lineHeight * (fontSize - 1)) / fontSize),
  }
  return shrinkText({ ...node, style: { ...node.style, ...smallerStyle } }, { width, maxHeight })
}
