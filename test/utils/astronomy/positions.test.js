import * as SunCalc from 'suncalc'
import * as fc from 'fast-check'
import { getMoonPhase } from '../../../utils/astronomy/moonPhase'
import { getInstant } from '../../../utils/astronomy/localTime'
import {
  getApparentElevation,
  getMoonPosition,
  getSunPosition,
} from '../../../utils/astronomy/positions'

describe('getSunPosition', () => {
  test('matches the worked example of the NREL solar position algorithm', () => {
    const position = getSunPosition(new Date('2003-10-17T19:30:30Z'), {
      lat: 39.742476,
      lon: -105.1786,
    })
    expect(Math.abs(position.elevationDeg - 39.872046)).toBeLessThan(0.015)
    expect(Math.abs(position.azimuthDeg - 194.34024)).toBeLessThan(0.015)
  })

  test('has no refraction below the horizon', () => {
    // PyEphem: the centre is at -6° at this instant.
    const { elevationDeg } = getSunPosition(new Date('2025-06-21T10:58:33Z'), {
      lat: 40,
      lon: -105,
    })
    expect(Math.abs(elevationDeg + 6)).toBeLessThan(0.015)
  })
})

test("getApparentElevation restores suncalc's refracted altitude", () => {
  const dates = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2045-01-01'),
    noInvalidDate: true,
  })
  fc.assert(
    fc.property(dates, fc.integer({ min: -90, max: 90 }), (date, lat) => {
      const { elevationDeg } = getMoonPosition(date, { lat, lon: 0 })
      expect(getApparentElevation(elevationDeg)).toBeCloseTo(
        SunCalc.getMoonPosition(date, lat, 0).altitude,
        4,
      )
    }),
    { seed: 1, numRuns: 500 },
  )
})

describe('Mirrored moon', () => {
  const buenosAires = { lat: -34.6, lon: -58.38 }
  const date = getInstant('2027-01-15', 21 * 60, 'America/Argentina/Buenos_Aires')

  test('the first quarter is lit on the left in the southern hemisphere', () => {
    expect(getMoonPhase(date, buenosAires)).toMatchObject({
      name: 'firstQuarter',
      isWaxing: true,
      litSide: 'left',
    })
  })

  test('the same moon is lit on the right in the northern hemisphere', () => {
    expect(getMoonPhase(date, { lat: 48, lon: 11 }).litSide).toBe('right')
  })

  test('the moon is at elevation 30.4° and azimuth 321.8°', () => {
    const { elevationDeg, azimuthDeg } = getMoonPosition(date, buenosAires)
    expect(Math.abs(elevationDeg - 30.4)).toBeLessThan(0.1)
    expect(Math.abs(azimuthDeg - 321.8)).toBeLessThan(0.1)
  })
})

test.each([
  ['2027-01-07', 'newMoon'],
  ['2027-01-11', 'waxingCrescent'],
  ['2027-01-19', 'waxingGibbous'],
  ['2027-01-22', 'fullMoon'],
  ['2027-01-26', 'waningGibbous'],
  ['2027-01-29', 'lastQuarter'],
  ['2027-02-02', 'waningCrescent'],
])('the moon phase on %s is %s', (utcDate, expectedName) => {
  expect(getMoonPhase(new Date(`${utcDate}T12:00:00Z`), { lat: 0 }).name).toBe(expectedName)
})
