import { getAzimuthDifference } from '../../../utils/angles'
import { getCameraPose, getDeviceMatrix } from '../../../utils/orientation/cameraPose'
import { getDeviceAngles } from '../../fakes/deviceAngles'
import vectors from '../../fixtures/orientationVectors.json'
import { assertProperty, poseArbitrary } from '../../fixtures/poses'

function getLargestErrorDeg(pose, expectedPose) {
  const errorsDeg = Object.keys(expectedPose).map((name) =>
    Math.abs(getAzimuthDifference(pose[name], expectedPose[name])),
  )
  return Math.max(...errorsDeg)
}

describe.each(['ios', 'android'])('%s', (platform) => {
  test.each(vectors[platform])('$name is within 0.01°', ({ rotation, camera, deviceToEnu }) => {
    expect(getLargestErrorDeg(getCameraPose(rotation, platform), camera)).toBeLessThan(0.01)
    expect(getDeviceMatrix(rotation, platform)).toEqual(
      deviceToEnu.map((value) => expect.closeTo(value, 5)),
    )
  })

  test('recovers any pose from its Euler angles', () => {
    assertProperty(poseArbitrary, (pose) => {
      const recoveredPose = getCameraPose(getDeviceAngles(pose, platform), platform)
      expect(getLargestErrorDeg(recoveredPose, pose)).toBeLessThan(0.01)
    })
  })
})

test('a phone that lies flat reports the bearing of its top edge', () => {
  const pose = getCameraPose({ alpha: -Math.PI / 2, beta: 0, gamma: 0 }, 'android')
  expect(pose).toEqual({ azimuthDeg: expect.closeTo(90), elevationDeg: -90, rollDeg: 0 })
})
