import * as fc from 'fast-check'
import { colors } from '../../../components/theme'
import { getAzimuthDifference } from '../../../utils/angles'
import { createPolarProjection } from '../../../utils/drawing/polarProjection'
import { createSkyDiagram } from '../../../utils/drawing/skyDiagram'
import { createEmptyObstruction } from '../../../utils/shade/obstruction'
import { createPhotoFixture, createSiteFixture } from '../../fixtures/sites'
import { createLocalization } from '../../support/localization'

const projection = createPolarProjection({ size: 240, hasLabels: true })

function listShapes(siteChanges, size = 240) {
  const { formatter } = createLocalization()
  const site = createSiteFixture(siteChanges)
  return createSkyDiagram({ site, localDate: '2027-03-21', size, palette: colors, formatter })
    .shapes
}

test('east on the horizontal is at the right of the rim', () => {
  const { x, y } = projection.projectDirection({ azimuthDeg: 90, elevationDeg: 0 })
  expect([x, Math.round(y)]).toEqual([220, 120])
})

test('a projected direction unprojects to itself', () => {
  const directionArbitrary = fc.record({
    azimuthDeg: fc.integer({ min: 0, max: 359 }),
    elevationDeg: fc.integer({ min: 0, max: 89 }),
  })
  fc.assert(
    fc.property(directionArbitrary, (direction) => {
      const result = projection.unprojectPoint(projection.projectDirection(direction))
      expect(getAzimuthDifference(result.azimuthDeg, direction.azimuthDeg)).toBeCloseTo(0)
      expect(result.elevationDeg).toBeCloseTo(direction.elevationDeg)
    }),
    { seed: 1 },
  )
})

test('only unknown sky is hatched', () => {
  const isHatched = (shape) => shape.fill === 'url(#hatch)'
  expect(listShapes({ obstruction: createEmptyObstruction() }).some(isHatched)).toBe(true)
  expect(listShapes({}).some(isHatched)).toBe(false)
})

test('blocked parts of an arc are red and dashed', () => {
  const obstruction = createEmptyObstruction()
  obstruction.horizon.fill(60, 90, 181)
  expect(listShapes({ obstruction })).toContainEqual(
    expect.objectContaining({ stroke: colors.blocked, strokeDasharray: expect.any(String) }),
  )
})

test('a photo is numbered in its direction', () => {
  const photos = [createPhotoFixture({ azimuthDeg: 90, elevationDeg: 45 })]
  expect(listShapes({ photos })).toContainEqual(expect.objectContaining({ text: '1', x: 170 }))
})

test('a thumbnail has no text', () => {
  expect(listShapes({}, 64).filter((shape) => shape.type === 'text')).toEqual([])
})
