import { findAlignmentTarget } from '../../../utils/orientation/alignmentTarget'
import { applyCorrection, computeAlignment } from '../../../utils/orientation/calibration'
import { detectInterference, getCompassStatus } from '../../../utils/orientation/compassAccuracy'
import { getMatrixPose, getPoseMatrix, getSeparationDeg } from '../../../utils/orientation/rotation'
import { assertProperty, createPose, createRangeArbitrary } from '../../fixtures/poses'

describe('correction', () => {
  test('adds to the azimuth and, for an upright phone, to the elevation', () => {
    const matrix = applyCorrection(getPoseMatrix(createPose(350, 20)), {
      headingDeg: 15,
      pitchDeg: 2,
    })
    expect(getMatrixPose(matrix)).toEqual(
      createPose(expect.closeTo(5), expect.closeTo(22), expect.closeTo(0)),
    )
  })
})

describe('alignment', () => {
  test('recovers a heading bias of any size and a pitch bias', () => {
    assertProperty(
      createRangeArbitrary(-179, 179),
      createRangeArbitrary(-5, 5),
      createRangeArbitrary(1, 70),
      createRangeArbitrary(-20, 20),
      (headingDeg, pitchDeg, elevationDeg, rollDeg) => {
        const target = createPose(140, elevationDeg, rollDeg)
        const bias = { headingDeg: -headingDeg, pitchDeg: -pitchDeg }
        const matrix = applyCorrection(getPoseMatrix(target), bias)
        const { change } = computeAlignment(matrix, target, 0)

        expect(change).toEqual({
          headingDeg: expect.closeTo(headingDeg),
          pitchDeg: expect.closeTo(pitchDeg),
        })
        expect(
          getSeparationDeg(getMatrixPose(applyCorrection(matrix, change)), target),
        ).toBeCloseTo(0)
      },
    )
  })

  test.each([
    ['offTarget', 'the camera is far below the sun', createPose(140, 10), 0],
    ['offTarget', 'the total pitch would exceed 10°', createPose(140, 26), 8],
    ['rolled', 'the phone is sideways', createPose(140, 30, 80), 0],
  ])('is refused as %s when %s', (error, _reason, pose, currentPitchDeg) => {
    expect(computeAlignment(getPoseMatrix(pose), createPose(140, 30), currentPitchDeg)).toEqual({
      error,
    })
  })

  test.each([
    ['the sun by day', '2027-02-16T15:00:00Z', false, 'sun'],
    ['the moon by day when it is preferred', '2027-02-16T15:00:00Z', true, 'moon'],
    ['the moon at night', '2027-02-16T21:00:00Z', false, 'moon'],
    ['nothing on a night of new moon', '2027-02-06T23:00:00Z', false, undefined],
  ])('uses %s', (_name, date, shouldPreferMoon, expectedBody) => {
    const target = findAlignmentTarget(new Date(date), { lat: 48.1, lon: 11.6 }, shouldPreferMoon)
    expect(target?.body).toBe(expectedBody)
  })
})

describe('compass status', () => {
  test.each([
    [3, false, 20, false],
    [2, false, 35, true],
    [1, false, 50, true],
    [0, false, 180, true],
    [null, false, null, false],
    [0, true, 2, false],
  ])(
    'level %s, aligned %s, has a bound of %s',
    (level, isAligned, accuracyDeg, needsCalibration) => {
      expect(getCompassStatus(level, isAligned)).toMatchObject({ accuracyDeg, needsCalibration })
    },
  )

  test.each([
    [52, false, false],
    [70, false, true],
    [30, false, true],
    [60, false, false],
    [60, true, true],
  ])(
    '%s µT against 50 µT, after interference %s, is interference: %s',
    (microtesla, hadInterference, expected) => {
      expect(detectInterference(microtesla, 50, hadInterference)).toBe(expected)
    },
  )
})
