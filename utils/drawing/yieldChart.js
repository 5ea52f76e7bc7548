// The monthly bar chart. Each bar is the month's energy, in front of a bar for the same month
// without shade. The scale follows `peakMonthlyKWh`, which no panel angle changes.

import { createRange } from '../arrays'
import { MONTH_COUNT } from '../calendar'

const FONT_SIZE = 11
const DIGIT_WIDTH = 0.6 * FONT_SIZE
const TOP_MARGIN = 6
const MONTH_LABEL_HEIGHT = 20
const TICK_LABEL_GAP = 4
const MAX_TICK_COUNT = 3
const BAR_WIDTH_SHARE = 0.74
const MAX_BAR_RADIUS = 4
const MIN_SHORT_MONTH_WIDTH = 34
const UNSELECTED_OPACITY = 0.4

/** The smallest step of 1, 2 or 5 × 10ⁿ that gives at most MAX_TICK_COUNT ticks. */
function getTickStep(maxKWh) {
  const minStep = maxKWh / (MAX_TICK_COUNT + 1)
  const magnitude = 10 ** Math.floor(Math.log10(minStep))
  return magnitude * [1, 2, 5, 10].find((factor) => factor * magnitude > minStep)
}

export function createChartLayout({ peakMonthlyKWh, width, height, formatter }) {
  const maxKWh = Math.max(peakMonthlyKWh, 1)
  const tickStep = getTickStep(maxKWh)
  const ticks = createRange(Math.floor(maxKWh / tickStep)).map((index) => {
    const valueKWh = (index + 1) * tickStep
    return { valueKWh, label: formatter.formatNumber(valueKWh, 0, 1) }
  })
  const left = DIGIT_WIDTH * Math.max(...ticks.map(({ label }) => label.length)) + TICK_LABEL_GAP
  const baseline = height - MONTH_LABEL_HEIGHT
  return {
    width,
    height,
    ticks,
    left,
    baseline,
    columnWidth: (width - left) / MONTH_COUNT,
    getBarHeight: (valueKWh) => (baseline - TOP_MARGIN) * Math.min(1, valueKWh / maxKWh),
  }
}

/** Grid lines and labels: the part that stays the same while a slider moves. */
export function createChartAxes({ layout, palette, formatter, selectedMonthIndex = null }) {
  const { width, height, ticks, left, baseline, columnWidth, getBarHeight } = layout
  const labelStyle = { type: 'text', fontSize: FONT_SIZE, fill: palette.secondary }
  const tickShapes = ticks.flatMap(({ valueKWh, label }) => {
    const y = baseline - getBarHeight(valueKWh)
    return [
      { type: 'line', x1: left, x2: width, y1: y, y2: y, stroke: palette.hairline },
      { ...labelStyle, x: left - TICK_LABEL_GAP, y: y + 4, textAnchor: 'end', text: label },
    ]
  })
  const monthStyle = columnWidth < MIN_SHORT_MONTH_WIDTH ? 'narrow' : 'short'
  const monthShapes = createRange(MONTH_COUNT).map((monthIndex) => ({
    ...labelStyle,
    ...(monthIndex === selectedMonthIndex && { fill: palette.primary, font: 'semiBold' }),
    x: left + (monthIndex + 0.5) * columnWidth,
    y: height - 4,
    textAnchor: 'middle',
    text: formatter.formatMonth(monthIndex, monthStyle),
  }))
  return { width, height, shapes: [...tickShapes, ...monthShapes] }
}

function createBarPath({ left, baseline, columnWidth, getBarHeight }, valueKWh, monthIndex) {
  const barWidth = Math.round(columnWidth * BAR_WIDTH_SHARE)
  const x = Math.round(left + (monthIndex + 0.5) * columnWidth - barWidth / 2)
  const barHeight = Math.round(getBarHeight(valueKWh) * 4) / 4
  if (barHeight === 0) return ''
  const radius = Math.min(MAX_BAR_RADIUS, barHeight / 2)
  const side = barHeight - 2 * radius
  const top = barWidth - 2 * radius
  const corner = `a${radius} ${radius} 0 0 1 `
  return (
    `M${x} ${baseline - radius}v${-side}${corner}${radius} ${-radius}h${top}` +
    `${corner}${radius} ${radius}v${side}${corner}${-radius} ${radius}h${-top}` +
    `${corner}${-radius} ${-radius}z`
  )
}

/** All bars of one colour are one path, so a slider move updates two or three native views. */
export function createChartBars({ layout, report, palette, selectedMonthIndex = null }) {
  const createBarPaths = (monthlyKWh) =>
    monthlyKWh.map((valueKWh, monthIndex) => createBarPath(layout, valueKWh, monthIndex))
  const barPaths = createBarPaths(report.monthlyKWh)
  const hasSelection = selectedMonthIndex !== null
  const shapes = [
    { type: 'path', d: createBarPaths(report.monthlyUnshadedKWh).join(''), fill: palette.raised },
    {
      type: 'path',
      d: barPaths.join(''),
      fill: palette.accent,
      fillOpacity: hasSelection ? UNSELECTED_OPACITY : 1,
    },
  ]
  if (hasSelection) {
    shapes.push({ type: 'path', d: barPaths[selectedMonthIndex], fill: palette.accent })
  }
  return { width: layout.width, height: layout.height, shapes }
}

/** The whole chart as one drawing, for the exports. */
export function createYieldChart({ report, width, height, palette, formatter }) {
  const { peakMonthlyKWh } = report
  const layout = createChartLayout({ peakMonthlyKWh, width, height, formatter })
  const axes = createChartAxes({ layout, palette, formatter })
  const bars = createChartBars({ layout, report, palette })
  return { width, height, shapes: [...axes.shapes, ...bars.shapes] }
}
