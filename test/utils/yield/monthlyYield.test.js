import * as fc from 'fast-check'
import { toRadians } from '../../../utils/angles'
import { DAYS_PER_MONTH } from '../../../utils/calendar'
import { createEmptyObstruction } from '../../../utils/shade/obstruction'
import { computeMonthlyYield, computeYearlyYield } from '../../../utils/yield/monthlyYield'
import { createSkyModel } from '../../../utils/yield/skyModel'
import { createUniformObstruction, createWallObstruction } from '../../fixtures/obstructions'
import { PIEDMONT, SYDNEY } from '../../fixtures/pvlibSites'

const FLAT = { tiltDeg: 0, azimuthDeg: 180 }
const SOUTH = { tiltDeg: 35, azimuthDeg: 180 }
const OPEN_SKY = createEmptyObstruction()

function createSky(obstruction, { lat, monthlyGhi } = PIEDMONT) {
  return createSkyModel({ lat, monthlyGhi, ...obstruction })
}

describe.each([
  ['Piedmont', PIEDMONT],
  ['Sydney', SYDNEY],
])('%s', (_name, site) => {
  test.each(site.cases)(
    '%s horizon, tilt %d, azimuth %d is within 4%% of pvlib',
    (horizonName, tiltDeg, azimuthDeg, expectedKWh) => {
      const skyModel = createSky(site.obstructions[horizonName], site)
      const yearlyKWh = computeYearlyYield(skyModel, { tiltDeg, azimuthDeg })
      expect(Math.abs(yearlyKWh / expectedKWh - 1)).toBeLessThan(0.04)
    },
  )
})

test('a flat open panel receives exactly the GHI at any latitude', () => {
  fc.assert(
    fc.property(fc.double({ min: -90, max: 90, noNaN: true }), (lat) => {
      const monthlyKWh = computeMonthlyYield(createSky(OPEN_SKY, { ...PIEDMONT, lat }), FLAT)
      monthlyKWh.forEach((monthKWh, index) =>
        expect(monthKWh).toBeCloseTo(PIEDMONT.monthlyGhi[index] * DAYS_PER_MONTH[index] * 0.8, 3),
      )
    }),
    { seed: 1, numRuns: 30, examples: [[90], [-90], [0]] },
  )
})

test('zero GHI gives zero yield', () => {
  const skyModel = createSky(OPEN_SKY, { lat: 45, monthlyGhi: new Array(12).fill(0) })
  expect(computeMonthlyYield(skyModel, SOUTH)).toEqual(new Array(12).fill(0))
})

test('a fully blocked sky leaves only light from the ground', () => {
  const groundShare = (0.2 * (1 - Math.cos(toRadians(SOUTH.tiltDeg)))) / 2
  const expectedKWh = groundShare * computeYearlyYield(createSky(OPEN_SKY), FLAT)
  const blockedSky = createSky(createUniformObstruction(90))
  expect(computeYearlyYield(blockedSky, SOUTH)).toBeCloseTo(expectedKWh, 3)
})

test('trees in the east cost a west roof almost nothing', () => {
  const west = { tiltDeg: 35, azimuthDeg: 270 }
  const shadedKWh = computeYearlyYield(createSky(createWallObstruction(60, 120, 25)), west)
  expect(shadedKWh / computeYearlyYield(createSky(OPEN_SKY), west)).toBeGreaterThan(0.995)
})

test('an overhang passes exactly the light that a skyline of its height blocks', () => {
  const overhang = createUniformObstruction(0, { ceiling: new Array(360).fill(30) })
  const [belowKWh, aboveKWh, openKWh] = [overhang, createUniformObstruction(30), OPEN_SKY].map(
    (obstruction) => computeYearlyYield(createSky(obstruction), FLAT),
  )
  expect(belowKWh).toBeGreaterThan(100)
  expect(belowKWh + aboveKWh).toBeCloseTo(openKWh, 3)
})

test.each([
  ['north', PIEDMONT, 0, 6],
  ['south', SYDNEY, 6, 0],
])('leafless trees pass half the light in the %s', (_name, site, winterIndex, summerIndex) => {
  const trees = createUniformObstruction(40, { deciduous: new Array(360).fill(true) })
  const [treesKWh, wallKWh, openKWh] = [trees, createUniformObstruction(40), OPEN_SKY].map(
    (obstruction) => computeMonthlyYield(createSky(obstruction, site), SOUTH),
  )
  expect(treesKWh[winterIndex]).toBeCloseTo((wallKWh[winterIndex] + openKWh[winterIndex]) / 2, 6)
  expect(treesKWh[summerIndex]).toBeCloseTo(wallKWh[summerIndex], 6)
})
