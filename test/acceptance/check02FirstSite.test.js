import { screen } from '@testing-library/react-native'
import { finishScan, openScan, pressKeys, traceSkyline } from '../support/scan'
import { readYearlyKWh } from '../support/siteReport'

jest.useFakeTimers()

test('a completed scan appears as "Site 1" with a yearly kWh value', async () => {
  const services = await openScan()
  await traceSkyline(services, [50, 140, 230, 310], 10)
  await finishScan(services)

  // 5 kWp in Munich, behind a low skyline.
  const yearlyKWh = readYearlyKWh()
  expect(yearlyKWh).toBeGreaterThan(4000)
  expect(yearlyKWh).toBeLessThan(6500)

  await pressKeys('general.back')
  expect(await screen.findByText('Site 1')).toBeOnTheScreen()
  expect(await screen.findByText(new RegExp(yearlyKWh.toLocaleString('en')))).toBeOnTheScreen()
})
