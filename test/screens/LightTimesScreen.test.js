import { act, fireEvent, screen } from '@testing-library/react-native'
import { AZIMUTH_COUNT, createEmptyObstruction } from '../../utils/shade/obstruction'
import { createSiteFixture } from '../fixtures/sites'
import { pressControl } from '../support/controls'
import { createPhoneServices, renderApp } from '../support/renderApp'

const MUNICH = {
  lat: 48.14,
  lon: 11.58,
  timeZone: 'Europe/Berlin',
  obstruction: createEmptyObstruction(),
}
const TROMSO = { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' }

async function openForSite(siteChanges, now) {
  const sites = [createSiteFixture({ ...MUNICH, ...siteChanges })]
  await renderApp({ services: createPhoneServices({ now }), sites })
  await pressControl(/^Today at Garage roof/)
  await screen.findByText('Solar noon')
}

async function openWithoutSite(configureLocation = () => {}) {
  const services = createPhoneServices()
  configureLocation(services.location)
  await renderApp({ services })
  await pressControl('Light times')
  return services
}

function typeCoordinates(text) {
  fireEvent.changeText(screen.getByLabelText('Latitude and longitude'), text)
}

describe('for a site', () => {
  test('lists sunrise and sunset with their bearings', async () => {
    await openForSite()
    expect(screen.getByLabelText('Sunrise, 07:12, 106° E')).toBeOnTheScreen()
    expect(screen.getByLabelText(/^Sunset, 17:43, 255°\sW$/)).toBeOnTheScreen()
  })

  test("Times follow the phone's zone: a remote site shows its own times and says so", async () => {
    await openForSite({ lat: 35.01, lon: 135.77, timeZone: 'Asia/Tokyo' }, '2027-04-02T20:00:00Z')
    expect(screen.getByLabelText(/^Golden hour, 17:46 – 18:35/)).toBeOnTheScreen()
    expect(screen.getByText(/where it is now 05:00/)).toBeOnTheScreen()
  })

  test('Polar night hides real light: golden hour is listed without a sunrise', async () => {
    await openForSite(TROMSO, '2027-12-21T10:00:00Z')
    expect(screen.getByText('Sun does not rise')).toBeOnTheScreen()
    expect(screen.getByLabelText(/^Golden hour, 10:\d\d – 12:5\d/)).toBeOnTheScreen()
    expect(screen.queryByText('Sunrise')).toBeNull()
  })

  test('polar day has no sunset', async () => {
    await openForSite(TROMSO, '2027-06-21T10:00:00Z')
    expect(screen.getByText('Sun does not set')).toBeOnTheScreen()
    expect(screen.queryByText('Sunset')).toBeNull()
  })

  test('a wall in the east blocks the morning golden hour and delays direct sun', async () => {
    const horizon = new Array(AZIMUTH_COUNT).fill(0).fill(60, 0, 180)
    await openForSite({ obstruction: { ...createEmptyObstruction(), horizon } })
    expect(screen.getByLabelText(/^Golden hour, 06:53 .*No direct sun here$/)).toBeOnTheScreen()
    expect(screen.getByLabelText(/^In the sun, 12:2\d – 17:3\d$/)).toBeOnTheScreen()
  })

  test('the week strip changes the day', async () => {
    await openForSite()
    await pressControl('Tue 23 Feb 2027')
    expect(screen.getByText('Daylight · 23 Feb 2027')).toBeOnTheScreen()
  })

  test('the date picker steps by month and by year', async () => {
    await openForSite()
    for (const name of ['Choose a date', 'Next year', 'Next month', 'Fri 31 Mar 2028'])
      await pressControl(name)
    expect(screen.getByText('Daylight · 31 Mar 2028')).toBeOnTheScreen()
  })

  test('other coordinates replace the site in the header', async () => {
    await openForSite()
    await pressControl(/^Change location/)
    typeCoordinates('35.01, 135.77')
    await pressControl('Use this location')
    expect(
      screen.getByLabelText(/^Change location, 35.010°.*Tokyo time \(UTC\+9\)$/),
    ).toBeOnTheScreen()
  })
})

describe('without a site', () => {
  const denyLocation = (location) => location.setPermission('blocked')

  test("a GPS fix takes the device's zone", async () => {
    await openWithoutSite((location) => location.setFix({ lat: 47.37, lon: 8.54 }))
    expect(await screen.findByLabelText(/^Change location, 47.370°.*Berlin time/)).toBeOnTheScreen()
  })

  test('a last known fix is offered with its age', async () => {
    await openWithoutSite((location) => {
      location.setFix(null)
      location.setLastKnownFix({
        lat: 52.5,
        lon: 13.4,
        timestampMs: Date.parse('2027-02-20T07:10:00Z'),
      })
    })
    expect(await screen.findByText(/3 hours ago$/)).toBeOnTheScreen()
    await pressControl('Use last known location')
    expect(screen.getByLabelText(/^Change location, 52.500°.*Berlin time/)).toBeOnTheScreen()
  })

  test('Silent 0, 0: with location denied, an empty form shows an error and no times', async () => {
    await openWithoutSite(denyLocation)
    await pressControl('Enter coordinates')
    await pressControl('Use this location')
    expect(screen.getByText(/^Enter a latitude up to 90/)).toBeOnTheScreen()
    expect(screen.queryByText('Solar noon')).toBeNull()
  })

  test('No minus key: the South switch gives Sydney', async () => {
    await openWithoutSite(denyLocation)
    await pressControl('Enter coordinates')
    typeCoordinates('33.87, 151.21')
    fireEvent.press(screen.getByRole('tab', { name: 'South' }))
    await pressControl('Use this location')
    expect(screen.getByLabelText(/^Change location, 33.870°\sS.*Sydney time/)).toBeOnTheScreen()
  })

  test('the time zone can be changed by search', async () => {
    await openWithoutSite(denyLocation)
    await pressControl('Enter coordinates')
    typeCoordinates('38.88, -6.97')
    await pressControl('Time zone')
    fireEvent.changeText(screen.getByLabelText('Search for a city'), 'lisb')
    await pressControl(/^Lisbon time/)
    await pressControl('Use this location')
    expect(screen.getByLabelText(/^Change location, 38.880°.*Lisbon time/)).toBeOnTheScreen()
  })

  test('typed text is kept when the sheet closes', async () => {
    await openWithoutSite(denyLocation)
    await pressControl('Enter coordinates')
    typeCoordinates('48.1')
    await pressControl('Close')
    await pressControl('Enter coordinates')
    expect(screen.getByDisplayValue('48.1')).toBeOnTheScreen()
  })

  test('a fix that arrives during typing does not close the form', async () => {
    let resolveFix
    await openWithoutSite((location) =>
      location.setFix(new Promise((resolve) => (resolveFix = resolve))),
    )
    await pressControl('Enter coordinates')
    typeCoordinates('35.01')
    await act(async () => resolveFix({ lat: 48, lon: 11 }))
    expect(screen.getByDisplayValue('35.01')).toBeOnTheScreen()
  })

  test('a permission granted in the system settings applies on return', async () => {
    const services = await openWithoutSite(denyLocation)
    await pressControl('Open phone settings')
    services.location.setPermission('granted')
    await act(async () => services.appState.setActive(true))
    expect(await screen.findByText('Solar noon')).toBeOnTheScreen()
  })
})
