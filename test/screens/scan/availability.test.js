import { act, fireEvent, screen } from '@testing-library/react-native'
import { createPhoneServices, renderApp } from '../../support/renderApp'
import {
  advanceTimers,
  findControl,
  finishScan,
  openScan,
  pointCamera,
  pressKeys,
  readStoredDraft,
  translate,
} from '../../support/scan'
import { readYearlyKWh } from '../../support/siteReport'
import { dragFinger } from '../../support/touch'

jest.useFakeTimers()

async function typeCoordinates(text) {
  fireEvent.changeText(await findControl('location.coordinates'), text)
}

async function openScanWithoutLocation() {
  const services = createPhoneServices()
  services.location.setPermission('blocked')
  await renderApp({ services })
  await pressKeys('sites.newScan')
  await screen.findByText(translate('location.status.blocked.title'))
  return services
}

describe('location', () => {
  test('Silent 0, 0: without a fix it asks for coordinates, and draws and saves nothing', async () => {
    const services = await openScanWithoutLocation()
    await pointCamera(services, 180, 20)

    expect(await findControl('location.enterCoordinates')).toBeOnTheScreen()
    expect(screen.queryByTestId('sun-marker')).toBeNull()
    expect(screen.queryByLabelText(translate('general.done'))).toBeNull()
    expect(await readStoredDraft(services)).toBeNull()
    expect(await services.files.listDirectory('sites')).toEqual([])
  })

  test('No minus key: the South switch gives a southern site, whose panel faces north', async () => {
    const services = await openScanWithoutLocation()
    await pressKeys('location.enterCoordinates')
    await typeCoordinates('33.87, 151.21')
    await pressKeys('location.hemisphere.south', 'location.submit')

    const site = await finishScan(services)
    expect(site).toMatchObject({ lat: -33.87, lon: 151.21, timeZone: 'Australia/Sydney' })
    expect(site.roofFaces[0].azimuthDeg).toBe(0)
  })

  test('the location can be changed after a fix', async () => {
    const services = await openScan()
    await pressKeys('scan.menu.open', 'location.change')
    await typeCoordinates('35.01, 135.77')
    await pressKeys('location.submit')

    expect(await finishScan(services)).toMatchObject({ lat: 35.01, lon: 135.77 })
  })
})

test('undetermined permissions are each requested once', async () => {
  const services = createPhoneServices()
  services.camera.setPermission('undetermined')
  services.location.setPermission('undetermined')
  await openScan({ services })

  expect([services.camera.getRequestCount(), services.location.getRequestCount()]).toEqual([1, 1])
  expect(services.camera.isRunning()).toBe(true)
})

test('camera, sensors and keep-awake run only while the scan is visible', async () => {
  const services = await openScan()
  const { camera, motion, keepAwake, appState } = services
  const getActivity = () => [
    camera.isRunning(),
    motion.getListenerCount() > 0,
    keepAwake.isActive(),
  ]
  expect(getActivity()).toEqual([true, true, true])

  await act(async () => appState.setActive(false))
  expect(getActivity()).toEqual([false, false, false])
  await act(async () => appState.setActive(true))
  expect(getActivity()).toEqual([true, true, true])
  await finishScan(services)
  expect(getActivity()).toEqual([false, false, false])
})

describe('the sky diagram replaces the camera view', () => {
  test('with the camera denied, a drawn skyline leads to a report', async () => {
    const services = createPhoneServices()
    services.camera.setPermission('blocked')
    await openScan({ services })
    // The diagram is 390 points wide; this is between its centre and its southern rim.
    dragFinger(screen.getByTestId('sky-editor'), { x: 195, y: 310 })

    const { obstruction, headingAccuracyDeg } = await finishScan(services)
    expect(obstruction.horizon[180]).toBeGreaterThan(15)
    expect(headingAccuracyDeg).toBeNull()
    expect(readYearlyKWh()).toBeGreaterThan(4000)
  })

  test('until the camera is allowed in the system settings', async () => {
    const services = createPhoneServices()
    services.camera.setPermission('blocked')
    await openScan({ services })
    await pressKeys('scan.fallback.actions.blocked')
    expect(services.appState.settingsOpenCount).toBe(1)

    await act(async () => services.appState.setActive(false))
    services.camera.setPermission('granted')
    await act(async () => services.appState.setActive(true))
    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen()
  })

  test('when the camera fails to start, until a retry succeeds', async () => {
    const services = createPhoneServices()
    services.camera.setPreviewFailure(new Error('Camera in use'))
    await openScan({ services })
    expect(screen.getByText(translate('scan.fallback.reasons.failed'))).toBeOnTheScreen()

    services.camera.setPreviewFailure(null)
    await pressKeys('scan.fallback.actions.failed')
    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen()
  })

  test('without a motion sensor', async () => {
    const services = createPhoneServices()
    services.motion.setAvailable(false)
    await openScan({ services })

    expect(await screen.findByText(translate('scan.fallback.reasons.noMotion'))).toBeOnTheScreen()
    expect(services.camera.isRunning()).toBe(false)
  })

  test('while the motion sensor is silent', async () => {
    const services = await openScan()
    await advanceTimers(4100)
    expect(screen.getByTestId('sky-editor')).toBeOnTheScreen()

    await pointCamera(services, 180, 20)
    expect(screen.queryByTestId('sky-editor')).toBeNull()
  })
})
