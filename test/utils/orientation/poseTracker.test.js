import { createRange } from '../../../utils/arrays'
import { createPoseTracker } from '../../../utils/orientation/poseTracker'
import {
  getMatrixQuaternion,
  getQuaternionMatrix,
  getRotationAngleDeg,
} from '../../../utils/orientation/quaternion'
import { getPoseMatrix, getSeparationDeg } from '../../../utils/orientation/rotation'
import { easeOrientation } from '../../../utils/orientation/smoothing'
import { getDeviceAngles } from '../../fakes/deviceAngles'
import { assertProperty, createPose, poseArbitrary } from '../../fixtures/poses'

/** The tracker's pose after each of `poses`, sampled at 50 Hz. */
function trackPoses(poses) {
  const tracker = createPoseTracker('android')
  return poses.map((pose, index) => {
    tracker.addSample({ ...getDeviceAngles(pose, 'android'), timestampMs: 20 * index })
    return tracker.getPose()
  })
}

function getLargestErrorDeg(poses, getExpectedPose) {
  return Math.max(...poses.map((pose, index) => getSeparationDeg(pose, getExpectedPose(index))))
}

const getQuaternion = (pose) => getMatrixQuaternion(getPoseMatrix(pose))

test('a quaternion returns its matrix', () => {
  assertProperty(poseArbitrary, (pose) => {
    const expectedMatrix = getPoseMatrix(pose).map((value) => expect.closeTo(value, 9))
    expect(getQuaternionMatrix(getQuaternion(pose))).toEqual(expectedMatrix)
  })
})

test('noise of 1° on a still phone is reduced to under a third', () => {
  const poses = trackPoses(createRange(60).map((index) => createPose(index % 2 ? 179 : 181, 20)))
  expect(getLargestErrorDeg(poses.slice(20), () => createPose(180, 20))).toBeLessThan(0.3)
})

test('the pose stays continuous while the camera crosses the horizon and north', () => {
  const getPose = (index) => createPose(358 + index / 10, -2 + index / 10)
  expect(getLargestErrorDeg(trackPoses(createRange(41).map(getPose)), getPose)).toBeLessThan(0.6)
})

test('a fast turn is followed at once', () => {
  const [, pose] = trackPoses([createPose(90, 10), createPose(120, 10)])
  expect(pose.azimuthDeg).toBeCloseTo(120)
})

test('there is no pose before the first sample or after a reset', () => {
  const tracker = createPoseTracker('ios')
  expect(tracker.getPose()).toBeNull()
  tracker.addSample({ alpha: 0, beta: 1, gamma: 0, timestampMs: 0 })
  tracker.reset()
  expect(tracker.getPose()).toBeNull()
})

test('the displayed orientation eases to its target, then stops changing', () => {
  const target = getQuaternion(createPose(200, 30))
  const frames = [getQuaternion(createPose(180, 30))]
  while (frames.at(-1) && frames.length < 60)
    frames.push(easeOrientation(frames.at(-1), target, 16))

  expect(getRotationAngleDeg(frames[1], target)).toBeCloseTo(11.7, 0)
  expect(getRotationAngleDeg(frames.at(-2), target)).toBeLessThan(0.01)
  expect(frames.at(-1)).toBeNull()
})
