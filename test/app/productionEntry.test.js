import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { DeviceMotion } from 'expo-sensors'
import * as SplashScreen from 'expo-splash-screen'
import { AppRegistry, Platform } from 'react-native'
import { createDeviceServices } from '../../services/deviceServices'
import { createDocumentFilesService } from '../../services/files'
import { getSiteDocumentPath, SITES_DIRECTORY } from '../../store/storage/paths'
import { getDeviceAngles } from '../fakes/deviceAngles'
import { createFakeServices } from '../fakes/fakeServices'
import { writeStoredData } from '../fixtures/storedData'

// Only native modules are replaced. The others run on the mocks of the jest-expo preset.
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: async () => ({ status: 'granted' }) },
}))
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: require('../../app.config') },
}))
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }))
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: async () => ({
    coords: { latitude: 48.137, longitude: 11.575, accuracy: 5 },
    timestamp: Date.now(),
  }),
  watchHeadingAsync: async () => ({ remove() {} }),
}))
jest.mock('expo-media-library', () => ({}))
jest.mock('expo-sensors', () => {
  const { createNativeSensor } = require('../services/support/nativeSensor')
  return { DeviceMotion: createNativeSensor(), Magnetometer: createNativeSensor() }
})
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: async () => true, hide: jest.fn() }))
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)

function loadRootComponent(loadEntryPoint) {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
  loadEntryPoint()
  const [, getComponent] = registerComponent.mock.lastCall
  return getComponent()
}

function listMethodNames(services) {
  return Object.entries(services).flatMap(([name, service]) =>
    typeof service === 'object' ? Object.keys(service).map((key) => `${name}.${key}`) : [name],
  )
}

const Root = loadRootComponent(() => require('../../index'))
const DevelopmentRoot = loadRootComponent(() => require('../../dev/index'))

test('index.js runs a scan to its report and stores the site', async () => {
  const files = createDocumentFilesService()
  await writeStoredData(files, { settings: { hasCompletedFirstLaunch: true, language: 'en' } })
  render(<Root />)

  fireEvent.press(await screen.findByRole('button', { name: 'New scan' }))
  const doneButton = await screen.findByRole('button', { name: 'Done' })
  const angles = getDeviceAngles({ azimuthDeg: 180, elevationDeg: 20 }, Platform.OS)
  act(() => DeviceMotion.emit({ rotation: { ...angles, timestamp: 1 } }))
  fireEvent.press(doneButton)

  expect(await screen.findByText('Typical weather')).toBeOnTheScreen()
  expect(screen.getByText(/kWh a year/)).toBeOnTheScreen()
  expect(SplashScreen.hide).toHaveBeenCalled()
  await waitFor(async () => {
    const [siteId] = await files.listDirectory(SITES_DIRECTORY)
    expect(await files.readText(getSiteDocumentPath(siteId))).toContain('"name":"Site 1"')
  })
})

test('dev/index.js starts on a phone with the placeholder banner', async () => {
  const settings = { hasCompletedFirstLaunch: true, language: 'en' }
  await writeStoredData(createDocumentFilesService(), { settings })
  render(<DevelopmentRoot />)

  expect(await screen.findByText(/^Placeholder banner/)).toBeOnTheScreen()
})

test('the fakes have every method of the device services', () => {
  const expectedNames = listMethodNames(createDeviceServices({ Banner: () => null }))
  expect(listMethodNames(createFakeServices())).toEqual(expect.arrayContaining(expectedNames))
})
