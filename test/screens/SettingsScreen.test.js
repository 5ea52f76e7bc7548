import { act, fireEvent, screen } from '@testing-library/react-native'
import { createTranslate } from '../../localization/i18n'
import { describeClimateSource } from '../../utils/format/climateSource'
import { createSiteFixture } from '../fixtures/sites'
import { pressControl } from '../support/controls'
import { createPhoneServices, renderApp } from '../support/renderApp'
import { openSite } from '../support/siteReport'
import { readSavedData } from '../support/storedSites'

async function openSettings(options) {
  const { services } = await renderApp(options)
  await pressControl('Settings')
  return services
}

test('a chosen language applies at once', async () => {
  await openSettings()
  await pressControl(/^Language/)

  await pressControl('Deutsch', 'radio')

  expect(screen.getByText(createTranslate('de')('settings.language.device'))).toBeOnTheScreen()
})

test('a default size typed with a decimal comma is saved', async () => {
  const services = await openSettings()

  fireEvent.changeText(screen.getByLabelText('System size'), '9,8')

  expect((await readSavedData(services)).settings.defaultKWp).toBe(9.8)
})

test("the starting price suits the region's currency", async () => {
  await openSettings({ services: createPhoneServices({ locale: { currencyCode: 'HUF' } }) })

  expect(screen.getByLabelText('Price per kWh')).toHaveDisplayValue('36.00')
})

test('typing past a limit keeps the value from before the edit', async () => {
  const services = await openSettings({ settings: { defaultKWp: 8 } })

  for (const text of ['5', '50', '500', '5000']) {
    fireEvent.changeText(screen.getByLabelText('System size'), text)
  }

  expect(screen.getByText('Enter 1,000 or less.')).toBeOnTheScreen()
  expect((await readSavedData(services)).settings.defaultKWp).toBe(8)
})

test('the currency symbol applies to existing sites', async () => {
  await openSettings({ sites: [createSiteFixture()] })
  fireEvent.changeText(screen.getByLabelText('Currency symbol'), '£')
  await pressControl('Back')

  await openSite()

  expect(screen.getByText(/^£[\d,]+$/)).toBeOnTheScreen()
})

test('company details are saved', async () => {
  const services = await openSettings()
  await pressControl('Company details')

  fireEvent.changeText(screen.getByLabelText('Company name'), 'Roof & Sun')

  expect((await readSavedData(services)).settings.companyName).toBe('Roof & Sun')
})

test("About names the climate asset's source", async () => {
  await openSettings()

  await pressControl('About')

  const sourceText = describeClimateSource(createTranslate('en'))
  expect(screen.getByText(sourceText, { exact: false })).toBeOnTheScreen()
})

test("a library's licence text opens from About", async () => {
  await openSettings()
  await pressControl('About')
  await pressControl('Open-source licences')

  await pressControl('suncalc')

  expect(screen.getByText(/Redistribution and use in source/)).toBeOnTheScreen()
})

test('the sensor check adds the declination to the magnetic heading', async () => {
  const services = await openSettings()
  await pressControl('Sensor check')
  await screen.findByText(/^4\.\d°$/)

  act(() => services.motion.emitPose({ azimuthDeg: 100, elevationDeg: 20, rollDeg: 0 }))

  expect(await screen.findByText(/^104\.\d°$/)).toBeOnTheScreen()
})

test('the sensor check resets a stored pitch correction', async () => {
  const services = await openSettings({ settings: { pitchCorrectionDeg: 2 } })
  await pressControl('Sensor check')

  await pressControl('Reset the height correction')

  expect((await readSavedData(services)).settings.pitchCorrectionDeg).toBe(0)
})
