import { screen } from '@testing-library/react-native'
import { createTranslate } from '../../localization/i18n'
import { pressControl } from '../support/controls'
import { createPhoneServices, launchApp, restartApp } from '../support/renderApp'

const CONSENT_LABEL = 'Share anonymous statistics'

async function pressContinue(pressCount) {
  for (let count = 0; count < pressCount; count += 1) await pressControl('Continue')
}

async function launchWithDeniedPermissions() {
  const services = createPhoneServices()
  services.location.setPermission('undetermined', 'blocked')
  services.camera.setPermission('undetermined', 'blocked')
  await launchApp(services)
  await pressControl('Get started')
  return services
}

test.each([
  [['hu', 'en'], 'hu'],
  [['ja'], 'en'],
])('a phone set to %j starts in %s', async (languageCodes, language) => {
  await launchApp(createPhoneServices({ locale: { languageCodes } }))
  expect(screen.getByText(createTranslate(language)('firstLaunch.start'))).toBeOnTheScreen()
})

test('consent is on by default', async () => {
  await launchApp()
  expect(screen.getByRole('switch', { name: CONSENT_LABEL })).toBeChecked()
})

test('a user who turns consent off has no event recorded', async () => {
  const { services } = await launchApp()
  await pressControl(CONSENT_LABEL, 'switch')
  await pressControl('Get started')
  await pressContinue(2)

  await screen.findByText('No sites yet — start a scan')

  expect(services.analytics.events).toEqual([])
})

test('the reason for a permission comes before its dialog', async () => {
  const services = await launchWithDeniedPermissions()

  expect(screen.getByText('Where is your sky?')).toBeOnTheScreen()
  expect(services.location.getRequestCount()).toBe(0)
})

test('a denied permission offers the system settings', async () => {
  const services = await launchWithDeniedPermissions()
  await pressContinue(1)

  await pressControl('Open phone settings')

  expect(services.appState.settingsOpenCount).toBe(1)
})

test('denying both permissions leads to Sites, also after a restart', async () => {
  const services = await launchWithDeniedPermissions()
  await pressContinue(4)

  await restartApp(services)

  expect(screen.getByText('No sites yet — start a scan')).toBeOnTheScreen()
})
