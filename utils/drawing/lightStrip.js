import { MS_PER_MINUTE } from '../calendar'
import { createGradientStops } from './shapes'

const PALETTE_KEY_BY_PHASE = {
  darkness: 'night',
  twilight: 'skyZenith',
  blueHour: 'blueHour',
  goldenHour: 'goldenHour',
  daylight: 'daylight',
}
/** Each colour blends into its neighbour over at most this time. */
const BLEND_MS = 25 * MS_PER_MINUTE

/** A bar in the colours of consecutive light `periods`, linear in elapsed time. */
export function createLightStrip({ periods, width, height, palette }) {
  const startMs = periods[0].start.getTime()
  const durationMs = periods[periods.length - 1].end - startMs
  const stops = periods.flatMap(({ phase, start, end }) => {
    const insetMs = Math.min(BLEND_MS, (end - start) / 2)
    const color = palette[PALETTE_KEY_BY_PHASE[phase]]
    return [
      [(start - startMs + insetMs) / durationMs, color],
      [(end - startMs - insetMs) / durationMs, color],
    ]
  })
  return {
    width,
    height,
    definitions: [
      {
        type: 'linearGradient',
        id: 'light',
        x1: 0,
        y1: 0,
        x2: 1,
        y2: 0,
        children: createGradientStops(stops),
      },
    ],
    shapes: [{ type: 'rect', width, height, rx: height / 2, fill: 'url(#light)' }],
  }
}
