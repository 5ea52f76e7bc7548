import { clamp } from '../../../utils/angles'
import { createRange } from '../../../utils/arrays'
import { getAzimuthIndex, UNKNOWN_ELEVATION_DEG } from '../../../utils/shade/obstruction'
import {
  addObservation,
  createSkylineVotes,
  MAX_VOTES_PER_AZIMUTH,
  resolveSkyline,
  rotateVotes,
} from '../../../utils/shade/skylineVotes'

/** `skyline` is an elevation, or a function of the azimuth. */
function createObservation(
  skyline,
  { startDeg = 170, count = 21, bottomDeg = -10, topDeg = 50 } = {},
) {
  const votes = createRange(count).map((offset) => {
    const azimuthIndex = getAzimuthIndex(startDeg + offset)
    const skylineDeg = typeof skyline === 'function' ? skyline(azimuthIndex) : skyline
    return {
      azimuthIndex,
      topDeg,
      bottomDeg,
      skylineDeg: clamp(skylineDeg, bottomDeg, topDeg),
      weight: 1,
    }
  })
  return { votes }
}

const collectVotes = (...observations) => observations.reduce(addObservation, createSkylineVotes())
const resolveObservations = (...observations) => resolveSkyline(collectVotes(...observations))
const HIGH_VIEW = { bottomDeg: 25, topDeg: 88 }

describe('resolveSkyline', () => {
  test('measures only the azimuths that a frame saw', () => {
    const { horizon } = resolveObservations(createObservation(12, { startDeg: 350 }))
    expect([349, 350, 0, 10, 11].map((index) => horizon[index])).toEqual([-5, 12, 12, 12, -5])
  })

  test('averages votes that nearly agree', () => {
    const { horizon } = resolveObservations(
      createObservation(10, { count: 1 }),
      createObservation(11, { count: 1 }),
    )
    expect(horizon[170]).toBe(10.5)
  })

  test.each([0, 40, 90])('outvotes one frame that puts the skyline at %i°', (outlierDeg) => {
    const { horizon } = resolveObservations(
      ...[15, 15, outlierDeg].map((skylineDeg) => createObservation(skylineDeg)),
    )
    expect(horizon[180]).toBe(15)
  })

  test('gives a lower bound, not a height, where no sky was seen', () => {
    const { horizon, lowerBounds, upperBounds } = resolveObservations(createObservation(90))
    expect([horizon[180], lowerBounds[180], upperBounds[180]]).toEqual([
      UNKNOWN_ELEVATION_DEG,
      50,
      null,
    ])
  })

  test('gives an upper bound, not a height, where only sky was seen', () => {
    const { horizon, lowerBounds, upperBounds } = resolveObservations(
      createObservation(0, HIGH_VIEW),
    )
    expect([horizon[180], lowerBounds[180], upperBounds[180]]).toEqual([
      UNKNOWN_ELEVATION_DEG,
      null,
      25,
    ])
  })

  test('believes the frame that saw the top of a wall that lower frames took for sky', () => {
    const lowFrames = createRange(4).map(() => createObservation(2))
    expect(resolveObservations(...lowFrames, createObservation(62, HIGH_VIEW)).horizon[180]).toBe(
      62,
    )
  })

  test('settles on the bound when repeated looks above it find no edge', () => {
    const lowFrames = createRange(5).map(() => createObservation(90))
    const highFrames = createRange(3).map(() => createObservation(0, HIGH_VIEW))
    expect(resolveObservations(...lowFrames, ...highFrames).horizon[180]).toBe(50)
  })

  test('closes the sky where an obstruction reaches overhead', () => {
    expect(resolveObservations(createObservation(90, HIGH_VIEW)).horizon[180]).toBe(90)
  })

  test('takes the bound for a pole that leaves the frame', () => {
    const { horizon } = resolveObservations(
      createObservation((azimuthDeg) => (azimuthDeg === 180 ? 90 : 5)),
    )
    expect(horizon.slice(179, 182)).toEqual([5, 50, 5])
  })
})

describe('addObservation', () => {
  test('leaves the previous votes unchanged', () => {
    const votes = createSkylineVotes()
    addObservation(votes, createObservation(10))
    expect(votes).toEqual(createSkylineVotes())
  })

  test('keeps a bounded number of votes through a ten-minute scan', () => {
    const votes = collectVotes(...createRange(600).map(() => createObservation(10)))
    expect(votes.byAzimuth.flat()).toHaveLength(21 * MAX_VOTES_PER_AZIMUTH)
  })

  test('keeps a single look upwards through many level frames', () => {
    const levelFrames = createRange(40).map(() => createObservation(90))
    expect(resolveObservations(createObservation(65, HIGH_VIEW), ...levelFrames).horizon[180]).toBe(
      65,
    )
  })

  test('moves a frame with a heading error towards the mapped skyline', () => {
    const createTower = (errorDeg, count) =>
      createObservation(
        (azimuthDeg) => (azimuthDeg >= 180 + errorDeg && azimuthDeg < 190 + errorDeg ? 30 : 5),
        { startDeg: 165 + errorDeg, count },
      )
    const { horizon } = resolveObservations(createTower(0, 30), createTower(3, 40))
    expect(horizon.findLastIndex((elevationDeg) => elevationDeg === 5)).toBe(205)
  })

  test('moves a frame with a pitch error towards the mapped skyline', () => {
    const { horizon } = resolveObservations(
      createObservation(10),
      createObservation(12, { count: 40 }),
    )
    expect(horizon[205]).toBe(10.8)
  })
})

describe('rotateVotes', () => {
  test('adds the heading and the pitch, across north', () => {
    const votes = rotateVotes(
      collectVotes(createObservation(10, { startDeg: 355, count: 1 })),
      8,
      -1.5,
    )
    expect(resolveSkyline(votes).horizon[3]).toBe(8.5)
  })

  test('accumulates nudges of less than a degree', () => {
    const votes = createRange(10).reduce(
      (previous) => rotateVotes(previous, 0.3, 0),
      collectVotes(createObservation(10, { count: 1 })),
    )
    expect(resolveSkyline(votes).horizon.indexOf(10)).toBe(173)
  })
})
