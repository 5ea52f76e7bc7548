import { act, fireEvent, screen } from '@testing-library/react-native'
import { createSiteFixture } from '../../fixtures/sites'
import { createImage, createSkylineFrame, encodeImage } from '../../fixtures/skylineFrames'
import { renderApp } from '../../support/renderApp'
import {
  advanceTimers,
  finishScan,
  getDrawnLines,
  openScan,
  pointCamera,
  pressKeys,
  SCREEN_CENTER,
  traceSkyline,
  translate,
} from '../../support/scan'
import { dragFinger } from '../../support/touch'

jest.useFakeTimers()

async function mapAutomatically(services, azimuthDeg, skylineDeg) {
  const jpegBytes = createSkylineFrame({ azimuthDeg, elevationDeg: 20 }, () => skylineDeg)
  services.camera.setFrameSource(() => jpegBytes)
  await pointCamera(services, azimuthDeg, 20)
  await pressKeys('scan.toolbar.mapShade')
  await advanceTimers(400)
  // The first call renders the result; this one draws it.
  await advanceTimers(50)
}

test('Map shade reads the skyline from the camera and says what is missing', async () => {
  const services = await openScan()
  await mapAutomatically(services, 110, 25)

  expect(getDrawnLines('skyline-outline').length).toBeGreaterThan(0)
  expect(screen.getByText(/^Turn (left|right) slowly$/)).toBeOnTheScreen()
  const { horizon } = (await finishScan(services)).obstruction
  expect(Math.abs(horizon[110] - 25)).toBeLessThan(1)
  expect(horizon[200]).toBe(-5)
})

test('frames are captured only in the automatic tool', async () => {
  const services = await openScan()
  await mapAutomatically(services, 110, 25)
  await pressKeys('scan.map.tools.edit')
  const { frameCount } = services.camera
  await advanceTimers(1000)

  expect(frameCount).toBeGreaterThan(0)
  expect(services.camera.frameCount).toBe(frameCount)
})

test('a finger corrects the automatic skyline, and later frames do not undo it', async () => {
  const services = await openScan()
  await mapAutomatically(services, 180, 30)
  await pressKeys('scan.map.tools.edit')
  dragFinger(
    screen.getByTestId('edit-surface'),
    { ...SCREEN_CENTER, x: 170 },
    { ...SCREEN_CENTER, x: 220 },
  )
  await pressKeys('scan.map.tools.automatic')
  await advanceTimers(900)

  const { horizon } = (await finishScan(services)).obstruction
  expect(horizon[180]).toBe(20)
  expect(Math.abs(horizon[190] - 30)).toBeLessThan(1)
})

test('in the dark, tracing is offered instead', async () => {
  const services = await openScan()
  const darkFrame = encodeImage(createImage(() => [4, 4, 6]))
  services.camera.setFrameSource(() => darkFrame)
  await pointCamera(services, 180, 20)
  await pressKeys('scan.toolbar.mapShade')
  await advanceTimers(1200)

  expect(screen.getByText(translate('scan.map.rejections.tooDark.title'))).toBeOnTheScreen()
  await pressKeys('scan.map.traceInstead')
  expect(screen.getByLabelText(translate('scan.map.startTracing'))).toBeOnTheScreen()
})

test('an interruption pauses the trace', async () => {
  const services = await openScan()
  await pointCamera(services, 100, 12)
  await pressKeys('scan.toolbar.mapShade', 'scan.map.tools.trace', 'scan.map.startTracing')
  await act(async () => services.appState.setActive(false))
  await act(async () => services.appState.setActive(true))
  await pointCamera(services, 200, 40)

  const { horizon } = (await finishScan(services)).obstruction
  expect([horizon[100], horizon[200]]).toEqual([12, -5])
})

test('undo removes one whole traced line', async () => {
  const services = await openScan()
  await traceSkyline(services, [90, 100, 110], 12)
  await traceSkyline(services, [200, 210, 220], 30)
  await pressKeys('scan.toolbar.mapShade', 'general.undo')

  const { horizon } = (await finishScan(services)).obstruction
  expect([horizon[95], horizon[205], horizon[215]]).toEqual([12, -5, -5])
})

test('clear removes everything that was mapped', async () => {
  const services = await openScan()
  await traceSkyline(services, [170, 190], 12)
  await pressKeys('scan.menu.open', 'scan.menu.clear')

  expect(new Set((await finishScan(services)).obstruction.horizon)).toEqual(new Set([-5]))
})

test("an overhang's traced edge becomes the ceiling", async () => {
  const services = await openScan()
  await pointCamera(services, 150, 40)
  await pressKeys('scan.menu.open', 'scan.menu.overhang.title', 'scan.map.startTracing')
  await pointCamera(services, 210, 40)

  const { horizon, ceiling } = (await finishScan(services)).obstruction
  expect([ceiling[149], ceiling[180], horizon[180]]).toEqual([90, 40, -5])
})

test("a rescan shows the site's skyline, replaces only what it measures and returns", async () => {
  const obstruction = { horizon: new Array(360).fill(15), ceiling: null, deciduous: null }
  const site = createSiteFixture({ obstruction })
  const { services } = await renderApp({ sites: [site] })
  fireEvent.press(await screen.findByText(site.name))
  await pressKeys('report.tabs.sky', 'report.rescan')
  await pointCamera(services, 180, 15, site)
  expect(getDrawnLines('skyline-outline').length).toBeGreaterThan(0)

  await traceSkyline(services, [170, 190], 35, site)
  const savedSite = await finishScan(services)
  expect([169, 180, 191].map((index) => savedSite.obstruction.horizon[index])).toEqual([15, 35, 15])
  expect(savedSite).toMatchObject({ id: site.id, name: site.name, lat: site.lat })
  expect(screen.getByLabelText(translate('report.rescan'))).toBeOnTheScreen()
})

test('the overhang editor opens the scan ready to trace the overhang', async () => {
  const site = createSiteFixture()
  const { services } = await renderApp({ sites: [site] })
  fireEvent.press(await screen.findByText(site.name))
  await pressKeys('report.tabs.sky', 'report.links.overhang', 'shadeTools.traceOverhang')
  await pointCamera(services, 170, 50, site)
  await pressKeys('scan.map.startTracing')
  await pointCamera(services, 190, 50, site)

  const { horizon, ceiling } = (await finishScan(services)).obstruction
  expect([ceiling[180], horizon[180]]).toEqual([50, 0])
})
