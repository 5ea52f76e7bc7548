import * as fc from 'fast-check'
import { sumValues } from '../../../utils/arrays'
import { createEmptyObstruction } from '../../../utils/shade/obstruction'
import {
  computeSiteReport,
  computeYearlyEstimate,
  getDefaultOrientation,
} from '../../../utils/yield/siteReport'
import { getLikelyRange, roundEstimate } from '../../../utils/yield/value'
import {
  createUniformObstruction,
  createWallObstruction,
  obstructionArbitrary,
} from '../../fixtures/obstructions'
import { createJaggedObstruction, createSiteFixture } from '../../fixtures/sites'

const faceArbitrary = fc.record({
  tiltDeg: fc.nat(90),
  azimuthDeg: fc.nat(359),
  kWp: fc.double({ min: 0.1, max: 1000, noNaN: true }),
})
const siteArbitrary = fc
  .record({
    lat: fc
      .oneof(fc.integer({ min: -900, max: 900 }), fc.constantFrom(-900, 0, 900))
      .map((tenths) => tenths / 10),
    lon: fc.integer({ min: -180, max: 180 }),
    obstruction: obstructionArbitrary,
    roofFaces: fc.array(faceArbitrary, { minLength: 1, maxLength: 6 }),
  })
  .map(createSiteFixture)

function createReport(overrides) {
  return computeSiteReport(createSiteFixture(overrides))
}

function listNumbers(value) {
  if (typeof value === 'object') return Object.values(value).flatMap(listNumbers)
  return typeof value === 'number' ? [value] : []
}

describe('for any site, orientation and skyline', () => {
  test('clear sky is at least typical weather in every month', () => {
    fc.assert(
      fc.property(siteArbitrary, (site) => {
        const typicalKWh = computeSiteReport(site).monthlyKWh
        computeSiteReport({ ...site, clearSky: true }).monthlyKWh.forEach((clearKWh, monthIndex) =>
          expect(clearKWh).toBeGreaterThanOrEqual(typicalKWh[monthIndex]),
        )
      }),
      { seed: 5, numRuns: 60 },
    )
  })

  test('every figure is finite and not negative', () => {
    fc.assert(
      fc.property(siteArbitrary, fc.boolean(), (site, clearSky) => {
        const figures = listNumbers(computeSiteReport({ ...site, clearSky }))
        expect(figures.filter((figure) => !(figure >= 0 && figure < Infinity))).toEqual([])
      }),
      { seed: 6, numRuns: 40 },
    )
  })

  test('shade never adds energy, and no month exceeds the peak that scales the chart', () => {
    fc.assert(
      fc.property(siteArbitrary, fc.boolean(), (site, clearSky) => {
        const report = computeSiteReport({ ...site, clearSky })
        report.monthlyUnshadedKWh.forEach((openKWh, monthIndex) => {
          expect(report.monthlyKWh[monthIndex]).toBeLessThanOrEqual(openKWh + 1e-6)
          expect(openKWh).toBeLessThanOrEqual(report.peakMonthlyKWh * 1.01)
        })
      }),
      { seed: 7, numRuns: 40 },
    )
  })
})

describe('user cases', () => {
  const location = { lat: 45, lon: 8 }
  const southFace = { tiltDeg: 35, azimuthDeg: 180, kWp: 8 }

  test('East and west roofs', () => {
    const roofFaces = [90, 270].map((azimuthDeg) => ({ tiltDeg: 35, azimuthDeg, kWp: 4 }))
    const southKWh = createReport({ ...location, roofFaces: [southFace] }).yearlyKWh
    const sharePct = (100 * createReport({ ...location, roofFaces }).yearlyKWh) / southKWh
    // An isotropic sky favours east and west by a few points, and the climate grid can change.
    expect(Math.abs(sharePct - 79)).toBeLessThan(4)
  })

  test('Low shade overstated', () => {
    const obstruction = createUniformObstruction(15)
    const { shadeLossPct } = createReport({ ...location, obstruction, roofFaces: [southFace] })
    expect(Math.abs(shadeLossPct - 8)).toBeLessThan(2)
  })
})

test('the total is the sum of the roof faces', () => {
  const roofFaces = [
    { tiltDeg: 20, azimuthDeg: 100, kWp: 3 },
    { tiltDeg: 50, azimuthDeg: 250, kWp: 2 },
  ]
  const faceKWh = roofFaces.map((face) => createReport({ roofFaces: [face] }).monthlyKWh[3])
  expect(createReport({ roofFaces }).monthlyKWh[3]).toBeCloseTo(sumValues(faceKWh))
})

test('value is kWh times the price', () => {
  const { yearlyKWh, yearlyValue } = createReport({ pricePerKWh: 0.1 })
  expect(yearlyValue).toBe(yearlyKWh / 10)
})

test('with a self-use share the rest earns the export price', () => {
  const report = createReport({ pricePerKWh: 0.25, selfUsePct: 25, exportPricePerKWh: 0.05 })
  expect(report.yearlyValue).toBe(report.yearlyKWh / 10)
})

test.each([
  [7423.7, 7420],
  [123456, 123000],
  [87.6, 88],
  [-0.2, 0],
])('%d is rounded to %d', (value, expected) => {
  expect(roundEstimate(value)).toBe(expected)
})

test('the likely range is 10% either way', () => {
  expect(getLikelyRange(7420)).toEqual([6680, 8160])
})

test('there is no gap at the optimum', () => {
  const obstruction = createJaggedObstruction()
  const { optimum } = createReport({ obstruction })
  const report = createReport({ obstruction, roofFaces: [{ ...optimum, kWp: 5 }] })
  expect(report.optimumGapPct).toBeCloseTo(0, 6)
  expect(report.isAtOptimum).toBe(true)
})

test('TSRF is the yield as a share of the unshaded optimum', () => {
  const best = createReport({ roofFaces: [{ ...createReport().optimum, kWp: 5 }] })
  const report = createReport({
    obstruction: createJaggedObstruction(),
    roofFaces: [{ tiltDeg: 20, azimuthDeg: 120, kWp: 5 }],
  })
  expect(report.tsrfPct).toBeCloseTo(
    (100 * sumValues(report.monthlyKWh)) / sumValues(best.monthlyKWh),
  )
  expect(report.solarAccessPct).toBeCloseTo(100 - report.shadeLossPct)
})

test('clear sky changes neither the optimum nor the shade metrics', () => {
  const obstruction = createJaggedObstruction()
  const { optimum, solarAccessPct, tofPct } = createReport({ obstruction })
  const clearReport = createReport({ obstruction, clearSky: true })
  expect(clearReport).toMatchObject({ optimum, solarAccessPct, tofPct })
})

test.each([
  ['no scan', createEmptyObstruction(), [true, true, true]],
  ['a narrow scan', createWallObstruction(150, 210, 10), [false, true, true]],
  ['a scan of the wrong side', createWallObstruction(0, 130, 10), [false, false, true]],
  ['a scan of the sun path', createWallObstruction(55, 305, 10), [false, false, false]],
])('%s sets the coverage flags', (_name, obstruction, expected) => {
  const { isUnscanned, isPartlyMapped, isUpperBound } = createReport({ obstruction })
  expect([isUnscanned, isPartlyMapped, isUpperBound]).toEqual(expected)
})

test('the estimate for the list ignores the clear-sky view', () => {
  const { yearlyKWh } = createReport()
  const estimate = computeYearlyEstimate(createSiteFixture({ clearSky: true }))
  expect(estimate).toEqual({ yearlyKWh, isUpperBound: false })
})

test.each([
  [{ lat: 48.14, lon: 11.58 }, 180, 37],
  [{ lat: -33.87, lon: 151.21 }, 0, 28],
  [{ lat: 1.35, lon: 103.8 }, 180, 0],
])('a new site at %o faces the equator', (location, expectedAzimuthDeg, expectedTiltDeg) => {
  const { tiltDeg, azimuthDeg } = getDefaultOrientation(location)
  expect(azimuthDeg).toBe(expectedAzimuthDeg)
  expect(Math.abs(tiltDeg - expectedTiltDeg)).toBeLessThanOrEqual(7)
})
