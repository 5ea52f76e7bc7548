import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import ProBanner from '../../components/sites/ProBanner'
import { createAdSlotService } from '../../services/adSlot'
import { getSiteDocumentPath } from '../../store/storage/paths'
import { createPhotoFixture, createSiteFixture, createSiteFixtures } from '../fixtures/sites'
import { pressControl } from '../support/controls'
import { createPhoneServices, renderApp, restartApp } from '../support/renderApp'

const AD_TEXT = 'Keep every site with Sunsill Pro'

function createScanDraft(siteId) {
  const { obstruction, lat, lon, elevationM, timeZone } = createSiteFixture()
  const location = { lat, lon, elevationM, timeZone }
  return { siteId, location, obstruction, photos: [], headingAccuracyDeg: null }
}

function longPressSite(name) {
  fireEvent(screen.getByText(name), 'longPress')
}

test('a renamed site keeps its name after a restart', async () => {
  const { services } = await renderApp({ sites: [createSiteFixture()] })
  longPressSite('Garage roof')
  await pressControl('Rename')
  fireEvent.changeText(screen.getByLabelText('Site name'), ' Barn ')
  await pressControl('Save')

  await restartApp(services)

  expect(screen.getByText('Barn')).toBeOnTheScreen()
})

test('a name of 41 characters cannot be saved, and the field says why', async () => {
  await renderApp({ sites: [createSiteFixture()] })
  longPressSite('Garage roof')
  await pressControl('Rename')

  fireEvent.changeText(screen.getByLabelText('Site name'), 'a'.repeat(41))

  expect(screen.getByText('Use 40 characters at most.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
})

test('a site is deleted only after confirmation', async () => {
  await renderApp({ sites: [createSiteFixture()] })
  longPressSite('Garage roof')
  await pressControl('Delete')
  expect(screen.getByText('Garage roof')).toBeOnTheScreen()

  await pressControl('Delete')

  expect(screen.getByText('No sites yet — start a scan')).toBeOnTheScreen()
})

test('a duplicate appears beside its original', async () => {
  await renderApp({ sites: [createSiteFixture()] })
  longPressSite('Garage roof')

  await pressControl('Duplicate')

  expect(await screen.findByText('Copy of Garage roof')).toBeOnTheScreen()
  expect(screen.getByText('Garage roof')).toBeOnTheScreen()
})

test.each(['customer', 'address', 'notes'])('search finds a site by its %s', async (field) => {
  const sites = createSiteFixtures(2)
  sites[1][field] = 'Am Mühlbach 3'
  await renderApp({ sites })
  await pressControl('Search sites')

  fireEvent.changeText(screen.getByLabelText('Search sites'), 'muhlbach')

  await waitFor(() => expect(screen.queryByText('Customer 1')).toBeNull())
  expect(screen.getByText('Customer 2')).toBeOnTheScreen()
})

test('a free user is told which site a new scan will lock', async () => {
  await renderApp({ sites: createSiteFixtures(3) })

  await pressControl('New scan')

  expect(screen.getByText(/One more locks “Customer 3”/)).toBeOnTheScreen()
})

test('a free user is told which site an unfinished new scan will lock', async () => {
  await renderApp({ sites: createSiteFixtures(3), scanDraft: createScanDraft('new-site') })

  expect(screen.getByText(/One more locks “Customer 3”/)).toBeOnTheScreen()
})

test('the unfinished rescan of a locked site leads to Upgrade', async () => {
  await renderApp({ sites: createSiteFixtures(4), scanDraft: createScanDraft('site-4') })
  expect(screen.queryByText(/One more locks/)).toBeNull()

  await pressControl('Continue scan')

  expect(await screen.findByRole('button', { name: /^Buy for/ })).toBeOnTheScreen()
})

test('an unreadable site is reported and hides no other', async () => {
  const services = createPhoneServices()
  await services.files.writeText(getSiteDocumentPath('damaged'), '{"formatVersion":1,"na')

  await renderApp({ services, sites: [createSiteFixture()] })

  expect(screen.getByText('1 site could not be read')).toBeOnTheScreen()
  expect(screen.getByText('Garage roof')).toBeOnTheScreen()
})

test('an unreadable site is deleted when the user chooses so', async () => {
  const services = createPhoneServices()
  await services.files.writeText(getSiteDocumentPath('damaged'), '{"formatVersion":1,"na')
  await renderApp({ services })
  await pressControl('What can I do?')

  await pressControl('Delete the unreadable data')

  expect(screen.queryByText('1 site could not be read')).toBeNull()
  expect(await services.files.exists(getSiteDocumentPath('damaged'))).toBe(false)
})

test('the sky diagram replaces a thumbnail whose file is missing', async () => {
  await renderApp({ sites: [createSiteFixture({ photos: [createPhotoFixture()] })] })
  const hiddenOptions = { includeHiddenElements: true }

  fireEvent(screen.getByTestId('site-photo', hiddenOptions), 'error', { nativeEvent: {} })

  expect(screen.getByLabelText(/^Sky diagram/, hiddenOptions)).toBeOnTheScreen()
})

test("the app's own banner opens Upgrade", async () => {
  await renderApp({ services: createPhoneServices({ adSlot: createAdSlotService(ProBanner) }) })

  await pressControl(AD_TEXT)

  expect(await screen.findByRole('button', { name: /^Buy for/ })).toBeOnTheScreen()
})

test('a failed ad load leaves Sites working, with no banner', async () => {
  const load = jest.fn().mockRejectedValue(new Error('No fill'))

  await renderApp({ services: createPhoneServices({ adSlot: { load } }) })
  await act(async () => {})

  expect(load).toHaveBeenCalled()
  expect(screen.queryByText('Ad')).toBeNull()
  expect(screen.getByRole('button', { name: 'New scan' })).toBeOnTheScreen()
})
