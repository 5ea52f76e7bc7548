import { splitPathByShade } from '../astronomy/skyPaths'
import { getSunArcs } from '../astronomy/sunArcs'
import { createPolarProjection } from './polarProjection'
import { createPathData } from './shapes'
import { createRegionDefinitions, createRegionShapes } from './skyRegions'

const MIN_LABELLED_SIZE = 140
const RING_ELEVATIONS_DEG = [30, 60]
const CARDINAL_AZIMUTHS_DEG = [0, 90, 180, 270]
const PHOTO_MARKER_RADIUS = 8

function createCenteredText({ x, y }, text, attributes) {
  const baselineY = y + 0.35 * attributes.fontSize
  return { type: 'text', x, y: baselineY, text, textAnchor: 'middle', ...attributes }
}

function createRing({ center, getDistance }, elevationDeg, attributes) {
  const r = getDistance(elevationDeg)
  return { type: 'circle', cx: center, cy: center, r, fill: 'none', ...attributes }
}

export function createCompassLetters(projection, palette, formatter) {
  return CARDINAL_AZIMUTHS_DEG.map((azimuthDeg) =>
    createCenteredText(
      projection.getPointAt(azimuthDeg, projection.radius + 11),
      formatter.formatCompassPoint(azimuthDeg),
      { fill: palette.secondary, font: 'medium', fontSize: 12 },
    ),
  )
}

function createGridShapes(projection, palette, formatter) {
  const rings = RING_ELEVATIONS_DEG.flatMap((elevationDeg) => [
    createRing(projection, elevationDeg, { stroke: palette.primary, strokeOpacity: 0.14 }),
    createCenteredText(
      projection.getPointAt(0, projection.getDistance(elevationDeg) - 8),
      formatter.formatDegrees(elevationDeg),
      { fill: palette.primary, fillOpacity: 0.7, fontSize: 9 },
    ),
  ])
  return [...rings, ...createCompassLetters(projection, palette, formatter)]
}

function createArcShapes(projection, { colorKey, points }, obstruction, { palette, strokeWidth }) {
  return splitPathByShade(points, obstruction).map((segment) => ({
    type: 'path',
    d: createPathData(segment.points.map(projection.projectDirection)),
    fill: 'none',
    stroke: segment.isBlocked ? palette.blocked : palette[colorKey],
    strokeWidth,
    strokeDasharray: segment.isBlocked ? `${1.9 * strokeWidth} ${1.5 * strokeWidth}` : undefined,
  }))
}

function createPhotoShapes(projection, photo, photoIndex, palette) {
  const point = projection.projectDirection(photo)
  return [
    { type: 'circle', cx: point.x, cy: point.y, r: PHOTO_MARKER_RADIUS, fill: palette.primary },
    createCenteredText(point, String(photoIndex + 1), {
      fill: palette.background,
      font: 'semiBold',
      fontSize: 10,
    }),
  ]
}

function createBodyShapes(projection, body, { palette, strokeWidth }) {
  const { x, y } = projection.projectDirection(body)
  const disc = { type: 'circle', cx: x, cy: y, fill: palette[body.colorKey] }
  const discRadius = 2.8 * strokeWidth
  return [
    { ...disc, r: 2.1 * discRadius, fillOpacity: 0.25 },
    { ...disc, r: discRadius },
  ]
}

/**
 * The polar sky diagram of a site: skyline, hatched unknown sky, sun arcs and, at larger sizes,
 * compass letters and numbered photo directions. `arcs` replaces the three sun paths of
 * `localDate`. `bodies` are directions with a `colorKey`, drawn as the sun or the moon.
 */
export function createSkyDiagram({
  site,
  localDate,
  size,
  palette,
  formatter,
  hasLabels = size >= MIN_LABELLED_SIZE,
  arcs = getSunArcs(site, localDate),
  bodies = [],
}) {
  const { obstruction, photos = [] } = site
  const projection = createPolarProjection({ size, hasLabels })
  const lineStyle = { palette, strokeWidth: Math.max(1.2, projection.radius / 56) }
  const shapes = [
    ...createRegionShapes(projection, obstruction, palette),
    createRing(projection, 0, { stroke: palette.raised }),
    ...(hasLabels ? createGridShapes(projection, palette, formatter) : []),
    ...arcs.flatMap((arc) => createArcShapes(projection, arc, obstruction, lineStyle)),
    ...(hasLabels ? photos : []).flatMap((photo, photoIndex) =>
      createPhotoShapes(projection, photo, photoIndex, palette),
    ),
    ...bodies
      .filter((body) => body.elevationDeg >= 0)
      .flatMap((body) => createBodyShapes(projection, body, lineStyle)),
  ]
  const definitions = createRegionDefinitions(projection, palette)
  return { width: size, height: size, definitions, shapes }
}
