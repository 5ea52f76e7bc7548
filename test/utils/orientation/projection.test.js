import { toDegrees } from '../../../utils/angles'
import { createViewport } from '../../../utils/orientation/fieldOfView'
import { getPhotoPose } from '../../../utils/orientation/photoPose'
import { projectVector, unprojectPoint } from '../../../utils/orientation/projection'
import { getDirectionVector, getPoseMatrix } from '../../../utils/orientation/rotation'
import {
  assertProperty,
  createPose,
  createRangeArbitrary,
  poseArbitrary,
} from '../../fixtures/poses'

const VIEWPORT = createViewport({ width: 390, height: 844 }, 26)

function projectDirection(pose, azimuthDeg, elevationDeg, viewport = VIEWPORT) {
  const vector = getDirectionVector({ azimuthDeg, elevationDeg })
  return projectVector(getPoseMatrix(pose), viewport, vector)
}

function getFieldOfViewDeg(lengthPx, { focalLengthPx }) {
  return 2 * toDegrees(Math.atan(lengthPx / 2 / focalLengthPx))
}

describe('projection', () => {
  test('unprojecting and projecting returns the screen position', () => {
    const screenArbitraries = [createRangeArbitrary(0, 390), createRangeArbitrary(0, 844)]
    assertProperty(poseArbitrary, ...screenArbitraries, (pose, x, y) => {
      const matrix = getPoseMatrix(pose)
      const point = projectVector(matrix, VIEWPORT, unprojectPoint(matrix, VIEWPORT, x, y))
      expect(point).toEqual({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) })
    })
  })

  test('the camera direction is at the centre for any pose', () => {
    assertProperty(poseArbitrary, (pose) => {
      expect(projectDirection(pose, pose.azimuthDeg, pose.elevationDeg)).toEqual({
        x: expect.closeTo(195, 6),
        y: expect.closeTo(422, 6),
      })
    })
  })

  test('a larger azimuth is to the right and a larger elevation is above', () => {
    const point = projectDirection(createPose(180, 0), 190, 10)
    expect(point.x).toBeGreaterThan(195)
    expect(point.y).toBeLessThan(422)
  })

  test('a direction behind the camera has no position', () => {
    expect(projectDirection(createPose(180, 0), 0, 0)).toBeNull()
  })
})

describe('field of view', () => {
  test.each([
    [26, 67.3, 53.1],
    [24, 71.6, 56.8],
    [null, 67.3, 53.1],
  ])('a whole frame at %s mm is %s° by %s°', (focalLength35Mm, heightDeg, widthDeg) => {
    const viewport = createViewport({ width: 1536, height: 2048 }, focalLength35Mm)
    expect(getFieldOfViewDeg(2048, viewport)).toBeCloseTo(heightDeg, 0.8)
    expect(getFieldOfViewDeg(1536, viewport)).toBeCloseTo(widthDeg, 0.8)
  })

  test('a tall preview keeps the height of the frame and crops its width', () => {
    expect(getFieldOfViewDeg(844, VIEWPORT)).toBeCloseTo(67.3, 1)
    expect(getFieldOfViewDeg(390, VIEWPORT)).toBeCloseTo(34.2, 1)
  })

  test('a square preview keeps the width of the frame', () => {
    const viewport = createViewport({ width: 600, height: 600 }, 26)
    expect(getFieldOfViewDeg(600, viewport)).toBeCloseTo(53, 0)
  })
})

describe('photo pose', () => {
  test.each([
    [12, 1536, 2048, 12],
    [80, 2048, 1536, -10],
    [-100, 2048, 1536, -10],
    [170, 1536, 2048, -10],
  ])(
    'a roll of %s° in a %s × %s picture is stored as %s°',
    (rollDeg, width, height, expectedDeg) => {
      expect(getPhotoPose(createPose(200, 20, rollDeg), { width, height })).toEqual(
        createPose(200, 20, expectedDeg),
      )
    },
  )
})
