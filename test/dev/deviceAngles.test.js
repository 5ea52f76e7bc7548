import * as fc from 'fast-check'
import { measureAngles } from '../../dev/simulator/sensorModel'
import { getAzimuthDifference, toDegrees } from '../../utils/angles'
import { getCameraPose } from '../../utils/orientation/cameraPose'
import { getDeviceAngles } from '../fakes/deviceAngles'

const PERFECT_SENSOR = { declinationDeg: 0, compassBiasDeg: 0, pitchBiasDeg: 0, noiseDeg: 0 }
const SOUTH = { azimuthDeg: 180, elevationDeg: 20, rollDeg: 0 }

function expectAnglesClose(actualAnglesDeg, expectedAnglesDeg) {
  expectedAnglesDeg.forEach((expectedDeg, index) =>
    expect(getAzimuthDifference(actualAnglesDeg[index], expectedDeg)).toBeCloseTo(0, 4),
  )
}

function expectPoseClose(actual, expected) {
  const listAngles = (pose) => [pose.azimuthDeg, pose.elevationDeg, pose.rollDeg]
  expectAnglesClose(listAngles(actual), listAngles(expected))
}

test.each([
  ['android', [0, 0, 0], [0, 90, 0]],
  ['ios', [0, 0, 0], [-90, 90, 0]],
  ['android', [180, -1, 0], [180, 89, 0]],
  ['android', [250, 70, 0], [-70, 20, 180]],
  ['ios', [250, 70, 0], [-160, 20, 180]],
  ['ios', [200, 0, -90], [160, 0, -90]],
])('%s reports the pose %j as %j', (platform, [azimuthDeg, elevationDeg, rollDeg], expected) => {
  const { alpha, beta, gamma } = getDeviceAngles({ azimuthDeg, elevationDeg, rollDeg }, platform)
  expectAnglesClose([alpha, beta, gamma].map(toDegrees), expected)
})

describe.each(['ios', 'android'])('on %s', (platform) => {
  const measurePose = (sensor, getRandom) =>
    getCameraPose(
      measureAngles(SOUTH, { ...PERFECT_SENSOR, ...sensor, platform }, getRandom),
      platform,
    )

  test('getCameraPose inverts getDeviceAngles', () => {
    const poses = fc.record({
      azimuthDeg: fc.integer({ min: 0, max: 359 }),
      elevationDeg: fc.integer({ min: -89, max: 89 }),
      rollDeg: fc.integer({ min: -180, max: 180 }),
    })
    const property = fc.property(poses, (pose) =>
      expectPoseClose(getCameraPose(getDeviceAngles(pose, platform), platform), pose),
    )
    fc.assert(property, { seed: 1, numRuns: 500 })
  })

  test('the simulated sensor measures from magnetic north, with its biases', () => {
    const pose = measurePose({ declinationDeg: 15, compassBiasDeg: 4, pitchBiasDeg: -2 })
    expectPoseClose(pose, { azimuthDeg: 169, elevationDeg: 18, rollDeg: 0 })
  })

  test('noiseDeg scales a standard normal deviate', () => {
    const pose = measurePose({ noiseDeg: 2 }, () => 0.5)
    expect(pose.azimuthDeg).toBeCloseTo(180 - 2 * Math.sqrt(2 * Math.LN2), 4)
  })
})
