import * as SplashScreen from 'expo-splash-screen'
import { AppState, Linking } from 'react-native'

/** The splash screen stays from this call until hideSplashScreen(). */
export function createAppStateService() {
  SplashScreen.preventAutoHideAsync().catch(() => {})
  return {
    /** iOS's 'inactive' counts as not active, because the app switcher can end the app from it. */
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      )
      return () => subscription.remove()
    },
    openSystemSettings: () => Linking.openSettings(),
    hideSplashScreen: () => SplashScreen.hide(),
  }
}
