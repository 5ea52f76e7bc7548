// The two pictures of a roof measurement: its slope from the side, and its facing from above.

import { toRadians } from '../angles'
import { createRange } from '../arrays'
import { createPolarProjection } from './polarProjection'
import { createPathData } from './shapes'
import { createCompassLetters } from './skyDiagram'

const MARGIN = 20
const TICK_STEP_DEG = 15

/** Ticks from 0 to `maxDeg`, longer every 45 degrees. `getPoint(angleDeg, inset)` locates them. */
function createTicks(maxDeg, getPoint, palette) {
  const d = createRange(maxDeg / TICK_STEP_DEG + 1)
    .map((index) => index * TICK_STEP_DEG)
    .map((angleDeg) =>
      createPathData([getPoint(angleDeg, 0), getPoint(angleDeg, angleDeg % 45 === 0 ? 9 : 5)]),
    )
    .join('')
  return { type: 'path', d, stroke: palette.secondary, strokeOpacity: 0.6 }
}

export function createTiltGauge({ tiltDeg, size, palette }) {
  const radius = size - 2 * MARGIN
  const origin = { x: MARGIN, y: size - MARGIN }
  const getRimPoint = (angleDeg, inset = 0) => ({
    x: origin.x + (radius - inset) * Math.cos(toRadians(angleDeg)),
    y: origin.y - (radius - inset) * Math.sin(toRadians(angleDeg)),
  })
  const createSectorData = (angleDeg) => {
    const { x, y } = getRimPoint(angleDeg)
    return `${createPathData([origin, getRimPoint(0)])}A${radius} ${radius} 0 0 0 ${x} ${y}Z`
  }
  const shapes = [
    { type: 'path', d: createSectorData(90), fill: palette.background, stroke: palette.raised },
    { type: 'path', d: createSectorData(tiltDeg), fill: palette.accentTint },
    createTicks(90, getRimPoint, palette),
    { type: 'circle', cx: origin.x, cy: origin.y, r: 5, fill: palette.accent },
    createNeedle([origin, getRimPoint(tiltDeg, 6)], palette),
  ]
  return { width: size, height: size, shapes }
}

/** `azimuthDeg` is null for a flat roof, which faces no direction. */
export function createFacingGauge({ azimuthDeg, size, palette, formatter }) {
  const projection = createPolarProjection({ size, hasLabels: true })
  const { center, radius, getPointAt } = projection
  const disc = { type: 'circle', cx: center, cy: center }
  const shapes = [
    { ...disc, r: radius, fill: palette.background, stroke: palette.raised },
    createTicks(345, (angleDeg, inset) => getPointAt(angleDeg, radius - inset), palette),
    ...createCompassLetters(projection, palette, formatter),
    { ...disc, r: 5, fill: palette.accent },
  ]
  if (azimuthDeg !== null) {
    shapes.push(createNeedle([getPointAt(0, 0), getPointAt(azimuthDeg, radius - 6)], palette))
  }
  return { width: size, height: size, shapes }
}

function createNeedle(points, palette) {
  const d = createPathData(points)
  return { type: 'path', d, stroke: palette.accent, strokeWidth: 4, strokeLinecap: 'round' }
}
