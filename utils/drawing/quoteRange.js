import { clamp } from '../angles'
import { createPathData } from './shapes'

const HEIGHT = 62
const TRACK_Y = 26
const TRACK_HEIGHT = 10
/** The likely range fills the middle of the track; this is the share on each side of it. */
const SIDE_SHARE = 0.28
const MARKER_MARGIN = 30
const POINTER_SIZE = 6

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
    // A pointer above the track, because a disc on it would look like a slider's thumb.
    const pointer = [
      { x: x - POINTER_SIZE, y: TRACK_Y - POINTER_SIZE - 2 },
      { x: x + POINTER_SIZE, y: TRACK_Y - POINTER_SIZE - 2 },
      { x, y: TRACK_Y - 1 },
    ]
    shapes.push(
      { type: 'path', d: `${createPathData(pointer)}Z`, fill: palette.primary },
      { type: 'rect', x: x - 1, y: TRACK_Y, width: 2, height: TRACK_HEIGHT, fill: palette.primary },
      { ...label, x, y: 12, text: markerLabel, fill: palette.primary, font: 'semiBold' },
    )
  }
  return { width, height: HEIGHT, shapes }
}
