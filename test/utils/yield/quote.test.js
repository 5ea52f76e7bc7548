import { checkQuote } from '../../../utils/yield/quote'
import { createUniformObstruction } from '../../fixtures/obstructions'
import { createSiteFixture } from '../../fixtures/sites'

const site = createSiteFixture()
const { yearlyKWh, likelyRangeKWh } = checkQuote(site)
const [lowKWh, highKWh] = likelyRangeKWh

test.each([
  ['below', lowKWh - 1],
  ['within', lowKWh],
  ['within', highKWh],
  ['above', highKWh + 1],
])('a quote is %s the displayed range at %d kWh', (expected, quotedYearlyKWh) => {
  expect(checkQuote({ ...site, quotedYearlyKWh }).verdict).toBe(expected)
})

test('the clear-sky view does not change the check', () => {
  const quotedSite = { ...site, quotedYearlyKWh: highKWh + 1, quotedPrice: 9000 }
  expect(checkQuote({ ...quotedSite, clearSky: true })).toEqual(checkQuote(quotedSite))
})

test('gives cost per kWp, and payback on the estimate and on the quoted energy', () => {
  const result = checkQuote({ ...site, quotedPrice: 9000, quotedYearlyKWh: 10_000 })
  expect(result.costPerKWp).toBe(1800)
  expect(result.paybackYears).toBeCloseTo(9000 / (yearlyKWh * 0.3))
  expect(result.quotedPaybackYears).toBeCloseTo(3)
})

test('has no result without a quote', () => {
  expect(checkQuote(site)).toMatchObject({ verdict: null, costPerKWp: null, paybackYears: null })
})

test.each([
  ['energy is worth nothing', { pricePerKWh: 0 }],
  [
    'there is no energy',
    {
      obstruction: createUniformObstruction(90),
      roofFaces: [{ tiltDeg: 0, azimuthDeg: 0, kWp: 5 }],
    },
  ],
])('has no payback when %s', (_name, changes) => {
  expect(checkQuote({ ...site, quotedPrice: 9000, ...changes }).paybackYears).toBeNull()
})
