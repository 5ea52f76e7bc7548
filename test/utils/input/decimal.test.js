import * as fc from 'fast-check'

import { parseDecimal } from '../../../utils/input/decimal'

const SEPARATORS = ['.', ',']
const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 }

describe('parseDecimal', () => {
  test('Decimal comma: a German region reads both separators', () => {
    expect(['0,32', '0.32', '9,8'].map((text) => parseDecimal(text, ','))).toEqual([
      0.32, 0.32, 9.8,
    ])
  })

  test.each([
    ['1 000', 1000],
    ['1\u00a0000,5', 1000.5],
    ['1\u202f234.567', 1234.567],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['1.234.567', 1234567],
    ['12’500.50', 12500.5],
    ['1,25,000', 125000],
    ['0.325', 0.325],
    ['0,325', 0.325],
    ['1234,567', 1234.567],
    [',5', 0.5],
    ['5.', 5],
    ['€0.32', 0.32],
    ['0,32 €/kWh', 0.32],
    ['R$ 0,95', 0.95],
    ["CHF 12'000.–", 12000],
    ['12.000,- €', 12000],
    ['1,10 zł', 1.1],
    ['9,8 kWp', 9.8],
    ['8 400 kWh/year', 8400],
    ['30%', 30],
    ['35°', 35],
    ['−12 m', -12],
    ['-€3', -3],
    ['-0', 0],
    ['\u200e 42 ', 42],
    ['٠٫٣٢', 0.32],
  ])('reads %j as %d in every region', (text, expected) => {
    expect(SEPARATORS.map((separator) => parseDecimal(text, separator))).toEqual([
      expected,
      expected,
    ])
  })

  test.each([
    ['1.234', '.', 1.234],
    ['1.234', ',', 1234],
    ['1,234', '.', 1234],
    ['1,234', ',', 1.234],
  ])('reads %j with the regional separator %j as %d', (text, separator, expected) => {
    expect(parseDecimal(text, separator)).toBe(expected)
  })

  test.each([
    ...['', ' ', '.', '-', '€', 'abc', '1e3', '0x10', 'Infinity', '--1', '3-4', '1/2', '5²'],
    ...['1,2,3', '1.2.3', '1..2', '1 2', '12 34', '1.23,4', '1,234.5.6', '0.123.456', '1, 5'],
    ...['32 ct', '28p', '5k', '€5m', '9800 W', '8 MWh', '90 €/MWh', '9'.repeat(400)],
  ])('rejects %j', (text) => {
    expect(SEPARATORS.map((separator) => parseDecimal(text, separator))).toEqual([null, null])
  })

  test('reads an amount in any grouping style, whatever the region', () => {
    const styles = [',.', '.,', ' ,', '\u00a0,', '\u202f,', '’.', ' .']
    fc.assert(
      fc.property(
        fc.nat(1e11),
        fc.constantFrom(...styles),
        fc.constantFrom(...SEPARATORS),
        (centCount, [groupSeparator, decimalSeparator], regionSeparator) => {
          const [whole, fraction] = (centCount / 100).toFixed(2).split('.')
          const grouped = whole.replace(/\B(?=(\d{3})+$)/g, groupSeparator)
          const text = grouped + decimalSeparator + fraction
          expect(parseDecimal(text, regionSeparator)).toBe(centCount / 100)
        },
      ),
      PROPERTY_OPTIONS,
    )
  })

  test('returns null or a finite number for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,' -+€e") }), (text) => {
        const value = parseDecimal(text, ',')
        expect(value === null || Number.isFinite(value)).toBe(true)
      }),
      PROPERTY_OPTIONS,
    )
  })
})
