import { fireEvent, screen } from '@testing-library/react-native'
import { nightColors } from '../../../components/theme'
import { createPhoneServices } from '../../support/renderApp'
import {
  advanceTimers,
  getDrawnLines,
  getMarkerPosition,
  openScan,
  pointCamera,
  pressKeys,
  SCREEN_CENTER,
  translate,
} from '../../support/scan'

jest.useFakeTimers()

const readSun = () => screen.getByLabelText(/^Sun: /).props['aria-label']

test('the scrubber moves the sun, and Now brings it back', async () => {
  const services = await openScan()
  await pointCamera(services, 172, 30)
  const liveReadout = readSun()
  expect(getMarkerPosition('sun-marker').x).toBeLessThan(SCREEN_CENTER.x)

  fireEvent(screen.getByTestId('time-scrubber'), 'valueChange', 12 * 60 + 28)
  await advanceTimers(100)
  expect(readSun()).toMatch(/elevation 31\.0°, azimuth 180\.\d°/)
  expect(getMarkerPosition('sun-marker').x).toBeGreaterThan(SCREEN_CENTER.x)

  await pressKeys('scan.time.now')
  expect(readSun()).toBe(liveReadout)
})

test('the live readout follows the clock', async () => {
  const services = await openScan()
  await pointCamera(services, 172, 30)
  services.clock.setNow('2027-02-20T11:28:00Z')
  await advanceTimers(10_000)

  expect(readSun()).toMatch(/azimuth 180\.\d°/)
})

test('another date keeps the time of day', async () => {
  await openScan()
  fireEvent.press(screen.getByLabelText(/Choose another date$/))
  fireEvent.press(await screen.findByText('3'))

  expect(screen.getByLabelText(/^11:30.*Wed 3 Feb/)).toBeOnTheScreen()
  expect(readSun()).toMatch(/elevation 24\.\d°/)
})

test('a pointer leads to the sun only while it is off screen', async () => {
  const services = await openScan()
  await pointCamera(services, 100, 30)
  expect(getMarkerPosition('sun-pointer').x).toBeGreaterThan(340)

  await pointCamera(services, 164, 30)
  expect(getMarkerPosition('sun-pointer')).toBeNull()
})

test('the moon toggle adds its arc, phase and angles', async () => {
  const buenosAires = { lat: -34.6, lon: -58.38 }
  const locale = { timeZone: 'America/Argentina/Buenos_Aires' }
  const services = createPhoneServices({ now: '2027-01-16T00:00:00Z', locale })
  services.location.setFix(buenosAires)
  await openScan({ services })
  await pressKeys('scan.toolbar.moon')
  await pointCamera(services, 321.8, 30.4, buenosAires)

  expect(screen.getByText(translate('lightTimes.moonPhases.firstQuarter'))).toBeOnTheScreen()
  expect(screen.getByLabelText(/^Moon: elevation 30\.[34]°, azimuth 321\.8°/)).toBeOnTheScreen()
  expect(getMarkerPosition('moon-marker')).toEqual({
    x: expect.closeTo(SCREEN_CENTER.x, -0.5),
    y: expect.closeTo(SCREEN_CENTER.y, -0.5),
  })
  expect(getDrawnLines('moonArc-open')).toHaveLength(1)
})

test('night mode recolours the controls and shows the moon', async () => {
  await openScan()
  await pressKeys('scan.menu.open', 'scan.menu.nightMode', 'scan.menu.close')

  expect(screen.getByText(translate('scan.toolbar.align'))).toHaveStyle({
    color: nightColors.primary,
  })
  expect(screen.getByLabelText(/^Moon: /)).toBeOnTheScreen()
  const arcLabels = screen.UNSAFE_root.findAll((node) => node.props.label?.kind === 'hour')
  expect(new Set(arcLabels.map((node) => node.props.label.colorKey))).toEqual(new Set(['moonArc']))
})
