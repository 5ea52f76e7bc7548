import { screen } from '@testing-library/react-native'
import { createPhoneServices } from '../support/renderApp'
import { getMarkerPosition, openScan, pointCamera, SCREEN_CENTER } from '../support/scan'

jest.useFakeTimers()

const SITE = { lat: 40, lon: -105 }
// 12:00 local solar time: 105° W is 7 hours from UTC, and the equation of time is -2 minutes.
const SOLAR_NOON = '2027-06-21T19:02:00Z'
const PIXELS_PER_DEG = 11

test('at 40° N on 21 June at solar noon, the overlay sun is at 73.4° ± 0.5°', async () => {
  const services = createPhoneServices({ now: SOLAR_NOON, locale: { timeZone: 'America/Denver' } })
  services.location.setFix(SITE)
  await openScan({ services })
  await pointCamera(services, 180, 73.4, SITE)

  const { x, y } = getMarkerPosition('sun-marker')
  expect(Math.hypot(x - SCREEN_CENTER.x, y - SCREEN_CENTER.y)).toBeLessThan(0.5 * PIXELS_PER_DEG)
  expect(screen.getByLabelText(/^Sun: elevation 73\.4°/)).toBeOnTheScreen()
})
