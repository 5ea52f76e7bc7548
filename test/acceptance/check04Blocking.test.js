import { fireEvent, screen } from '@testing-library/react-native'
import { colors } from '../../components/theme'
import { createSiteFixture } from '../fixtures/sites'
import { createPhoneServices, renderApp } from '../support/renderApp'
import {
  finishScan,
  getDrawnLines,
  pointCamera,
  pressKeys,
  SCREEN_CENTER,
  traceSkyline,
} from '../support/scan'
import { readYearlyKWh } from '../support/siteReport'

jest.useFakeTimers()

test("a 60° skyline from 90° to 180° turns today's arc red there and lowers the yield", async () => {
  const site = createSiteFixture()
  const services = createPhoneServices({ now: '2027-03-10T17:00:00Z' })
  await renderApp({ services, sites: [site] })
  fireEvent.press(await screen.findByText(site.name))
  await screen.findByTestId('yearly-kwh')
  const unshadedKWh = readYearlyKWh()

  await pressKeys('report.tabs.sky', 'report.rescan')
  await pointCamera(services, 180, 45, site)
  expect(getDrawnLines('todayArc-blocked')).toEqual([])
  await traceSkyline(services, [90, 180], 60, site)
  await pointCamera(services, 180, 45, site)

  // Facing south, azimuth 180° is the middle of the screen and the morning is on the left.
  const [blockedLine] = getDrawnLines('todayArc-blocked')
  const [openLine] = getDrawnLines('todayArc-open')
  expect(blockedLine[0].x).toBeLessThan(0)
  expect(Math.abs(blockedLine.at(-1).x - SCREEN_CENTER.x)).toBeLessThan(6)
  expect(openLine[0]).toEqual(blockedLine.at(-1))
  expect(screen.UNSAFE_getAllByProps({ testID: 'todayArc-blocked' })[0].props.stroke).toBe(
    colors.blocked,
  )

  await finishScan(services)
  await pressKeys('report.tabs.yield')
  expect(readYearlyKWh()).toBeLessThan(0.8 * unshadedKWh)
})
