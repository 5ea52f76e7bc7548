import { getDeviceAngles } from './deviceAngles'
import { createEmitter } from './emitter'

const SAMPLE_INTERVAL_MS = 20

export function createFakeMotion(platform) {
  const samples = createEmitter()
  const fieldStrengths = createEmitter()
  let isAvailable = true
  let lastTimestampMs = 0

  function emitAngles(angles, timestampMs = lastTimestampMs + SAMPLE_INTERVAL_MS) {
    lastTimestampMs = timestampMs
    samples.emit({ ...angles, timestampMs })
  }

  return {
    isAvailable: async () => isAvailable,
    subscribe: samples.subscribe,
    subscribeFieldStrength: fieldStrengths.subscribe,

    emitAngles,
    /** `pose` is relative to magnetic north. */
    emitPose: (pose, timestampMs) => emitAngles(getDeviceAngles(pose, platform), timestampMs),
    emitFieldStrength: fieldStrengths.emit,
    getListenerCount: () => samples.getListenerCount() + fieldStrengths.getListenerCount(),
    setAvailable(isSensorAvailable) {
      isAvailable = isSensorAvailable
    },
  }
}
