import { applyCorrection } from './calibration'
import { getDeviceMatrix } from './cameraPose'
import { getMatrixQuaternion, getQuaternionMatrix } from './quaternion'
import { getMatrixPose } from './rotation'
import { smoothSample } from './smoothing'

/**
 * Turns raw motion samples into the smoothed, corrected pose. It is mutable and outside React, so
 * that a sample causes no render. Every getter returns null until the first sample.
 */
export function createPoseTracker(platform) {
  const listeners = new Set()
  let correction = { headingDeg: 0, pitchDeg: 0 }
  let lastSample = null
  let magneticQuaternion = null
  let trueMatrix = null

  function publishPose() {
    if (!magneticQuaternion) return
    trueMatrix = applyCorrection(getQuaternionMatrix(magneticQuaternion), correction)
    listeners.forEach((listener) => listener(trueMatrix))
  }

  return {
    addSample(sample) {
      const quaternion = getMatrixQuaternion(getDeviceMatrix(sample, platform))
      magneticQuaternion = lastSample
        ? smoothSample(magneticQuaternion, quaternion, sample.timestampMs - lastSample.timestampMs)
        : quaternion
      lastSample = sample
      publishPose()
    },
    setCorrection(nextCorrection) {
      correction = nextCorrection
      publishPose()
    },
    /** Forgets the pose, which is stale once the sensor has stopped. */
    reset() {
      lastSample = null
      magneticQuaternion = null
      trueMatrix = null
    },
    /** `listener(matrix)` is called for each new pose. Returns the unsubscribe function. */
    subscribe(listener) {
      listeners.add(listener)
      return () => {
        listeners.delete(listener)
      }
    },
    getMatrix: () => trueMatrix,
    getPose: () => trueMatrix && getMatrixPose(trueMatrix),
  }
}
