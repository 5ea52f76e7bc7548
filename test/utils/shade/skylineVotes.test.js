import { clamp } from '../../../utils/angles'
import { createRange } from '../../../utils/arrays'
import { getAzimuthIndex, UNKNOWN_ELEVATION_DEG } from '../../../utils/shade/obstruction'
import {
  addObservation,
  createSkylineVotes,
  MAX_FRAME_COUNT,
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

  test('prefers the obstruction when as many frames missed it as saw it', () => {
    const { horizon } = resolveObservations(
      ...[10, 30, 10, 30].map((skylineDeg) => createObservation(skylineDeg)),
    )
    expect(horizon[180]).toBe(30)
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

  test('keeps a bounded number of frames through a ten-minute scan', () => {
    const votes = collectVotes(...createRange(600).map(() => createObservation(10)))
    expect(votes.frames).toHaveLength(MAX_FRAME_COUNT)
  })

  test('keeps a single look upwards through many level frames', () => {
    const levelFrames = createRange(2 * MAX_FRAME_COUNT).map(() => createObservation(90))
    expect(resolveObservations(createObservation(65, HIGH_VIEW), ...levelFrames).horizon[180]).toBe(
      65,
    )
  })

  test('keeps the azimuths that only one frame saw through a ten-minute scan', () => {
    const stillFrames = createRange(600).map(() => createObservation(10))
    const { horizon } = resolveObservations(
      createObservation(10, { startDeg: 168 }),
      ...stillFrames,
    )
    expect(horizon[168]).toBe(10)
  })

  test('ignores a frame without votes', () => {
    expect(collectVotes({ votes: [] })).toEqual(createSkylineVotes())
  })

  test.each([180, 355])('averages the heading errors of frames of a tower at %i°', (towerDeg) => {
    const createTower = (errorDeg) =>
      createObservation(
        (azimuthDeg) => (getAzimuthIndex(azimuthDeg - towerDeg - errorDeg) < 10 ? 30 : 5),
        { startDeg: towerDeg - 15 + errorDeg, count: 40 },
      )
    const { horizon } = resolveObservations(...[2, 2, -1, -3].map(createTower))
    const elevationsDeg = [-1, 0, 9, 10].map(
      (offset) => horizon[getAzimuthIndex(towerDeg + offset)],
    )
    expect(elevationsDeg).toEqual([5, 30, 30, 5])
  })

  test('corrects the pitch of an earlier frame as much as that of a later one', () => {
    const { horizon } = resolveObservations(
      createObservation(10, { startDeg: 160, count: 30 }),
      createObservation(12, { count: 30 }),
    )
    expect([horizon[160], horizon[199]]).toEqual([expect.closeTo(11, 0), expect.closeTo(11, 0)])
  })

  test('leaves the headings of a level skyline to the compass', () => {
    const { horizon } = resolveObservations(
      ...[170, 180].map((startDeg) => createObservation(10, { startDeg, count: 35 })),
    )
    expect([horizon.indexOf(10), horizon.lastIndexOf(10)]).toEqual([170, 214])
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
