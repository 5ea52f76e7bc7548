import { DeviceMotion, Magnetometer } from 'expo-sensors'
import { Platform } from 'react-native'
import { createMotionService } from '../../services/motion'

jest.mock('expo-sensors', () => {
  const { createNativeSensor } = require('./support/nativeSensor')
  return { DeviceMotion: createNativeSensor(), Magnetometer: createNativeSensor() }
})

const ROTATION = { alpha: 0.1, beta: 1.2, gamma: -0.3, timestamp: 12.5 }
const motion = createMotionService()

function collectSamples(rotations) {
  const samples = []
  const unsubscribe = motion.subscribe((sample) => samples.push(sample))
  rotations.forEach((rotation) => DeviceMotion.emit({ rotation }))
  unsubscribe()
  return samples
}

test('passes the raw angles on at 50 Hz, with the timestamp in milliseconds', () => {
  expect(collectSamples([ROTATION])).toEqual([
    { alpha: 0.1, beta: 1.2, gamma: -0.3, timestampMs: 12_500 },
  ])
  expect(DeviceMotion.setUpdateInterval).toHaveBeenCalledWith(20)
})

test('drops a repeated sample', () => {
  expect(collectSamples([ROTATION, ROTATION, { ...ROTATION, timestamp: 13 }])).toHaveLength(2)
})

test('drops a missing or non-finite rotation', () => {
  const rotations = [undefined, { ...ROTATION, beta: NaN }, { ...ROTATION, alpha: Infinity }]
  expect(collectSamples(rotations)).toEqual([])
})

test('drops a sample at the upright singularity on Android only', () => {
  const samples = collectSamples([{ ...ROTATION, beta: Math.PI / 2 - 1e-4 }])
  expect(samples).toHaveLength(Platform.OS === 'android' ? 0 : 1)
})

test('stops after unsubscribing', () => {
  const samples = collectSamples([])
  DeviceMotion.emit({ rotation: ROTATION })
  expect(samples).toEqual([])
})

test('is unavailable when the availability check rejects', async () => {
  expect(await motion.isAvailable()).toBe(true)
  DeviceMotion.isAvailableAsync.mockRejectedValueOnce(new Error('No sensor service'))
  expect(await motion.isAvailable()).toBe(false)
})

test('reports the field strength while subscribed, except for an uncalibrated zero', () => {
  const listener = jest.fn()
  const unsubscribe = motion.subscribeFieldStrength(listener)
  Magnetometer.emit({ x: 0, y: 0, z: 0 })
  Magnetometer.emit({ x: 30, y: 0, z: -40 })
  unsubscribe()
  Magnetometer.emit({ x: 1, y: 1, z: 1 })
  expect(listener.mock.calls).toEqual([[50]])
})
