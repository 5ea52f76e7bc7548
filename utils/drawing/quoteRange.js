import { clamp } from '../angles'

const HEIGHT = 62
const TRACK_Y = 26
const TRACK_HEIGHT = 10
/** The likely range fills the middle of the track; this is the share on each side of it. */
const SIDE_SHARE = 0.28
const MARKER_MARGIN = 30

/** The likely range on a scale, with the quote's position. A far-off quote stays at the edge. */
export function createQuoteRange({ rangeKWh, quotedKWh, markerLabel, width, palette, formatter }) {
  const [lowKWh, highKWh] = rangeKWh
  const lowX = SIDE_SHARE * width
  const highX = width - lowX
  const track = { type: 'rect', y: TRACK_Y, height: TRACK_HEIGHT, rx: TRACK_HEIGHT / 2 }
  const label = { type: 'text', textAnchor: 'middle', fontSize: 12 }
  const boundLabel = { ...label, y: HEIGHT - 6, fill: palette.secondary }
  const shapes = [
    { ...track, x: 0, width, fill: palette.raised },
    { ...track, x: lowX, width: highX - lowX, fill: palette.good },
    { ...boundLabel, x: lowX, text: formatter.formatNumber(lowKWh) },
    { ...boundLabel, x: highX, text: formatter.formatNumber(highKWh) },
  ]

  if (quotedKWh !== null) {
    const position = (quotedKWh - lowKWh) / Math.max(1, highKWh - lowKWh)
    const x = clamp(lowX + position * (highX - lowX), MARKER_MARGIN, width - MARKER_MARGIN)
    const outline = { stroke: palette.card, strokeWidth: 3 }
    shapes.push(
      {
        type: 'circle',
        cx: x,
        cy: TRACK_Y + TRACK_HEIGHT / 2,
        r: 10,
        fill: palette.primary,
        ...outline,
      },
      { ...label, x, y: 14, text: markerLabel, fill: palette.primary, font: 'semiBold' },
    )
  }
  return { width, height: HEIGHT, shapes }
}
