import { screen } from '@testing-library/react-native'
import { pressControl } from '../support/controls'
import { launchApp } from '../support/renderApp'

test('check 1: a fresh install leads to the empty state and the New scan button', async () => {
  await launchApp()

  await pressControl('Get started')
  await pressControl('Continue')
  await pressControl('Continue')

  expect(await screen.findByText('No sites yet — start a scan')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'New scan' })).toBeOnTheScreen()
})
