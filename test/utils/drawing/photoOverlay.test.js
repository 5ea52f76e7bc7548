import { colors } from '../../../components/theme'
import { createOverlayScene, createPhotoOverlay } from '../../../utils/drawing/photoOverlay'
import { createPhotoFixture, createSiteFixture } from '../../fixtures/sites'
import { createLocalization } from '../../support/localization'

const SIZE = { width: 384, height: 512 }
// At 40° N the December sun peaks due south, at 26.6°.
const DECEMBER_PEAK = { azimuthDeg: 180, elevationDeg: 26.6 }

function drawOverlay({ pose, skylineDeg = 0, size = SIZE }) {
  const obstruction = { horizon: new Array(360).fill(skylineDeg), ceiling: null, deciduous: null }
  const site = createSiteFixture({ obstruction })
  const scene = createOverlayScene({ site, localDate: '2027-03-20', ...createLocalization() })
  return createPhotoOverlay({ scene, photo: createPhotoFixture(pose), size }).shapes
}

function listPoints(shapes, stroke) {
  return shapes
    .filter((shape) => shape.type === 'path' && shape.stroke === stroke)
    .flatMap((shape) => shape.d.split(/[ML]/).slice(1))
    .map((point) => point.split(' ').map(Number))
}

function findCentralPoint(points) {
  return points.reduce((best, point) =>
    Math.abs(point[0] - 192) < Math.abs(best[0] - 192) ? point : best,
  )
}

test('an arc passes through the centre of a photo aimed at it', () => {
  const [, y] = findCentralPoint(
    listPoints(drawOverlay({ pose: DECEMBER_PEAK }), colors.decemberArc),
  )
  expect(y).toBeCloseTo(256, -0.5)
})

test('the skyline is offset by the focal length at the shown size', () => {
  const shapes = drawOverlay({ pose: { azimuthDeg: 180, elevationDeg: 0 }, skylineDeg: 20 })
  const [, y] = findCentralPoint(listPoints(shapes, colors.primary))
  expect(y).toBeCloseTo(256 - (1540 / 4) * Math.tan(Math.PI / 9), 0)
})

test('a photo held sideways has a vertical skyline', () => {
  const shapes = drawOverlay({ pose: { azimuthDeg: 180, elevationDeg: 0, rollDeg: 90 } })
  expect(new Set(listPoints(shapes, colors.primary).map(([x]) => x))).toEqual(new Set([192]))
})

test('an arc behind the skyline is drawn as blocked', () => {
  const shapes = drawOverlay({ pose: DECEMBER_PEAK, skylineDeg: 30 })
  expect(listPoints(shapes, colors.decemberArc)).toEqual([])
  expect(listPoints(shapes, colors.blocked).length).toBeGreaterThan(10)
})

test('arcs behind the camera are not drawn', () => {
  const shapes = drawOverlay({ pose: { azimuthDeg: 0, elevationDeg: -10 } })
  expect(
    [colors.todayArc, colors.decemberArc].flatMap((color) => listPoints(shapes, color)),
  ).toEqual([])
})

test('hours are labelled, except on a thumbnail', () => {
  const listLabels = (size) =>
    drawOverlay({ pose: DECEMBER_PEAK, size }).filter((shape) => shape.text)
  expect(listLabels(SIZE).map((shape) => shape.text)).toContain('12:00')
  expect(listLabels({ width: 120, height: 160 })).toEqual([])
})
