import { createRange } from '../../../utils/arrays'
import { UNKNOWN_ELEVATION_DEG } from '../../../utils/shade/obstruction'
import { getScanGuidance } from '../../../utils/shade/scanGuidance'

/** The skyline is known outside `gaps`, a list of [startDeg, endDeg], and bounded inside them. */
function getGuidance({
  gaps,
  azimuthDeg,
  elevationDeg = 20,
  lat = 48,
  lowerDeg = null,
  upperDeg = null,
}) {
  const createValues = (gapValue, otherValue) =>
    createRange(360).map((index) =>
      gaps.some(([start, end]) => index >= start && index <= end) ? gapValue : otherValue,
    )
  return getScanGuidance({
    horizon: createValues(UNKNOWN_ELEVATION_DEG, 10),
    lowerBounds: createValues(lowerDeg, null),
    upperBounds: createValues(upperDeg, null),
    lat,
    pose: azimuthDeg === undefined ? null : { azimuthDeg, elevationDeg, rollDeg: 0 },
  })
}

describe('getScanGuidance', () => {
  test('holds still for the first frame', () => {
    expect(getGuidance({ gaps: [[0, 359]], azimuthDeg: 180 })).toMatchObject({
      action: 'hold',
      sunPathCoveragePct: expect.closeTo(0),
    })
  })

  test('has no target before the first sensor sample', () => {
    expect(getGuidance({ gaps: [[0, 359]] })).toMatchObject({ action: 'hold', target: null })
  })

  test.each([
    [48, [60, 120], 180, 'turnLeft', 'morning'],
    [48, [240, 290], 180, 'turnRight', 'afternoon'],
    [48, [170, 190], 100, 'turnRight', 'midday'],
    [-34, [60, 110], 350, 'turnRight', 'morning'],
    [-34, [0, 15], 90, 'turnLeft', 'midday'],
  ])(
    'at latitude %i with %j missing and the camera at %i says %s',
    (lat, gap, azimuthDeg, action, missingPart) => {
      expect(getGuidance({ gaps: [gap], azimuthDeg, lat })).toMatchObject({ action, missingPart })
    },
  )

  test('finishes the shorter side first, although the longer side is nearer', () => {
    expect(
      getGuidance({
        gaps: [
          [0, 220],
          [270, 359],
        ],
        azimuthDeg: 235,
      }).action,
    ).toBe('turnRight')
  })

  test('keeps turning at the edge of the mapped part', () => {
    expect(getGuidance({ gaps: [[181, 359]], azimuthDeg: 183 }).action).toBe('turnRight')
  })

  test('tilts up where no sky was seen', () => {
    expect(getGuidance({ gaps: [[170, 190]], azimuthDeg: 180, lowerDeg: 53 }).action).toBe('tiltUp')
  })

  test('tilts down where only sky was seen', () => {
    expect(
      getGuidance({ gaps: [[170, 190]], azimuthDeg: 180, elevationDeg: 55, upperDeg: 22 }).action,
    ).toBe('tiltDown')
  })

  test('raises a camera that points at the ground before turning', () => {
    expect(getGuidance({ gaps: [[60, 120]], azimuthDeg: 180, elevationDeg: -40 }).action).toBe(
      'tiltUp',
    )
  })

  test('is done when only azimuths that the sun never reaches are missing', () => {
    expect(
      getGuidance({
        gaps: [
          [0, 45],
          [315, 359],
        ],
        azimuthDeg: 0,
      }),
    ).toEqual({ action: 'done', target: null, missingPart: null, sunPathCoveragePct: 100 })
  })

  test('is not done while the summer sunrise is missing', () => {
    expect(getGuidance({ gaps: [[0, 55]], azimuthDeg: 90 }).action).toBe('turnLeft')
  })

  test('needs the north too under the midnight sun', () => {
    expect(getGuidance({ gaps: [[0, 45]], azimuthDeg: 300, lat: 78 }).action).toBe('turnRight')
  })
})
