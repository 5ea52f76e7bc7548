import { screen } from '@testing-library/react-native'
import { createSiteFixture } from '../fixtures/sites'
import { pressControl } from '../support/controls'
import { createPhoneServices, renderApp } from '../support/renderApp'

/** Launches the app with an ad banner that throws while it renders, until `repair` is called. */
async function launchCrashingApp() {
  let isBroken = true
  function Banner() {
    if (isBroken) throw new TypeError('Cannot draw Garage roof')
    return null
  }
  let showBanner
  const load = jest.fn(async () => Banner)
  load.mockReturnValueOnce(new Promise((resolve) => (showBanner = () => resolve(Banner))))
  const services = createPhoneServices({ adSlot: { load } })
  await renderApp({ services, sites: [createSiteFixture()] })
  showBanner()
  await screen.findByText('Something went wrong')
  return { services, repair: () => (isBroken = false) }
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}))
afterEach(() => jest.restoreAllMocks())

test('the crash screen leads back to the sites', async () => {
  const { repair } = await launchCrashingApp()
  repair()

  await pressControl('Back to my sites')

  expect(await screen.findByText('Garage roof')).toBeOnTheScreen()
})

test('the crash is reported without its message', async () => {
  const { services } = await launchCrashingApp()

  const crashText = JSON.stringify(services.analytics.events.find(({ name }) => name === 'crash'))

  expect(crashText).toContain('TypeError')
  expect(crashText).not.toContain('Garage roof')
})
