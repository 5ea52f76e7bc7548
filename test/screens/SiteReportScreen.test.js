import { act, fireEvent, screen } from '@testing-library/react-native'
import { getSiteDocumentPath } from '../../store/storage/paths'
import { createUniformObstruction } from '../fixtures/obstructions'
import { createPhotoFixture } from '../fixtures/sites'
import { pressControl } from '../support/controls'
import { restartApp } from '../support/renderApp'
import { readYearlyKWh, renderReport } from '../support/siteReport'

describe('header', () => {
  const HEADER_NAME = /^Garage roof, .*° W/
  const openSiteSheet = () => pressControl(/^Garage roof, 40\.000°/)

  test('shows the coordinates and the elevation', async () => {
    await renderReport()
    expect(screen.getByText(/^40\.000°\sN, 105\.000°\sW · 1,600\sm$/)).toBeOnTheScreen()
  })

  test('marks an approximate fix, and leaves out an unknown elevation', async () => {
    await renderReport({ isApproximate: true, elevationM: null })
    expect(screen.getByText(/^≈\s40\.0°\sN, 105\.0°\sW$/)).toBeOnTheScreen()
  })

  test('a new name is saved', async () => {
    const { services } = await renderReport()
    await openSiteSheet()
    fireEvent.changeText(screen.getByLabelText('Site name'), 'Barn')
    await pressControl('Done')
    await restartApp(services)
    expect(screen.getByRole('button', { name: /^Barn, / })).toBeOnTheScreen()
  })

  test('an empty name is refused', async () => {
    await renderReport()
    await openSiteSheet()
    fireEvent.changeText(screen.getByLabelText('Site name'), ' ')
    expect(screen.getByText('This cannot be empty.')).toBeOnTheScreen()
    await pressControl('Done')
    expect(screen.getByRole('button', { name: HEADER_NAME })).toBeOnTheScreen()
  })

  test('new coordinates change the estimate', async () => {
    await renderReport()
    const initialKWh = readYearlyKWh()
    await openSiteSheet()
    await pressControl('Change location')
    fireEvent.changeText(screen.getByLabelText('Latitude and longitude'), '60.17, 24.94')
    await pressControl('Use this location')
    await pressControl('Done')
    expect(screen.getByText(/^60\.170°\sN, 24\.940°\sE$/)).toBeOnTheScreen()
    expect(readYearlyKWh()).toBeLessThan(initialKWh)
  })
})

describe('Sun hours tab', () => {
  test('shows the selected month with its total and its gardening label', async () => {
    await renderReport({ obstruction: createUniformObstruction(30) })
    await pressControl('Sun hours', 'tab')
    await pressControl('June')
    expect(screen.getByText('hours a day in June')).toBeOnTheScreen()
    expect(screen.getByText(/^27\d\sh in the whole month$/)).toBeOnTheScreen()
    expect(screen.getByText('Full sun')).toBeOnTheScreen()

    await pressControl('December')
    expect(screen.getByText('Shade')).toBeOnTheScreen()
  })

  test('the month buttons wrap around the year', async () => {
    await renderReport()
    await pressControl('Sun hours', 'tab')
    await pressControl('December')
    await pressControl('Next month')
    expect(screen.getByText('hours a day in January')).toBeOnTheScreen()
  })

  test('polar night is not called shade', async () => {
    await renderReport({ lat: 78.2, lon: 15.6, timeZone: 'Arctic/Longyearbyen' })
    await pressControl('Sun hours', 'tab')
    await pressControl('December')
    expect(screen.getByText('Sun does not rise')).toBeOnTheScreen()
  })

  test('leads to Light Times', async () => {
    await renderReport()
    await pressControl('Sun hours', 'tab')
    await pressControl('Light times')
    expect(await screen.findByText('Solar noon')).toBeOnTheScreen()
  })
})

describe('Sky tab', () => {
  test('says how to get photos when there are none', async () => {
    await renderReport()
    await pressControl('Sky', 'tab')
    expect(screen.getByRole('button', { name: 'No photos yet' })).toBeOnTheScreen()
  })

  test('marks a photo whose file is missing', async () => {
    await renderReport({ photos: [createPhotoFixture()] })
    await pressControl('Sky', 'tab')
    fireEvent(screen.getByTestId('report-photo'), 'error', { nativeEvent: { error: 'ENOENT' } })
    expect(screen.getByText('Photo missing')).toBeOnTheScreen()
  })
})

test('viewing a report keeps updatedAt', async () => {
  const { services, site } = await renderReport()
  for (const name of ['Clear sky', 'Sun hours', 'Sky', 'Yield']) await pressControl(name, 'tab')
  await act(async () => services.appState.setActive(false))
  await restartApp(services)
  const document = await services.files.readText(getSiteDocumentPath(site.id))
  expect(document).toContain('"clearSky":true')
  expect(document).toContain(`"updatedAt":"${site.updatedAt}"`)
})
