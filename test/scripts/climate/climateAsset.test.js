import {
  createLayer,
  encodeClimateAsset,
  getCellIndex,
} from '../../../scripts/climate/climateAsset'
import { interpolateClimate } from '../../../utils/climate/interpolation'

/** A grid of 2 kWh/m²/day under a clear sky of 8, with `cells` of [location, ghi] overriding it. */
function encodeGrid(cells) {
  const ghi = createLayer().fill(2)
  for (const [location, value] of cells) {
    ghi.fill(value, getCellIndex(location) * 12, (getCellIndex(location) + 1) * 12)
  }
  const provenance = { kind: 'modelled' }
  return encodeClimateAsset({ provenance, ghi, clearSkyGhi: createLayer().fill(8), tempC: null })
}

const asset = encodeGrid([
  [{ lat: 10.5, lon: 20.5 }, 6],
  [{ lat: 0.5, lon: 179.5 }, 4],
  [{ lat: 89.5, lon: 0.5 }, 9],
  [{ lat: -89.5, lon: 0.5 }, 0],
])

test.each([
  ['a cell centre', 10.5, 20.5, 6],
  ['the midpoint of two centres', 10.5, 21, 4],
  ['the corner of four cells', 11, 21, 3],
  ['180° E', 0.5, 180, 3],
  ['180° W', 0.5, -180, 3],
  ['the first column west of its centre', 0.5, -179.75, 2.5],
  ['the north pole', 90, 0.5, 9],
  ['the south pole', -90, 0.5, 0],
])('a lookup at %s reads the encoded value', (_name, lat, lon, expectedGhi) => {
  const [january] = interpolateClimate(asset, { lat, lon })

  expect(Math.abs(january.ghi - expectedGhi)).toBeLessThanOrEqual(0.01 * expectedGhi)
})

test('clearSkyGhi is raised to ghi', () => {
  const [january] = interpolateClimate(asset, { lat: 89.5, lon: 0.5 })

  expect(january.clearSkyGhi).toBe(january.ghi)
})

test('tempC is null without a temperature layer', () => {
  expect(interpolateClimate(asset, { lat: 0, lon: 0 })[0].tempC).toBeNull()
})

test('the id changes with the data', () => {
  expect(encodeGrid([]).provenance.id).not.toBe(asset.provenance.id)
})

test.each([
  [NaN, 'ghi at lat 10.5, lon 20.5, month 1 is missing'],
  [-1, 'ghi at lat 10.5, lon 20.5, month 1 is -1, outside 0 to 13.5'],
])('the value %d is rejected with its position', (value, message) => {
  expect(() => encodeGrid([[{ lat: 10.5, lon: 20.5 }, value]])).toThrow(message)
})
