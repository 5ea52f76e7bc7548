import { getMagneticField } from '../../../utils/orientation/declination'

const SEATTLE = { lat: 47.6, lon: -122.3 }
const DATE = new Date('2027-01-15')

test.each([
  ['Seattle', SEATTLE, 15],
  ['Cape Town', { lat: -33.92, lon: 18.42 }, -27],
])('the declination in %s matches the chart', (_name, location, expectedDeg) => {
  expect(getMagneticField(location, DATE).declinationDeg).toBeCloseTo(expectedDeg, 0)
})

test('the field strength is in microtesla', () => {
  expect(getMagneticField(SEATTLE, DATE).strengthMicrotesla).toBeCloseTo(53, -0.5)
})

test.each(['2029-12-01', '2040-06-01', '1970-01-01'])(
  'the date %s, outside the model, gives its nearest field',
  (date) => {
    const { declinationDeg } = getMagneticField(SEATTLE, new Date(date))
    expect(Math.abs(declinationDeg - 15)).toBeLessThan(1.5)
  },
)

test.each([90, -90])('the field at latitude %s is finite', (lat) => {
  expect(Object.values(getMagneticField({ lat, lon: 0 }, DATE)).every(Number.isFinite)).toBe(true)
})
