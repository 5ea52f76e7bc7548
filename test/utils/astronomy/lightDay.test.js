import { computeLightDay } from '../../../utils/astronomy/lightDay'
import { getLightOutlook } from '../../../utils/astronomy/lightOutlook'
import { MS_PER_HOUR } from '../../../utils/calendar'
import {
  formatMissingMoonEvent,
  formatOutlook,
  formatPeriod,
} from '../../../utils/format/lightText'
import { AZIMUTH_COUNT, createEmptyObstruction } from '../../../utils/shade/obstruction'
import { createLocalization } from '../../support/localization'

const LONDON = { lat: 51.5, lon: -0.1, timeZone: 'Europe/London' }
const MUNICH = { lat: 48.14, lon: 11.58, timeZone: 'Europe/Berlin' }
const TROMSO = { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' }
const POLE = { lat: 90, lon: 0, timeZone: 'UTC' }
const { translate, formatter } = createLocalization()

function createProfile(value) {
  return new Array(AZIMUTH_COUNT).fill(value)
}

function computeShadedDay(changes, localDate = '2027-02-20', location = MUNICH) {
  return computeLightDay({
    location,
    localDate,
    obstruction: { ...createEmptyObstruction(), ...changes },
  })
}

function selectGoldenHours(day) {
  return day.timeline.filter(({ type }) => type === 'goldenHour')
}

describe('daylight', () => {
  test.each([
    [MUNICH, '2027-02-20', null, 10.5],
    [TROMSO, '2027-06-21', 'polarDay', 24],
    [TROMSO, '2027-12-21', 'polarNight', 0],
  ])(
    'at %j on %s has polar state %s and lasts %d h',
    (location, localDate, expectedState, expectedHours) => {
      const { polarState, daylightMs } = computeLightDay({ location, localDate })
      expect(polarState).toBe(expectedState)
      expect(daylightMs / MS_PER_HOUR).toBeCloseTo(expectedHours, 1)
    },
  )

  test('counts both parts of a day whose sunset precedes its sunrise', () => {
    const location = { lat: 64.15, lon: -21.94, timeZone: 'Atlantic/Reykjavik' }
    const { horizonEvents, daylightMs } = computeLightDay({ location, localDate: '2027-06-21' })
    expect(horizonEvents.map(({ type }) => type)).toEqual(['sunset', 'sunrise'])
    expect(daylightMs / MS_PER_HOUR).toBeCloseTo(21.15, 1)
  })
})

test('golden light across midnight reads "until" and "from"', () => {
  const location = { lat: 66.096, lon: 29.715, timeZone: 'Europe/Helsinki' }
  const texts = selectGoldenHours(computeLightDay({ location, localDate: '2020-06-11' })).map(
    ({ period }) => formatPeriod(period, { translate, formatter, timeZone: location.timeZone }),
  )
  expect(texts).toEqual([
    expect.stringMatching(/^until 04:(09|10)$/),
    expect.stringMatching(/^from 21:5[45]$/),
  ])
})

test('London has no astronomical darkness in June', () => {
  expect(computeLightDay({ location: LONDON, localDate: '2027-06-21' }).darkPeriods).toEqual([])
})

test.each([
  [MUNICH, '2027-02-20', null],
  [MUNICH, '2027-02-26', 'No moonrise on this day'],
  [{ ...TROMSO, lat: 80 }, '2025-06-11', 'Moon does not rise'],
  [{ ...TROMSO, lat: 80 }, '2025-06-25', 'Moon does not set'],
])('the moon note at %j on %s is %j', (location, localDate, expectedText) => {
  expect(formatMissingMoonEvent(computeLightDay({ location, localDate }).moon, translate)).toBe(
    expectedText,
  )
})

describe('direct sun', () => {
  // PyEphem, geometric elevation between 0° and 30°. With refraction it gives 7.13 h and 7.75 h.
  test.each([
    ['2027-06-21', 6.97],
    ['2027-12-21', 7.59],
  ])(
    'Overhang: with everything above 30° blocked, London on %s has %d h',
    (localDate, expectedHours) => {
      const { directSun } = computeShadedDay({ ceiling: createProfile(30) }, localDate, LONDON)
      expect(directSun.sunlitMs / MS_PER_HOUR).toBeCloseTo(expectedHours, 1)
    },
  )

  test('a wall in the east delays the sun until it passes the edge', () => {
    const { directSun, timeline } = computeShadedDay({ horizon: createProfile(0).fill(80, 0, 180) })
    const solarNoon = timeline.find(({ type }) => type === 'solarNoon')
    const sunlitPeriods = directSun.periods.filter(({ state }) => state === 'sunlit')
    expect(sunlitPeriods).toHaveLength(1)
    expect(Math.abs(sunlitPeriods[0].start - solarNoon.date) / MS_PER_HOUR).toBeLessThan(0.05)
  })

  test('a high skyline blocks all of a golden hour and a low one blocks part of it', () => {
    const day = computeShadedDay({ horizon: createProfile(3).fill(20, 0, 180) })
    expect(selectGoldenHours(day).map(({ blocked }) => blocked.isComplete)).toEqual([true, false])
  })

  test('a flat skyline blocks no part of golden hour', () => {
    const day = computeShadedDay({ horizon: createProfile(0) })
    expect(selectGoldenHours(day).map(({ blocked }) => blocked)).toEqual([null, null])
  })

  test.each([
    ['2027-02-20', true],
    ['2027-06-21', false],
  ])('on %s, light passes deciduous trees: %s', (localDate, isExpected) => {
    const { directSun } = computeShadedDay(
      { horizon: createProfile(20), deciduous: createProfile(true) },
      localDate,
    )
    expect(directSun.filteredMs > 0).toBe(isExpected)
  })

  test.each([
    [270, false],
    [180, true],
  ])('a scan from 90° to %d° leaves the path partly unscanned: %s', (endAzimuthDeg, isExpected) => {
    const horizon = createEmptyObstruction().horizon.fill(2, 90, endAzimuthDeg)
    expect(computeShadedDay({ horizon }).directSun.hasUnscannedSky).toBe(isExpected)
  })
})

test.each([
  [MUNICH, '2027-02-20T13:48:00Z', /^Golden hour in 2 h 12 min$/],
  [MUNICH, '2027-02-20T16:30:00Z', /^Golden hour until 18:03$/],
  [MUNICH, '2027-02-20T17:05:00Z', /^Blue hour until 18:15$/],
  [MUNICH, '2027-02-20T21:00:00Z', /^Golden hour in 8 h 5\d min$/],
  [{ ...TROMSO, lat: 71.5 }, '2027-12-21T06:00:00Z', /^Blue hour in 3 h/],
  [POLE, '2027-06-21T12:00:00Z', /^Sun does not set$/],
  [POLE, '2027-12-21T12:00:00Z', /^Sun does not rise$/],
  [POLE, '2027-03-21T12:00:00Z', /^Golden light all day$/],
])('the outlook at %j at %s matches %s', (location, instant, expectedPattern) => {
  const now = new Date(instant)
  const text = formatOutlook(getLightOutlook(now, location), now, {
    translate,
    formatter,
    timeZone: location.timeZone,
  })
  expect(text.replaceAll('\u00a0', ' ')).toMatch(expectedPattern)
})
