// The month-by-hour grid: one row per month, across the hours of the site's clock.

import { createRange } from '../arrays'
import { getDateParts, MONTH_COUNT } from '../calendar'
import { computeSunTimetable } from '../yield/sunTimetable'

export const HOUR_LABEL_HEIGHT = 20
export const PARTIAL_SUN_OPACITY = 0.5

const FONT_SIZE = 11
const MONTH_LABEL_WIDTH = 40
const TOTAL_LABEL_WIDTH = 46
const LABEL_INSET = 5
const BAR_HEIGHT_SHARE = 0.72
const MIN_HOUR_LABEL_SPACING = 42
const HOUR_LABEL_STEPS = [2, 3, 4, 6]

function getHourRange(months) {
  const periods = months.flatMap((month) => month.periods)
  return {
    firstHour: Math.floor(Math.min(...periods.map((period) => period.startMinutes)) / 60),
    lastHour: Math.ceil(Math.max(...periods.map((period) => period.endMinutes)) / 60),
  }
}

export function createSunHoursGrid({
  site,
  localDate,
  width,
  height,
  palette,
  formatter,
  selectedMonthIndex = null,
}) {
  const months = computeSunTimetable(site, getDateParts(localDate).year)
  const { firstHour, lastHour } = getHourRange(months)
  const hourWidth = (width - MONTH_LABEL_WIDTH - TOTAL_LABEL_WIDTH) / (lastHour - firstHour)
  const rowHeight = (height - HOUR_LABEL_HEIGHT) / MONTH_COUNT
  const barHeight = rowHeight * BAR_HEIGHT_SHARE
  const labelStyle = { type: 'text', fontSize: FONT_SIZE, fill: palette.secondary }
  const getX = (minutes) => MONTH_LABEL_WIDTH + (minutes / 60 - firstHour) * hourWidth
  const getMiddleY = (monthIndex) => (monthIndex + 0.5) * rowHeight

  function createPeriodPath({ startMinutes, endMinutes }, monthIndex) {
    const [left, right] = [startMinutes, endMinutes].map((minutes) => getX(minutes).toFixed(1))
    const top = getMiddleY(monthIndex) - barHeight / 2
    return `M${left} ${top.toFixed(1)}H${right}v${barHeight.toFixed(1)}H${left}z`
  }

  function createBars(lights, style) {
    const paths = months.flatMap(({ periods }, monthIndex) =>
      periods
        .filter((period) => lights.includes(period.light))
        .map((period) => createPeriodPath(period, monthIndex)),
    )
    return { type: 'path', d: paths.join(''), ...style }
  }

  function createRowLabels({ hoursPerDay }, monthIndex) {
    const y = getMiddleY(monthIndex) + 4
    const strongStyle = { ...labelStyle, fill: palette.primary, font: 'semiBold' }
    const monthStyle = monthIndex === selectedMonthIndex ? strongStyle : labelStyle
    const hours = formatter.formatHours(hoursPerDay)
    return [
      { ...monthStyle, x: LABEL_INSET, y, text: formatter.formatMonth(monthIndex, 'short') },
      { ...strongStyle, x: width - LABEL_INSET, y, textAnchor: 'end', text: hours },
    ]
  }

  function createHourMark(hour) {
    const x = getX(hour * 60)
    const y2 = height - HOUR_LABEL_HEIGHT
    const text = formatter.formatHourLabel(hour)
    return [
      { type: 'line', x1: x, x2: x, y1: 0, y2, stroke: palette.hairline },
      { ...labelStyle, x, y: height - 4, textAnchor: 'middle', text },
    ]
  }

  const labelStep =
    HOUR_LABEL_STEPS.find((step) => step * hourWidth >= MIN_HOUR_LABEL_SPACING) ??
    Math.max(...HOUR_LABEL_STEPS)
  const labelledHours = createRange(lastHour + 1).filter(
    (hour) => hour >= firstHour && hour % labelStep === 0,
  )
  const selection = selectedMonthIndex !== null && {
    type: 'rect',
    x: 0,
    y: selectedMonthIndex * rowHeight,
    width,
    height: rowHeight,
    rx: 5,
    fill: palette.accentTint,
  }
  const shapes = [
    selection,
    ...labelledHours.flatMap(createHourMark),
    createBars(['shade', 'partial', 'sun'], { fill: palette.raised }),
    createBars(['partial'], { fill: palette.accent, fillOpacity: PARTIAL_SUN_OPACITY }),
    createBars(['sun'], { fill: palette.accent }),
    ...months.flatMap(createRowLabels),
  ]
  return { width, height, shapes: shapes.filter(Boolean) }
}
