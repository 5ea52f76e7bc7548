// The sun's elevation against time, over a horizon line.

import { clamp } from '../angles'
import { getInstant } from '../astronomy/localTime'
import { getSunPosition } from '../astronomy/positions'
import { MS_PER_MINUTE } from '../calendar'
import { createPathData } from './shapes'

const MARKER_RADIUS = 6
const HALO_RADIUS = 13
const LABEL_FONT_SIZE = 11
const LABEL_HALF_WIDTH = 26
/** The axis always spans these elevations, so that a polar curve looks as flat and low as it is. */
const MIN_TOP_DEG = 20
const MAX_BOTTOM_DEG = -8
const COMPACT_MARGIN_MS = 75 * MS_PER_MINUTE
const AXIS_HOURS = [6, 12, 18]

function getStroke(state, palette) {
  return {
    belowHorizon: { stroke: palette.raised },
    sunlit: { stroke: palette.todayArc },
    filtered: { stroke: palette.todayArc, strokeDasharray: '0.5 5' },
    blocked: { stroke: palette.blocked, strokeDasharray: '4 5' },
  }[state]
}

function createScales({ day, timeRange: { start, end }, width, height }) {
  const isVisible = ({ date }) => date >= start && date <= end
  const elevationsDeg = day.points.filter(isVisible).map((point) => point.elevationDeg)
  const topDeg = Math.max(MIN_TOP_DEG, ...elevationsDeg)
  const bottomDeg = Math.min(MAX_BOTTOM_DEG, ...elevationsDeg)
  return {
    isVisible,
    getX: (date) => (width * (date - start)) / (end - start),
    getY: (elevationDeg) =>
      HALO_RADIUS + ((height - 2 * HALO_RADIUS) * (topDeg - elevationDeg)) / (topDeg - bottomDeg),
  }
}

function createCurveShapes({ day, now, scales: { isVisible, getX, getY }, width, palette }) {
  const toPixel = ({ date, elevationDeg }) => ({ x: getX(date), y: getY(elevationDeg) })
  const curves = day.directSun.segments
    .map(({ state, points }) => ({ state, points: points.filter(isVisible) }))
    .filter(({ points }) => points.length > 1)
    .map(({ state, points }) => ({
      type: 'path',
      d: createPathData(points.map(toPixel)),
      fill: 'none',
      strokeWidth: 2.5,
      strokeLinecap: 'round',
      ...getStroke(state, palette),
    }))
  const horizonLine = {
    type: 'line',
    x1: 0,
    x2: width,
    y1: getY(0),
    y2: getY(0),
    stroke: palette.secondary,
    strokeOpacity: 0.4,
  }
  if (!isVisible({ date: now })) return [horizonLine, ...curves]

  const { elevationDeg } = getSunPosition(now, day.location)
  const marker = {
    type: 'circle',
    cx: clamp(getX(now), MARKER_RADIUS, width - MARKER_RADIUS),
    cy: getY(elevationDeg),
    fill: elevationDeg < 0 ? palette.secondary : palette.todayArc,
  }
  const haloRadius = Math.min(HALO_RADIUS, marker.cx, width - marker.cx)
  return [
    horizonLine,
    ...curves,
    { ...marker, r: haloRadius, fillOpacity: 0.2 },
    { ...marker, r: MARKER_RADIUS },
  ]
}

function createLabel({ text, x, y, width, palette }) {
  return {
    type: 'text',
    text,
    x: clamp(x, LABEL_HALF_WIDTH, width - LABEL_HALF_WIDTH),
    y,
    fontSize: LABEL_FONT_SIZE,
    textAnchor: 'middle',
    fill: palette.secondary,
  }
}

/** The whole of `day`, a result of computeLightDay, with a marker if it contains `now`. */
export function createDayCurve({ day, now, width, height, palette }) {
  const scales = createScales({ day, timeRange: day.bounds, width, height })
  return { width, height, shapes: createCurveShapes({ day, now, scales, width, palette }) }
}

/** The hour labels that belong under createDayCurve. */
export function createHourAxis({ day, width, palette, formatter }) {
  const { bounds, localDate, location } = day
  const shapes = AXIS_HOURS.map((hour) => {
    const date = getInstant(localDate, hour * 60, location.timeZone)
    const x = (width * (date - bounds.start)) / (bounds.end - bounds.start)
    return createLabel({
      text: formatter.formatHourLabel(hour),
      x,
      y: LABEL_FONT_SIZE + 5,
      width,
      palette,
    })
  })
  return { width, height: LABEL_FONT_SIZE + 8, shapes }
}

/** From shortly before sunrise to shortly after sunset, widened to include `now`. */
function getCompactTimeRange({ bounds, horizonEvents }, now) {
  const [first, second] = horizonEvents
  if (horizonEvents.length !== 2 || first.type !== 'sunrise') return bounds
  return {
    start: Math.max(bounds.start, Math.min(first.date, now) - COMPACT_MARGIN_MS),
    end: Math.min(bounds.end, Math.max(second.date, now) + COMPACT_MARGIN_MS),
  }
}

/** The daylight part of `day`, above the times of sunrise and sunset or the reason for none. */
export function createCompactDayCurve({ day, now, width, height, palette, formatter, translate }) {
  const timeRange = getCompactTimeRange(day, now)
  const scales = createScales({ day, timeRange, width, height: height - LABEL_FONT_SIZE / 2 })
  const labels = []
  if (day.polarState) {
    const text = translate(`lightTimes.${day.polarState}`)
    labels.push(createLabel({ text, x: width / 2, y: height - 3, width, palette }))
  }
  for (const { date } of day.horizonEvents) {
    const minX = labels.length > 0 ? labels[labels.length - 1].x + 2 * LABEL_HALF_WIDTH : 0
    const text = formatter.formatTime(date, day.location.timeZone)
    const x = Math.max(scales.getX(date), minX)
    labels.push(createLabel({ text, x, y: height - 3, width, palette }))
  }
  return {
    width,
    height,
    shapes: [...createCurveShapes({ day, now, scales, width, palette }), ...labels],
  }
}
