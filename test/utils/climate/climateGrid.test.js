// These tests hold for the modelled and for the imported grid.

import * as fc from 'fast-check'
import { sumValues } from '../../../utils/arrays'
import { getClimateProvenance, getMonthlyClimate } from '../../../utils/climate/climateGrid'
import { LAYER_CODECS } from '../../../utils/climate/gridFormat'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 }

function createNumberArbitrary(min, max) {
  return fc.double({ min, max, noNaN: true })
}

function getMonthlyGhi(lat, lon) {
  return getMonthlyClimate({ lat, lon }).map(({ ghi }) => ghi)
}

test.each([
  ['Berlin', 52.5, 13.4, 2.9],
  ['Phoenix', 33.4, -112, 5.8],
  ['Sydney', -33.9, 151.2, 4.6],
  ['Singapore', 1.35, 103.8, 4.6],
])('%s is within 10%% of its published annual mean', (_name, lat, lon, expectedGhi) => {
  const meanGhi = sumValues(getMonthlyGhi(lat, lon)) / 12

  expect(Math.abs(meanGhi / expectedGhi - 1)).toBeLessThan(0.1)
})

test('the seasons are opposite in the two hemispheres', () => {
  const northernGhi = getMonthlyGhi(45, 10)
  const southernGhi = getMonthlyGhi(-45, 170)

  expect(northernGhi[5]).toBeGreaterThan(3 * northernGhi[11])
  expect(southernGhi[11]).toBeGreaterThan(3 * southernGhi[5])
})

test('polar night has no irradiation', () => {
  expect(getMonthlyGhi(90, 0)[11]).toBe(0)
  expect(getMonthlyGhi(-90, 0)[5]).toBe(0)
})

test('every location has 12 months with 0 <= ghi <= clearSkyGhi', () => {
  fc.assert(
    fc.property(createNumberArbitrary(-90, 90), createNumberArbitrary(-180, 180), (lat, lon) => {
      const months = getMonthlyClimate({ lat, lon })
      return (
        months.length === 12 &&
        months.every(({ ghi, clearSkyGhi }) => ghi >= 0 && ghi <= clearSkyGhi)
      )
    }),
    PROPERTY_OPTIONS,
  )
})

test('quantization changes irradiation from 0.5 kWh/m²/day by less than 1%', () => {
  const { max, encodeValue, decodeValue } = LAYER_CODECS.ghi

  for (let value = 0.5; value <= max; value += 0.001) {
    expect(Math.abs(decodeValue(encodeValue(value)) / value - 1)).toBeLessThan(0.01)
  }
})

test('the grid records its provenance', () => {
  expect(getClimateProvenance()).toMatchObject({
    id: expect.stringMatching(/^[0-9a-f]{12}$/),
    kind: expect.stringMatching(/^(modelled|satellite)$/),
    source: expect.any(String),
    credits: expect.arrayContaining([expect.any(String)]),
  })
})
