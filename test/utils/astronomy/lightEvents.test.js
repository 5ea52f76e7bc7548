import { execFileSync } from 'node:child_process'
import * as fc from 'fast-check'
import { createRange } from '../../../utils/arrays'
import { findCrossings, sampleCurve } from '../../../utils/astronomy/crossings'
import { findLightEvents } from '../../../utils/astronomy/lightEvents'
import {
  addDays,
  getDayBounds,
  getLocalDate,
  getLocalMinutes,
} from '../../../utils/astronomy/localTime'
import {
  getMoonLimbElevation,
  getSunPosition,
  SUNRISE_ELEVATION_DEG,
} from '../../../utils/astronomy/positions'
import { MS_PER_DAY, MS_PER_MINUTE } from '../../../utils/calendar'

const TOLERANCE_MINUTES = 2

function findDates(day, eventType) {
  return findLightEvents(day)
    .filter(({ type }) => type === eventType)
    .map(({ date }) => date)
}

function expectEventAt(day, eventType, expectedTime) {
  const [hour, minute] = expectedTime.split(':').map(Number)
  const dates = findDates(day, eventType)
  expect(dates.map((date) => getLocalDate(date, day.timeZone))).toEqual([day.localDate])
  expect(Math.abs(getLocalMinutes(dates[0], day.timeZone) - hour * 60 - minute)).toBeLessThan(
    TOLERANCE_MINUTES,
  )
}

test('Wrong day for a remote site: the events fall on the local date', () => {
  const day = { lat: -33.876, lon: 151.207, timeZone: 'Australia/Sydney', localDate: '2015-03-15' }
  expectEventAt(day, 'sunrise', '06:54')
  expectEventAt(day, 'sunset', '19:14')
})

describe("Times follow the phone's zone", () => {
  const day = { lat: 35.01, lon: 135.77, timeZone: 'Asia/Tokyo', localDate: '2027-04-03' }

  test("the times are in the site's zone", () => {
    expectEventAt(day, 'sunrise', '05:42')
    expectEventAt(day, 'sunset', '18:19')
    expectEventAt(day, 'eveningGoldenHourStart', '17:46')
    expectEventAt(day, 'eveningGoldenHourEnd', '18:35')
  })

  // Jest's sandbox ignores assignments to process.env.TZ, so each zone needs its own process.
  test.each(['Europe/Berlin', 'Asia/Tokyo'])(
    'a device in %s gets the same events',
    (deviceTimeZone) => {
      const source = `
      const { findLightEvents } = require('./utils/astronomy/lightEvents')
      console.log(JSON.stringify(findLightEvents(${JSON.stringify(day)})))`
      const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', source], {
        env: { ...process.env, TZ: deviceTimeZone },
        encoding: 'utf8',
      })
      expect(output.trim()).toBe(JSON.stringify(findLightEvents(day)))
    },
  )
})

test('Invalid date near the polar circle: golden light, and no sunset or blue hour', () => {
  const day = { lat: 66.096, lon: 29.715, timeZone: 'Europe/Helsinki', localDate: '2020-06-11' }
  expect(
    ['sunrise', 'sunset', 'eveningGoldenHourEnd'].flatMap((type) => findDates(day, type)),
  ).toEqual([])
  expectEventAt(day, 'morningGoldenHourEnd', '04:09')
  expectEventAt(day, 'eveningGoldenHourStart', '21:54')
})

test('Polar night hides real light: golden light without a sunrise', () => {
  const day = { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo', localDate: '2027-12-21' }
  expect(findDates(day, 'sunrise')).toEqual([])
  expectEventAt(day, 'morningGoldenHourStart', '10:30')
  expectEventAt(day, 'eveningGoldenHourEnd', '12:55')
})

test('the pole has one solar noon a day', () => {
  expect(
    findDates({ lat: 90, lon: 0, timeZone: 'UTC', localDate: '2027-03-18' }, 'solarNoon'),
  ).toHaveLength(1)
})

test.each([7, 700, 1433])('two crossings 40 s apart are found at minute %d', (peakMinute) => {
  const peakMs = peakMinute * MS_PER_MINUTE
  const getValue = (date) => Math.cos((2 * Math.PI * (date - peakMs)) / MS_PER_DAY)
  const curve = sampleCurve(getValue, { start: new Date(0), end: new Date(MS_PER_DAY) })
  const crossings = findCrossings(curve, getValue(peakMs + 20_000))
  expect(crossings.map(({ date }) => Math.round((date - peakMs) / 1000))).toEqual([-20, 20])
})

test('at high latitudes, rises and sets agree with a scan of every minute', () => {
  function countSignChanges(getValue, { start }) {
    const signs = createRange(1441).map(
      (minute) => getValue(new Date(start.getTime() + minute * MS_PER_MINUTE)) >= 0,
    )
    return signs.filter((sign, index) => index > 0 && sign !== signs[index - 1]).length
  }
  fc.assert(
    fc.property(
      fc.integer({ min: 600, max: 900 }),
      fc.integer({ min: -180, max: 180 }),
      fc.nat(3650),
      (latTenths, lon, dayCount) => {
        const day = {
          lat: latTenths / 10,
          lon,
          timeZone: 'UTC',
          localDate: addDays('2025-01-01', dayCount),
        }
        const bounds = getDayBounds(day.localDate, day.timeZone)
        const countEvents = (pattern) =>
          findLightEvents(day).filter(({ type }) => pattern.test(type)).length
        expect(countEvents(/^sun/)).toBe(
          countSignChanges(
            (date) => getSunPosition(date, day).elevationDeg - SUNRISE_ELEVATION_DEG,
            bounds,
          ),
        )
        expect(countEvents(/^moon/)).toBe(
          countSignChanges((date) => getMoonLimbElevation(date, day), bounds),
        )
      },
    ),
    { seed: 3, numRuns: 30 },
  )
})
