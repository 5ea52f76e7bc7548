import * as fc from 'fast-check'
import { parseDecimal } from '../../../utils/input/decimal'
import { createLocalization, GERMAN_SEPARATORS } from '../../support/localization'

const { formatter } = createLocalization()
const { formatter: germanRegion } = createLocalization({ locale: GERMAN_SEPARATORS })

test("numbers use the region's separators, whatever the language", () => {
  expect(germanRegion.formatNumber(1234567.891, 2)).toBe('1.234.567,89')
})

test('a negative value that rounds to zero has no sign', () => {
  expect(formatter.formatNumber(-0.04, 1)).toBe('0.0')
})

test('an estimate keeps three significant digits', () => {
  expect(formatter.formatEstimate(7423.6)).toBe('7,420')
})

test.each([
  [0.3, '€0.30'],
  [0.0795, '€0.0795'],
])('the price %d is shown as %s', (price, expectedText) => {
  expect(formatter.formatPrice(price)).toBe(expectedText)
})

test('a currency made of letters is spaced from the amount', () => {
  expect(createLocalization({ currency: 'CHF' }).formatter.formatMoney(1200)).toBe('CHF\u00a01,200')
})

test('a bearing that rounds to 360° is north', () => {
  expect(formatter.formatBearing(359.7)).toBe('0°\u00a0N')
})

test('coordinates name their hemispheres', () => {
  expect(formatter.formatCoordinates({ lat: -33.87, lon: -70.5 })).toBe(
    '33.870°\u00a0S, 70.500°\u00a0W',
  )
})

test('an approximate fix is not shown as exact', () => {
  expect(formatter.formatCoordinates({ lat: 48.137, lon: 11.575, isApproximate: true })).toBe(
    '≈\u00a048.1°\u00a0N, 11.6°\u00a0E',
  )
})

test("a field's text parses back to its value in either region", () => {
  const valueArbitrary = fc.integer({ min: 0, max: 10_000_000 }).map((value) => value / 1000)
  fc.assert(
    fc.property(valueArbitrary, fc.constantFrom(formatter, germanRegion), (value, region) => {
      expect(parseDecimal(region.formatEditableNumber(value), region.decimalSeparator)).toBe(value)
    }),
    { seed: 1 },
  )
})
