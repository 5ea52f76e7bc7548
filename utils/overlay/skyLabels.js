// A label is { key, kind, vector, text, colorKey }. `kind` is hour, event or compass.

import { createRange } from '../arrays'
import { getLocalMinutes } from '../astronomy/localTime'
import { getDirectionVector } from '../orientation/rotation'
import { getApparentDirection } from './arcGeometry'

const COMPASS_STEP_DEG = 45
const EVENT_NAMES = ['rise', 'peak', 'set']

// Arcs whose peaks are closer than this would print their labels on top of each other.
const MIN_ARC_SEPARATION_DEG = 3.5

function getLabelVector(point) {
  return getDirectionVector(getApparentDirection(point))
}

function createArcLabels(arc, { timeZone, translate, formatter }) {
  const { colorKey } = arc
  const hourLabels = arc.hourTicks.map((tick, index) => ({
    key: `${colorKey}-${index}`,
    kind: 'hour',
    vector: getLabelVector(tick),
    text: formatter.formatHourLabel(Math.round(getLocalMinutes(tick.date, timeZone) / 60) % 24),
    colorKey,
  }))
  const eventLabels = EVENT_NAMES.filter((event) => arc[event]).map((event) => ({
    key: `${colorKey}-${event}`,
    kind: 'event',
    vector: getLabelVector(arc[event]),
    text: translate(`scan.markers.${colorKey}.${event}`, {
      time: formatter.formatTime(arc[event].date, timeZone),
    }),
    colorKey,
  }))
  return [...hourLabels, ...eventLabels]
}

function isOverlapping(arc, otherArc) {
  if (!arc.peak || !otherArc.peak) return false
  return Math.abs(arc.peak.elevationDeg - otherArc.peak.elevationDeg) < MIN_ARC_SEPARATION_DEG
}

/** `arcs` are sky paths with a `colorKey`. Of two overlapping arcs, only the later one is labelled. */
export function createSkyLabels(arcs, context) {
  const compassLabels = createRange(360 / COMPASS_STEP_DEG).map((index) => ({
    key: `compass-${index}`,
    kind: 'compass',
    vector: getDirectionVector({ azimuthDeg: index * COMPASS_STEP_DEG, elevationDeg: 0 }),
    text: context.formatter.formatCompassPoint(index * COMPASS_STEP_DEG),
    colorKey: 'primary',
  }))
  const labelledArcs = arcs.filter((arc, index) =>
    arcs.slice(index + 1).every((laterArc) => !isOverlapping(arc, laterArc)),
  )
  return [...compassLabels, ...labelledArcs.flatMap((arc) => createArcLabels(arc, context))]
}
