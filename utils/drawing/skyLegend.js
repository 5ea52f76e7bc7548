import { isMeasured } from '../shade/obstruction'

/** The legend of a sky diagram: `[{ label, colorKey, style }]`, style line, dashed, fill or hatch. */
export function listSkyLegendItems({ horizon, ceiling, deciduous }, translate) {
  const items = [
    { name: 'today', colorKey: 'todayArc', style: 'line' },
    { name: 'june', colorKey: 'juneArc', style: 'line' },
    { name: 'december', colorKey: 'decemberArc', style: 'line' },
    { name: 'blocked', colorKey: 'blocked', style: 'dashed' },
    !horizon.every(isMeasured) && { name: 'unknown', colorKey: 'secondary', style: 'hatch' },
    ceiling && { name: 'overhang', colorKey: 'overhang', style: 'fill' },
    deciduous && { name: 'deciduous', colorKey: 'good', style: 'fill' },
  ]
  return items
    .filter(Boolean)
    .map(({ name, ...item }) => ({ ...item, label: translate(`sky.legend.${name}`) }))
}

const SWATCH_STROKES = {
  line: { d: 'M0 6H16', strokeWidth: 2.5 },
  dashed: { d: 'M0 6H16', strokeWidth: 2.5, strokeDasharray: '4 2' },
  fill: { d: 'M0 6H16', strokeWidth: 10 },
  hatch: { d: 'M0 11L8 1M4 11L12 1M8 11L16 1', strokeWidth: 1 },
}

export function createLegendSwatch({ colorKey, style }, palette) {
  const shape = { type: 'path', stroke: palette[colorKey], ...SWATCH_STROKES[style] }
  return { width: 16, height: 12, shapes: [shape] }
}
