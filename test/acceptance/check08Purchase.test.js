import { screen } from '@testing-library/react-native'
import { Text } from 'react-native'
import { createSiteFixtures } from '../fixtures/sites'
import { pressControl } from '../support/controls'
import { createPhoneServices, renderApp, restartApp } from '../support/renderApp'
import { openSite } from '../support/siteReport'

function expectProList() {
  expect(screen.getAllByRole('button', { name: /^Customer \d/ })).toHaveLength(5)
  expect(screen.queryByRole('button', { name: /Locked$/ })).toBeNull()
  expect(screen.queryByText('Test banner')).toBeNull()
}

test('check 8: a successful purchase unlocks all sites and removes the ads', async () => {
  const services = createPhoneServices()
  services.adSlot.setBanner(() => <Text>Test banner</Text>)
  await renderApp({ services, sites: createSiteFixtures(5) })
  await screen.findByText('Test banner')

  await pressControl(/^Customer 5,.*Locked$/)
  await pressControl('Buy for $14.99')
  await screen.findByText('Pro is active')
  await pressControl('Done')

  await screen.findByRole('button', { name: /^Customer 5/ })
  expectProList()
  await restartApp(services)
  expectProList()
  await openSite('Customer 5')
})
