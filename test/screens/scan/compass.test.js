import { act, fireEvent, screen } from '@testing-library/react-native'
import { getSunPosition } from '../../../utils/astronomy/positions'
import { getApparentDirection } from '../../../utils/overlay/arcGeometry'
import { MUNICH } from '../../fakes/fakeLocation'
import { createPhoneServices, restartApp } from '../../support/renderApp'
import {
  advanceTimers,
  findControl,
  finishScan,
  getMarkerPosition,
  openScan,
  pointCamera,
  pressKeys,
  SCREEN_CENTER,
  takePhoto,
  traceSkyline,
  translate,
} from '../../support/scan'

jest.useFakeTimers()

const CAPE_TOWN = { lat: -33.92, lon: 18.42 }
const PIXELS_PER_DEG = 11

function getSunDirection(services, location = MUNICH) {
  return getApparentDirection(getSunPosition(services.clock.getNow(), location))
}

/** Points the real camera at the sun, while the sensors report it with a bias. */
function pointAtSun(services, { headingBiasDeg = 0, pitchBiasDeg = 0, location }) {
  const { azimuthDeg, elevationDeg } = getSunDirection(services, location)
  return pointCamera(services, azimuthDeg + headingBiasDeg, elevationDeg + pitchBiasDeg, location)
}

function getSunErrorDeg() {
  const { x, y } = getMarkerPosition('sun-marker')
  return Math.hypot(x - SCREEN_CENTER.x, y - SCREEN_CENTER.y) / PIXELS_PER_DEG
}

async function alignOnSun() {
  await pressKeys('scan.toolbar.align')
  expect(screen.getByText(translate('scan.align.warning'))).toBeOnTheScreen()
  await pressKeys('scan.align.sun.action')
  await advanceTimers(400)
}

test('Compass far off: declination is applied, and alignment removes 25° of bias', async () => {
  const services = createPhoneServices({ now: '2027-02-20T07:00:00Z' })
  services.location.setFix(CAPE_TOWN)
  await openScan({ services })
  act(() => services.motion.emitPose({ azimuthDeg: 0, elevationDeg: 0, rollDeg: 0 }, 0))
  await advanceTimers(300)
  expect(screen.getByText(/^333°\sNW$/)).toBeOnTheScreen()

  await pointAtSun(services, { headingBiasDeg: 25, location: CAPE_TOWN })
  expect(getSunErrorDeg()).toBeGreaterThan(15)
  await alignOnSun()

  expect(getSunErrorDeg()).toBeLessThan(0.05)
  expect(services.haptics.playedEffects).toContain('success')
  expect((await finishScan(services)).headingAccuracyDeg).toBe(2)
})

test('Overlay sits low: alignment removes 2° of pitch bias, also after a restart', async () => {
  const services = await openScan()
  await pointAtSun(services, { pitchBiasDeg: 2 })
  expect(getSunErrorDeg()).toBeCloseTo(2, 1)
  await alignOnSun()
  expect(getSunErrorDeg()).toBeLessThan(0.05)

  await advanceTimers(600)
  await restartApp(services)
  await pressKeys('sites.newScan')
  await findControl('general.done')
  await pointAtSun(services, { pitchBiasDeg: 2 })
  expect(getSunErrorDeg()).toBeLessThan(0.05)
})

test('alignment turns the skyline and the photos that are already mapped', async () => {
  const services = await openScan()
  await traceSkyline(services, [130, 150], 20)
  await takePhoto(0)
  await pointAtSun(services, { headingBiasDeg: 30, pitchBiasDeg: 1 })
  await alignOnSun()

  const { obstruction, photos } = await finishScan(services)
  expect([99, 100, 120, 121].map((index) => obstruction.horizon[index])).toEqual([-5, 19, 19, -5])
  expect(photos).toMatchObject([
    { azimuthDeg: expect.closeTo(120), elevationDeg: expect.closeTo(19) },
  ])
})

test('a corrected location turns what is mapped by the change in declination', async () => {
  const services = createPhoneServices()
  services.location.setFix({ ...CAPE_TOWN, lat: -CAPE_TOWN.lat })
  await openScan({ services })
  await traceSkyline(services, [130, 150], 20, CAPE_TOWN)
  await takePhoto(0)
  await pressKeys(
    'scan.menu.open',
    'location.change',
    'location.hemisphere.south',
    'location.submit',
  )

  const { obstruction, photos } = await finishScan(services)
  expect([128, 131, 149, 152].map((index) => obstruction.horizon[index])).toEqual([-5, 20, 20, -5])
  expect(photos).toMatchObject([{ azimuthDeg: expect.closeTo(150) }])
})

test('an alignment survives an interruption of the scan', async () => {
  const services = await openScan()
  await traceSkyline(services, [130, 150], 20)
  await pointAtSun(services, { headingBiasDeg: 30 })
  await alignOnSun()
  await advanceTimers(1200)

  await restartApp(services)
  await pressKeys('sites.draft.resume')
  await findControl('scan.compass.status.aligned', { bound: '2°' })
  await pointAtSun(services, { headingBiasDeg: 30 })
  expect(getSunErrorDeg()).toBeLessThan(0.05)
})

test('aligning on something that cannot be the sun changes nothing', async () => {
  const services = await openScan()
  await pointAtSun(services, { pitchBiasDeg: 25 })
  await alignOnSun()

  expect(screen.getByText(translate('scan.notices.offTarget.title'))).toBeOnTheScreen()
  expect(await findControl('scan.compass.status.unchecked')).toBeOnTheScreen()
})

test('the nudge moves the paths as its arrows say, by at most 10°', async () => {
  const services = await openScan()
  await pointAtSun(services, {})
  await pressKeys('scan.compass.status.unchecked')
  const nudgeButton = await findControl('scan.compass.nudgeRight')
  for (let count = 0; count < 12; count += 1) fireEvent.press(nudgeButton)
  await advanceTimers(400)

  expect(screen.getByText('+10°')).toBeOnTheScreen()
  expect(getMarkerPosition('sun-marker').x).toBeGreaterThan(SCREEN_CENTER.x)
  // At the sun's elevation of 30°, a degree of azimuth is 0.87° of sky.
  expect(getSunErrorDeg()).toBeCloseTo(8.8, 0)
})

test('the figure-8 prompt shows while the accuracy is below the best level', async () => {
  const services = await openScan()
  const prompt = translate('scan.notices.calibration.body')

  act(() => services.location.emitHeadingAccuracy(2))
  expect(screen.getByText(prompt)).toBeOnTheScreen()
  expect(screen.getByText('Compass fair ±35°')).toBeOnTheScreen()

  act(() => services.location.emitHeadingAccuracy(3))
  expect(screen.queryByText(prompt)).toBeNull()
  expect((await finishScan(services)).headingAccuracyDeg).toBe(20)
})

test("a field strength far from the model's shows the interference warning", async () => {
  const services = await openScan()
  const warning = translate('scan.notices.interference.title')

  act(() => services.motion.emitFieldStrength(85))
  expect(screen.getByText(warning)).toBeOnTheScreen()
  act(() => services.motion.emitFieldStrength(49))
  expect(screen.queryByText(warning)).toBeNull()
})
