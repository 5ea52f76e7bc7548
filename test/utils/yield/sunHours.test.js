import { sumValues } from '../../../utils/arrays'
import { createEmptyObstruction } from '../../../utils/shade/obstruction'
import { computeSunHours, getSunExposure } from '../../../utils/yield/sunHours'
import { getSunPathWeights, getUnscannedSunPathPct } from '../../../utils/yield/sunPathCoverage'
import { computeSunTimetable } from '../../../utils/yield/sunTimetable'
import { createUniformObstruction, createWallObstruction } from '../../fixtures/obstructions'
import { PIEDMONT, SYDNEY } from '../../fixtures/pvlibSites'
import { createSiteFixture } from '../../fixtures/sites'

const [JANUARY, JUNE, DECEMBER] = [0, 5, 11]

describe('computeSunHours', () => {
  // The mean year ignores the longitude, which shifts Sydney's dates by almost half a day.
  test.each([
    ['Piedmont', 0.1, PIEDMONT],
    ['Sydney', 0.15, SYDNEY],
  ])('every month behind a wall in %s is within %d h of pvlib', (_name, maxErrorHours, site) => {
    computeSunHours(site.lat, site.obstructions.wall).forEach(({ hoursPerDay }, monthIndex) =>
      expect(Math.abs(hoursPerDay - site.wallSunHoursPerDay[monthIndex])).toBeLessThan(
        maxErrorHours,
      ),
    )
  })

  test('polar day has 24 hours and polar night none', () => {
    const months = computeSunHours(78, createEmptyObstruction())
    expect(months[JUNE].hoursPerDay).toBeCloseTo(24)
    expect(months[DECEMBER]).toMatchObject({ hoursPerDay: 0, isPolarNight: true })
  })

  test('under an overhang at 30°, London has more sun in December than in June', () => {
    const obstruction = createUniformObstruction(0, { ceiling: new Array(360).fill(30) })
    const months = computeSunHours(51.5, obstruction)
    expect(months[JUNE].hoursPerDay).toBeCloseTo(6.95, 1)
    expect(months[DECEMBER].hoursPerDay).toBeCloseTo(7.7, 1)
  })

  test('sun through leafless trees counts half', () => {
    const months = computeSunHours(
      45,
      createUniformObstruction(90, { deciduous: new Array(360).fill(true) }),
    )
    const openMonths = computeSunHours(45, createEmptyObstruction())
    expect(months[JANUARY].hoursPerDay).toBeCloseTo(openMonths[JANUARY].hoursPerDay / 2)
    expect(months[JUNE].hoursPerDay).toBe(0)
  })
})

test.each([
  [6, 'fullSun'],
  [5.96, 'fullSun'],
  [5.9, 'partShade'],
  [3, 'partShade'],
  [2.9, 'shade'],
])('%d hours a day is %s', (hoursPerDay, expected) => {
  expect(getSunExposure(hoursPerDay)).toBe(expected)
})

describe('computeSunTimetable', () => {
  function getDaylight(location, monthIndex) {
    const { periods } = computeSunTimetable(createSiteFixture(location), 2027)[monthIndex]
    return { startHour: periods[0].startMinutes / 60, endHour: periods.at(-1).endMinutes / 60 }
  }

  test.each([
    ['Munich in summer time', { lat: 48.14, lon: 11.58, timeZone: 'Europe/Berlin' }, JUNE, 13.23],
    [
      'Munich in winter time',
      { lat: 48.14, lon: 11.58, timeZone: 'Europe/Berlin' },
      JANUARY,
      12.38,
    ],
    ['Kiritimati', { lat: 1.87, lon: -157.4, timeZone: 'Pacific/Kiritimati' }, JUNE, 12.5],
  ])(
    'centres the day on the clock time of solar noon in %s',
    (_name, location, month, noonHour) => {
      const { startHour, endHour } = getDaylight(location, month)
      expect(Math.abs((startHour + endHour) / 2 - noonHour)).toBeLessThan(0.1)
    },
  )

  test('polar day spans the whole clock', () => {
    const location = { lat: 78.2, lon: 15.6, timeZone: 'Arctic/Longyearbyen' }
    expect(getDaylight(location, JUNE)).toEqual({ startHour: 0, endHour: 24 })
  })

  test('a wall in the east shades the morning', () => {
    const site = createSiteFixture({ obstruction: createWallObstruction(0, 179, 90) })
    const { periods } = computeSunTimetable(site, 2027)[JANUARY]
    expect(periods.map(({ light }) => light)).toEqual(['shade', 'sun'])
  })
})

describe('sun path coverage', () => {
  test.each([-90, -34, 0, 48, 90])('the weights at latitude %d add up to 1', (lat) => {
    expect(sumValues(getSunPathWeights(lat))).toBeCloseTo(1)
  })

  test('a scan of the eastern half leaves half of the path', () => {
    const { horizon } = createWallObstruction(0, 179, 10)
    expect(Math.round(getUnscannedSunPathPct(horizon, 48))).toBe(50)
  })

  test('a scan of the equator side covers the path in its own hemisphere only', () => {
    const { horizon } = createWallObstruction(50, 310, 10)
    expect(getUnscannedSunPathPct(horizon, 48)).toBe(0)
    expect(getUnscannedSunPathPct(horizon, -48)).toBeGreaterThan(30)
  })
})
