import { getLocalMinutes } from '../../../utils/astronomy/localTime'
import { getMoonPath, getSunPath, splitPathByShade } from '../../../utils/astronomy/skyPaths'
import { MS_PER_DAY, MS_PER_MINUTE } from '../../../utils/calendar'
import { createEmptyObstruction } from '../../../utils/shade/obstruction'

const BOULDER = { lat: 40, lon: -105, timeZone: 'America/Denver' }
const TROMSO = { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' }
const junePath = getSunPath({ ...BOULDER, localDate: '2025-06-21' })

function findBlockedAzimuths(firstAzimuthDeg, lastAzimuthDeg, elevationDeg) {
  const obstruction = createEmptyObstruction()
  obstruction.horizon.fill(elevationDeg, firstAzimuthDeg, lastAzimuthDeg + 1)
  return splitPathByShade(junePath.points, obstruction)
    .filter(({ isBlocked }) => isBlocked)
    .map(({ points }) =>
      [points[0], points.at(-1)].map(({ azimuthDeg }) => Number(azimuthDeg.toFixed(1))),
    )
}

describe('getSunPath', () => {
  test('peaks at 73.4° due south at 40° N on 21 June', () => {
    expect(junePath.peak.elevationDeg).toBeCloseTo(73.4, 1)
    expect(junePath.peak.azimuthDeg).toBeCloseTo(180, 1)
  })

  test('runs from the rise to the set', () => {
    expect([junePath.points[0], junePath.points.at(-1)]).toEqual([junePath.rise, junePath.set])
  })

  test('has ticks on whole local hours in a zone with a 45-minute offset', () => {
    const timeZone = 'Asia/Kathmandu'
    const { hourTicks } = getSunPath({ lat: 27.7, lon: 85.3, timeZone, localDate: '2027-12-21' })
    expect(hourTicks.map(({ date }) => getLocalMinutes(date, timeZone) / 60)).toEqual([
      7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17,
    ])
  })

  test('continues to a sunset after midnight', () => {
    const { set } = getSunPath({
      lat: 64.15,
      lon: -21.94,
      timeZone: 'Atlantic/Reykjavik',
      localDate: '2027-06-21',
    })
    expect(set.date.toISOString()).toMatch(/^2027-06-22T00:0/)
  })

  test('is a full circle in polar day', () => {
    const { points, rise, set } = getSunPath({ ...TROMSO, localDate: '2027-06-21' })
    expect([rise, set, points.at(-1).date - points[0].date]).toEqual([null, null, MS_PER_DAY])
  })

  test('is empty in polar night', () => {
    expect(getSunPath({ ...TROMSO, localDate: '2027-12-21' })).toMatchObject({
      points: [],
      peak: null,
    })
  })
})

describe('getMoonPath', () => {
  const expectedRise = new Date('2025-06-21T08:07:49Z')

  test.each([
    ['the pass in progress', '2025-06-21T20:00:00Z'],
    ['the next pass when the moon is down', '2025-06-21T01:00:00Z'],
  ])('returns %s', (_description, instant) => {
    expect(Math.abs(getMoonPath(new Date(instant), BOULDER).rise.date - expectedRise)).toBeLessThan(
      MS_PER_MINUTE,
    )
  })

  test('is empty when the moon stays down for days', () => {
    expect(getMoonPath(new Date('2025-06-11T00:00:00Z'), { ...TROMSO, lat: 80 }).points).toEqual([])
  })
})

describe('splitPathByShade', () => {
  test('blocks nothing under an unscanned sky', () => {
    expect(splitPathByShade(junePath.points, createEmptyObstruction())).toEqual([
      { isBlocked: false, points: junePath.points },
    ])
  })

  test('blocks a wall up to its edges', () => {
    expect(findBlockedAzimuths(90, 180, 80)).toEqual([[89.5, 180.5]])
  })

  test('finds a chimney of 1° between two points', () => {
    expect(findBlockedAzimuths(183, 183, 80)).toEqual([[182.5, 183.5]])
  })
})
