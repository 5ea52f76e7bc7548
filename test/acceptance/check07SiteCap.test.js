import { screen } from '@testing-library/react-native'
import { createSiteFixtures } from '../fixtures/sites'
import { pressControl } from '../support/controls'
import { renderApp } from '../support/renderApp'

test("check 7: the oldest of a free user's 4 sites is locked and opens Upgrade", async () => {
  await renderApp({ sites: createSiteFixtures(4) })
  expect(screen.getByRole('button', { name: /Locked$/ })).toHaveAccessibleName(/^Customer 4,/)

  await pressControl(/Locked$/)

  expect(await screen.findByRole('button', { name: 'Buy for $14.99' })).toBeOnTheScreen()
})
