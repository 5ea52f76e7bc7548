import { DeviceMotion, Magnetometer } from 'expo-sensors'
import { Platform } from 'react-native'

const MOTION_INTERVAL_MS = 20
const FIELD_INTERVAL_MS = 250
const MS_PER_SECOND = 1000
/** Closer to upright than this, Android's float32 alpha and gamma are noise. */
const MIN_ANDROID_COS_BETA = 3e-4

function isValidRotation({ alpha, beta, gamma }) {
  if (!Number.isFinite(alpha + beta + gamma)) return false
  return Platform.OS !== 'android' || Math.abs(Math.cos(beta)) >= MIN_ANDROID_COS_BETA
}

/** No permission is requested: listening needs none, and the request opens the pedometer prompt. */
export function createMotionService() {
  return {
    isAvailable: () => DeviceMotion.isAvailableAsync().catch(() => false),

    subscribe(listener) {
      let lastTimestamp = null
      DeviceMotion.setUpdateInterval(MOTION_INTERVAL_MS)
      // Android omits `rotation` before its first sample, and repeats a sample between frames.
      const subscription = DeviceMotion.addListener(({ rotation }) => {
        if (!rotation || rotation.timestamp === lastTimestamp || !isValidRotation(rotation)) return
        const { alpha, beta, gamma, timestamp } = rotation
        lastTimestamp = timestamp
        listener({ alpha, beta, gamma, timestampMs: timestamp * MS_PER_SECOND })
      })
      return () => subscription.remove()
    },

    subscribeFieldStrength(listener) {
      Magnetometer.setUpdateInterval(FIELD_INTERVAL_MS)
      const subscription = Magnetometer.addListener(({ x, y, z }) => {
        // iOS reports a zero field until the magnetometer is calibrated.
        const strengthMicrotesla = Math.hypot(x, y, z)
        if (strengthMicrotesla > 0) listener(strengthMicrotesla)
      })
      return () => subscription.remove()
    },
  }
}
