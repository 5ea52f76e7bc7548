import { createFakeLocation } from '../../test/fakes/fakeLocation'
import { getMagneticField } from '../../utils/orientation/declination'
import { measureAngles } from './sensorModel'
import { DEFAULT_SETTINGS } from './simulatorSettings'

const MOTION_INTERVAL_MS = 33
const STATUS_INTERVAL_MS = 250

function subscribeAtInterval(intervalMs, emitSample) {
  const timerId = setInterval(emitSample, intervalMs)
  return () => clearInterval(timerId)
}

export function createSimulatedMotion(world) {
  let cache = null

  function getField() {
    const settings = world.getSettings()
    if (cache?.settings !== settings) {
      const location = settings.location ?? settings.lastKnownFix ?? DEFAULT_SETTINGS.location
      cache = { settings, field: getMagneticField(location, world.getNow()) }
    }
    return cache.field
  }

  return {
    isAvailable: async () => world.getSettings().hasMotionSensor,
    subscribe: (listener) =>
      subscribeAtInterval(MOTION_INTERVAL_MS, () => {
        const sensor = { ...world.getSettings(), declinationDeg: getField().declinationDeg }
        if (!sensor.hasMotionSensor) return
        listener({ ...measureAngles(world.getPose(), sensor), timestampMs: performance.now() })
      }),
    subscribeFieldStrength: (listener) =>
      subscribeAtInterval(STATUS_INTERVAL_MS, () =>
        listener(getField().strengthMicrotesla * world.getSettings().fieldStrengthFactor),
      ),
  }
}

export function createSimulatedLocation(world) {
  return {
    ...createFakeLocation(world),
    subscribeHeadingAccuracy: (listener) =>
      subscribeAtInterval(STATUS_INTERVAL_MS, () => listener(world.getSettings().headingAccuracy)),
  }
}
