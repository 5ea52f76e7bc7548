import * as fc from 'fast-check'
import {
  addDays,
  getDayBounds,
  getInstant,
  getLocalDate,
  getLocalMinutes,
  getUtcOffsetMinutes,
  listTimeZones,
  resolveTimeZone,
} from '../../../utils/astronomy/localTime'
import { createMonthGrid, getMonthStart } from '../../../utils/astronomy/monthGrid'
import { MS_PER_HOUR } from '../../../utils/calendar'

test.each([
  ['Europe/Berlin', '2027-03-28', '2027-03-27T23:00:00Z', 23],
  ['Europe/Berlin', '2027-10-31', '2027-10-30T22:00:00Z', 25],
  ['America/Santiago', '2024-09-08', '2024-09-08T04:00:00Z', 23],
  ['America/Havana', '2024-11-03', '2024-11-03T04:00:00Z', 25],
  ['Australia/Lord_Howe', '2024-10-06', '2024-10-05T13:30:00Z', 23.5],
  ['Pacific/Kiritimati', '2027-01-01', '2026-12-31T10:00:00Z', 24],
])(
  'in %s, %s starts at %s and lasts %d hours',
  (timeZone, localDate, expectedStart, expectedHours) => {
    const { start, end } = getDayBounds(localDate, timeZone)
    expect(start).toEqual(new Date(expectedStart))
    expect((end - start) / MS_PER_HOUR).toBe(expectedHours)
  },
)

test('day bounds contain exactly the instants of that local date, in any zone', () => {
  fc.assert(
    fc.property(fc.constantFrom(...listTimeZones()), fc.nat(7000), (timeZone, dayCount) => {
      const localDate = addDays('2020-01-01', dayCount)
      const { start, end } = getDayBounds(localDate, timeZone)
      const localDates = [start - 1, start, end - 1, end].map((timeMs) =>
        getLocalDate(new Date(timeMs), timeZone),
      )
      expect(localDates).toEqual([
        addDays(localDate, -1),
        localDate,
        localDate,
        addDays(localDate, 1),
      ])
    }),
    { seed: 2, numRuns: 1000 },
  )
})

test('a wall-clock time that a clock change skips moves forward', () => {
  expect(getLocalMinutes(getInstant('2027-03-28', 150, 'Europe/Berlin'), 'Europe/Berlin')).toBe(210)
})

test('offsets are positive east of Greenwich', () => {
  expect(getUtcOffsetMinutes(new Date('2027-01-01'), 'Asia/Kathmandu')).toBe(345)
})

test('an unknown zone throws an error that names it', () => {
  expect(() => getLocalDate(new Date(0), 'Mars/Olympus')).toThrow('"Mars/Olympus"')
})

test('resolveTimeZone replaces an unknown zone with the zone at the coordinates', () => {
  expect(resolveTimeZone({ lat: 35.01, lon: 135.77, timeZone: 'GMT+09:00' })).toBe('Asia/Tokyo')
})

describe('month grid', () => {
  test.each([
    [0, 2],
    [1, 1],
    [6, 3],
  ])(
    'with first weekday %d, Tuesday 1 February 2028 is in column %d',
    (firstWeekday, expectedColumn) => {
      expect(createMonthGrid('2028-02-01', firstWeekday)[0].indexOf('2028-02-01')).toBe(
        expectedColumn,
      )
    },
  )

  test('February of a leap year has 29 cells', () => {
    expect(createMonthGrid('2028-02-01', 1).flat().filter(Boolean)).toHaveLength(29)
  })

  test('stepping from the 31st does not skip a short month', () => {
    expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01')
  })

  test('stepping stops at the last supported month', () => {
    expect(getMonthStart('2100-06-15', 12)).toBe('2100-12-01')
  })
})
