import * as fc from 'fast-check'
import { createRange } from '../../../utils/arrays'
import { getMonthlyClimate } from '../../../utils/climate/climateGrid'
import { createEmptyObstruction } from '../../../utils/shade/obstruction'
import { computeYearlyYield } from '../../../utils/yield/monthlyYield'
import { findOptimumOrientation } from '../../../utils/yield/optimum'
import { createSkyModel } from '../../../utils/yield/skyModel'
import { obstructionArbitrary } from '../../fixtures/obstructions'
import { PIEDMONT, SYDNEY } from '../../fixtures/pvlibSites'

const COARSE_GRID = createRange(19 * 72).map((index) => ({
  tiltDeg: 5 * (index % 19),
  azimuthDeg: 5 * Math.floor(index / 19),
}))

test.each([
  ['Piedmont', PIEDMONT, { tiltDeg: 45, azimuthDeg: 241 }],
  ['Sydney', SYDNEY, { tiltDeg: 34, azimuthDeg: 293 }],
])('turns away from a wall in %s, as pvlib does', (_name, site, expected) => {
  const optimum = findOptimumOrientation(createSkyModel({ ...site, ...site.obstructions.wall }))
  expect(Math.abs(optimum.tiltDeg - expected.tiltDeg)).toBeLessThanOrEqual(5)
  expect(Math.abs(optimum.azimuthDeg - expected.azimuthDeg)).toBeLessThanOrEqual(8)
})

test('no orientation of the full 5° grid beats the pruned search', () => {
  fc.assert(
    fc.property(fc.integer({ min: -90, max: 90 }), obstructionArbitrary, (lat, obstruction) => {
      const monthlyGhi = getMonthlyClimate({ lat, lon: 20 }).map(({ ghi }) => ghi)
      const skyModel = createSkyModel({ lat, monthlyGhi, ...obstruction })
      const gridYields = COARSE_GRID.map((orientation) => computeYearlyYield(skyModel, orientation))
      const optimumKWh = computeYearlyYield(skyModel, findOptimumOrientation(skyModel))
      expect(optimumKWh).toBeGreaterThanOrEqual(Math.max(...gridYields) - 1e-6)
    }),
    { seed: 4, numRuns: 25 },
  )
})

test('no neighbour on the 1° grid beats the optimum', () => {
  const skyModel = createSkyModel({ ...PIEDMONT, ...PIEDMONT.obstructions.wall })
  const optimum = findOptimumOrientation(skyModel)
  const neighbourYields = createRange(9).map((index) =>
    computeYearlyYield(skyModel, {
      tiltDeg: optimum.tiltDeg + (index % 3) - 1,
      azimuthDeg: optimum.azimuthDeg + Math.floor(index / 3) - 1,
    }),
  )
  expect(Math.max(...neighbourYields)).toBe(computeYearlyYield(skyModel, optimum))
})

test('without any light the panel is flat and faces the equator', () => {
  const monthlyGhi = new Array(12).fill(0)
  const skyModel = createSkyModel({ lat: -30, monthlyGhi, ...createEmptyObstruction() })
  expect(findOptimumOrientation(skyModel)).toEqual({ tiltDeg: 0, azimuthDeg: 0 })
})
