import * as Location from 'expo-location'
import { createLocationService } from '../../services/location'

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}))

const COORDS = {
  latitude: 48.1,
  longitude: 11.6,
  accuracy: 8,
  altitude: 519.4,
  altitudeAccuracy: 5,
}
const location = createLocationService()

function readCurrentFix(coordChanges) {
  const position = { coords: { ...COORDS, ...coordChanges }, timestamp: 1000.4 }
  Location.getCurrentPositionAsync.mockResolvedValue(position)
  return location.getCurrentFix()
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('reads and requests the foreground permission', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' })
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    status: 'denied',
    canAskAgain: false,
  })
  expect(await location.getPermission()).toBe('undetermined')
  expect(await location.requestPermission()).toBe('blocked')
})

test('converts a position to a fix', async () => {
  expect(await readCurrentFix()).toEqual({
    lat: 48.1,
    lon: 11.6,
    elevationM: 519,
    timestampMs: 1000,
    isApproximate: false,
  })
})

test('asks for GPS accuracy without the settings dialog', async () => {
  await readCurrentFix()
  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  })
})

test('marks a fix with a wide radius as approximate', async () => {
  expect(await readCurrentFix({ accuracy: 2000 })).toMatchObject({ isApproximate: true })
})

test.each([
  { altitude: 0, altitudeAccuracy: 0 },
  { altitude: 0, altitudeAccuracy: -1 },
  { altitude: null, altitudeAccuracy: null },
])('has no elevation for %j', async (coordChanges) => {
  expect(await readCurrentFix(coordChanges)).toMatchObject({ elevationM: null })
})

test('resolves to null when the receiver never answers', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}))
  const fix = location.getCurrentFix()
  await jest.advanceTimersByTimeAsync(15_000)
  expect(await fix).toBeNull()
})

test('resolves to null without permission', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Not authorized'))
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized'))
  expect([await location.getCurrentFix(), await location.getLastKnownFix()]).toEqual([null, null])
})

test('returns the last known fix with its time, or null when none is cached', async () => {
  Location.getLastKnownPositionAsync
    .mockResolvedValueOnce({ coords: COORDS, timestamp: 42 })
    .mockResolvedValueOnce(null)
  expect(await location.getLastKnownFix()).toMatchObject({ lat: 48.1, timestampMs: 42 })
  expect(await location.getLastKnownFix()).toBeNull()
})

describe('subscribeHeadingAccuracy', () => {
  const emitAccuracy = (accuracy) => Location.watchHeadingAsync.mock.lastCall[0]({ accuracy })

  test('reports levels from 0 to 3', () => {
    Location.watchHeadingAsync.mockResolvedValue({ remove() {} })
    const listener = jest.fn()
    location.subscribeHeadingAccuracy(listener)
    ;[3, -1].forEach(emitAccuracy)
    expect(listener.mock.calls).toEqual([[3], [0]])
  })

  test('removes a watcher that starts after unsubscribing', async () => {
    const [listener, remove] = [jest.fn(), jest.fn()]
    Location.watchHeadingAsync.mockResolvedValue({ remove })
    location.subscribeHeadingAccuracy(listener)()
    emitAccuracy(3)
    await jest.advanceTimersByTimeAsync(0)
    expect(remove).toHaveBeenCalledTimes(1)
    expect(listener).not.toHaveBeenCalled()
  })

  test('stays silent when the watcher is refused', async () => {
    Location.watchHeadingAsync.mockRejectedValue(new Error('Not authorized'))
    const listener = jest.fn()
    const unsubscribe = location.subscribeHeadingAccuracy(listener)
    await jest.advanceTimersByTimeAsync(0)
    expect(unsubscribe).not.toThrow()
    expect(listener).not.toHaveBeenCalled()
  })
})
