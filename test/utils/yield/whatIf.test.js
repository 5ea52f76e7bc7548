import { computeSiteReport } from '../../../utils/yield/siteReport'
import { compareObstruction } from '../../../utils/yield/whatIf'
import { createUniformObstruction } from '../../fixtures/obstructions'
import { createSiteFixture } from '../../fixtures/sites'

const site = createSiteFixture({ obstruction: createUniformObstruction(30), pricePerKWh: 0.1 })

test('a lower skyline gains the difference between the two reports', () => {
  const obstruction = createUniformObstruction(10)
  const before = computeSiteReport(site)
  const after = computeSiteReport({ ...site, obstruction })
  const result = compareObstruction(site, obstruction)

  expect(Math.abs(result.gainedKWh - (after.yearlyKWh - before.yearlyKWh))).toBeLessThan(20)
  expect(result.gainedValue).toBe(Math.round(result.gainedKWh / 10))
  expect(result.gainedSunHoursPerDay[11]).toBeCloseTo(after.sunHoursPerDay[11])
})

test('an equal skyline gains nothing', () => {
  const result = compareObstruction(site, createUniformObstruction(30))
  expect(result).toMatchObject({ gainedKWh: 0, gainedValue: 0, gainedSunHoursPerYear: 0 })
})

test('a higher skyline is a loss', () => {
  expect(compareObstruction(site, createUniformObstruction(40)).gainedKWh).toBeLessThan(0)
})
