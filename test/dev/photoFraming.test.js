import { getPhotoFraming } from '../../dev/simulator/photoFraming'
import { toDegrees } from '../../utils/angles'

function getFraming(platform, rollDeg = 0) {
  const pose = { azimuthDeg: 180, elevationDeg: 10, rollDeg }
  const previewSize = { width: 390, height: 844 }
  return getPhotoFraming({ platform, pose, previewSize, longSidePx: 160 })
}

test.each([
  ['ios', 34],
  ['android', 53],
])('a picture on %s is %d° wide', (platform, expectedDeg) => {
  const { width, focalLengthPx } = getFraming(platform).viewport
  expect(2 * toDegrees(Math.atan(width / 2 / focalLengthPx))).toBeCloseTo(expectedDeg, 0)
})

test('a picture taken sideways is turned upright', () => {
  const { pose, viewport } = getFraming('android', -80)
  expect(pose.rollDeg).toBe(10)
  expect(viewport).toMatchObject({ width: 160, height: 120 })
})
