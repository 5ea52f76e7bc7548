import { createEmitter } from '../../fakes/emitter'

/** A sensor of expo-sensors, with `emit(measurement)` in place of the hardware. */
export function createNativeSensor() {
  const { subscribe, emit } = createEmitter()
  return {
    emit,
    addListener: (listener) => ({ remove: subscribe(listener) }),
    setUpdateInterval: jest.fn(),
    isAvailableAsync: jest.fn(async () => true),
  }
}
