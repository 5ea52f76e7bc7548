// The sun's arcs and the skyline, projected onto a photo through its pose and focal length.

import { colors } from '../../components/theme'
import { clamp } from '../angles'
import { getSunArcs } from '../astronomy/sunArcs'
import { projectVector } from '../orientation/projection'
import { getPoseMatrix } from '../orientation/rotation'
import { createArcGeometry } from '../overlay/arcGeometry'
import { projectPolylines } from '../overlay/pathProjection'
import { createSkyLabels } from '../overlay/skyLabels'
import { createCeilingGeometry, createSkylineGeometry } from '../overlay/skylineGeometry'

const MIN_LABELLED_WIDTH = 200
const FONT_SIZE = 11
const LABEL_HALF_WIDTH = 20
const LABEL_HEIGHT = 22

/** The largest size with the photo's aspect ratio that fits in `bounds`. */
export function fitPhoto(photo, bounds) {
  const scale = Math.min(bounds.width / photo.width, bounds.height / photo.height)
  return { width: Math.floor(photo.width * scale), height: Math.floor(photo.height * scale) }
}

/** The sky geometry that all photos of a site share. */
export function createOverlayScene({ site, localDate, translate, formatter }) {
  const { obstruction, timeZone } = site
  const arcs = getSunArcs(site, localDate)
  const labels = createSkyLabels(arcs, { timeZone, translate, formatter })
  return {
    skyline: [
      ...createSkylineGeometry(obstruction.horizon).outline,
      ...(obstruction.ceiling ? createCeilingGeometry(obstruction.ceiling).outline : []),
    ],
    arcs: arcs.map(({ colorKey, points }) => ({
      colorKey,
      ...createArcGeometry(points, obstruction),
    })),
    // Today's arc is drawn last, and its labels take precedence.
    hourLabels: labels.filter(({ kind }) => kind === 'hour').reverse(),
  }
}

/** A line on a wider dark one, so that it reads against bright sky. */
function createOutlinedPath(pathData, stroke, strokeWidth, strokeDasharray) {
  if (pathData === '') return []
  const path = { type: 'path', d: pathData, fill: 'none', strokeLinejoin: 'round' }
  return [
    { ...path, stroke: colors.outline, strokeWidth: 1.7 * strokeWidth, strokeDasharray },
    { ...path, stroke, strokeWidth, strokeDasharray },
  ]
}

/** Labels that would be cut off by the edge, or would cover an earlier one, are left out. */
function createLabelShapes(hourLabels, matrix, viewport) {
  const points = []
  return hourLabels.flatMap(({ vector, text }) => {
    const point = projectVector(matrix, viewport, vector)
    const isInside =
      point !== null &&
      Math.abs(point.x - viewport.width / 2) < viewport.width / 2 - LABEL_HALF_WIDTH &&
      point.y > LABEL_HEIGHT &&
      point.y < viewport.height
    const isCovered = ({ x, y }) =>
      Math.abs(x - point.x) < 2 * LABEL_HALF_WIDTH && Math.abs(y - point.y) < LABEL_HEIGHT
    if (!isInside || points.some(isCovered)) return []
    points.push(point)
    const { x, y } = point
    const label = {
      type: 'text',
      text,
      x,
      y: y - 9,
      fontSize: FONT_SIZE,
      font: 'semiBold',
      textAnchor: 'middle',
    }
    return [
      { type: 'circle', cx: x, cy: y, r: 3.5, fill: colors.primary, stroke: colors.outline },
      { ...label, fill: 'none', stroke: colors.outline, strokeWidth: 3, strokeLinejoin: 'round' },
      { ...label, fill: colors.primary },
    ]
  })
}

/** The drawing for `photo` shown at `size`. It keeps the camera view's colours on paper too. */
export function createPhotoOverlay({ scene, photo, size: { width, height } }) {
  const matrix = getPoseMatrix(photo)
  const viewport = { width, height, focalLengthPx: (photo.focalLengthPx * width) / photo.width }
  const project = (polylines) => projectPolylines(matrix, viewport, polylines)
  const strokeWidth = clamp(width / 140, 1.3, 2.6)
  const dashPattern = `${2.4 * strokeWidth} ${1.8 * strokeWidth}`
  const shapes = [
    ...createOutlinedPath(project(scene.skyline), colors.primary, 0.45 * strokeWidth),
    ...scene.arcs.flatMap(({ colorKey, open, blocked }) => [
      ...createOutlinedPath(project(open), colors[colorKey], strokeWidth),
      ...createOutlinedPath(project(blocked), colors.blocked, strokeWidth, dashPattern),
    ]),
    ...(width < MIN_LABELLED_WIDTH ? [] : createLabelShapes(scene.hourLabels, matrix, viewport)),
  ]
  return { width, height, shapes }
}
