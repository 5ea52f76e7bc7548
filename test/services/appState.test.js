import * as SplashScreen from 'expo-splash-screen'
import { AppState, Linking } from 'react-native'
import { createAppStateService } from '../../services/appState'

jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
}))

beforeEach(() => jest.clearAllMocks())

test('reports only the active state as active, until unsubscribed', () => {
  const [listener, remove] = [jest.fn(), jest.fn()]
  AppState.addEventListener.mockReturnValue({ remove })
  const unsubscribe = createAppStateService().subscribe(listener)
  const [, emitState] = AppState.addEventListener.mock.lastCall
  for (const state of ['inactive', 'background', 'active']) emitState(state)
  unsubscribe()
  expect(listener.mock.calls).toEqual([[false], [false], [true]])
  expect(remove).toHaveBeenCalledTimes(1)
})

test('holds the splash screen until it is hidden, also when holding is refused', () => {
  SplashScreen.preventAutoHideAsync.mockRejectedValueOnce(new Error('No splash screen'))
  const appState = createAppStateService()
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1)
  expect(SplashScreen.hide).not.toHaveBeenCalled()
  appState.hideSplashScreen()
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1)
})

test('opens the system settings', async () => {
  await createAppStateService().openSystemSettings()
  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})
