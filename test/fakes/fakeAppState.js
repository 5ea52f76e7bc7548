import { createEmitter } from './emitter'

export function createFakeAppState() {
  const activity = createEmitter()
  const appState = {
    settingsOpenCount: 0,
    isSplashScreenHidden: false,
    subscribe: activity.subscribe,
    setActive: activity.emit,
    async openSystemSettings() {
      appState.settingsOpenCount += 1
    },
    hideSplashScreen() {
      appState.isSplashScreenHidden = true
    },
  }
  return appState
}
