import { render, screen, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import App from '../../App'
import { createFakeServices } from '../fakes/fakeServices'
import { PRO_ENTITLEMENT, writeStoredData } from '../fixtures/storedData'

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
}

export function PhoneSafeArea({ children }) {
  return <SafeAreaProvider initialMetrics={PHONE_METRICS}>{children}</SafeAreaProvider>
}

/** Fakes for the platform of the running Jest preset. */
export function createPhoneServices(options) {
  return createFakeServices({ platform: Platform.OS, ...options })
}

/** Mounts the app on whatever `services.files` holds, and waits for its first screen. */
export async function launchApp(services = createPhoneServices()) {
  render(<App services={services} SafeArea={PhoneSafeArea} />)
  await screen.findByText('Sunsill')
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull())
  return { services }
}

/** Stores the given data, as after a completed first launch, and launches the app. */
export async function renderApp({
  services = createPhoneServices(),
  sites,
  settings,
  isPro = false,
  scanDraft,
} = {}) {
  await writeStoredData(services.files, {
    sites,
    settings: { hasCompletedFirstLaunch: true, ...settings },
    entitlement: isPro ? PRO_ENTITLEMENT : undefined,
    scanDraft,
  })
  return launchApp(services)
}

/** Closes the app as the user would, then launches it on the same storage. */
export async function restartApp(services) {
  await screen.unmountAsync()
  return launchApp(services)
}
