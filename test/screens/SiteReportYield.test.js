import { fireEvent, screen } from '@testing-library/react-native'
import { createTranslate } from '../../localization/i18n'
import { getClimateProvenance } from '../../utils/climate/climateGrid'
import { describeClimateSource } from '../../utils/format/climateSource'
import { createEmptyObstruction } from '../../utils/shade/obstruction'
import { computeSiteReport } from '../../utils/yield/siteReport'
import { createWallObstruction } from '../fixtures/obstructions'
import { pressControl } from '../support/controls'
import { restartApp } from '../support/renderApp'
import { dragSlider, openSite, readYearlyKWh, renderReport } from '../support/siteReport'

const translate = createTranslate('en')
const EAST_FACE = { tiltDeg: 35, azimuthDeg: 90, kWp: 4 }
const WEST_FACE = { tiltDeg: 20, azimuthDeg: 270, kWp: 3 }

test('shows the yearly energy with its likely range', async () => {
  const { site } = await renderReport()
  expect(readYearlyKWh()).toBe(computeSiteReport(site).yearlyKWh)
  expect(screen.getByText(/^Likely [\d,]+ to [\d,]+$/)).toBeOnTheScreen()
  expect(screen.queryByText('Up to')).toBeNull()
})

test('a released slider is saved', async () => {
  const { services } = await renderReport()
  const releaseSlider = dragSlider('Facing', 135)
  releaseSlider()
  await restartApp(services)
  await openSite()
  expect(screen.getByText(/^135°\sSE$/)).toBeOnTheScreen()
})

test('step buttons stop at the end of tilt and wrap around for facing', async () => {
  await renderReport({ roofFaces: [{ tiltDeg: 89, azimuthDeg: 0, kWp: 5 }] })
  await pressControl('Tilt: one degree more')
  await pressControl('Tilt: one degree more')
  await pressControl('Facing: one degree less')
  expect(screen.getByText('90°')).toBeOnTheScreen()
  expect(screen.getByText(/^359°\sN$/)).toBeOnTheScreen()
})

test('Apply sets the optimum, and Undo restores the angles', async () => {
  await renderReport({ roofFaces: [EAST_FACE] })
  const initialKWh = readYearlyKWh()
  expect(screen.getByText(/% below the best angle$/)).toBeOnTheScreen()

  await pressControl('Apply')
  expect(screen.getByText('At the best angle')).toBeOnTheScreen()
  expect(readYearlyKWh()).toBeGreaterThan(initialKWh)

  await pressControl('Undo')
  expect(readYearlyKWh()).toBe(initialKWh)
})

test('a size with a decimal comma changes the energy', async () => {
  const { site } = await renderReport()
  fireEvent.changeText(screen.getByLabelText('System size'), '9,8')
  const roofFaces = [{ ...site.roofFaces[0], kWp: 9.8 }]
  expect(readYearlyKWh()).toBe(computeSiteReport({ ...site, roofFaces }).yearlyKWh)
})

test('a size out of range is explained and changes nothing', async () => {
  await renderReport()
  const initialKWh = readYearlyKWh()
  fireEvent.changeText(screen.getByLabelText('System size'), '5000')
  expect(screen.getByText('Enter 1,000 or less.')).toBeOnTheScreen()
  expect(readYearlyKWh()).toBe(initialKWh)
})

test('the price sets the yearly value', async () => {
  await renderReport()
  fireEvent.changeText(screen.getByLabelText('Price per kWh'), '0.10')
  expect(screen.getByText(new RegExp(`^\\D+${readYearlyKWh() / 10}$`))).toBeOnTheScreen()
})

test('the sliders change only the selected roof face', async () => {
  const { site } = await renderReport({ roofFaces: [EAST_FACE, WEST_FACE] })
  fireEvent.press(screen.getByRole('tab', { name: 'Face 2' }))
  const releaseSlider = dragSlider('Tilt', 70)
  releaseSlider()
  const roofFaces = [EAST_FACE, { ...WEST_FACE, tiltDeg: 70 }]
  expect(readYearlyKWh()).toBe(computeSiteReport({ ...site, roofFaces }).yearlyKWh)
})

test.each([
  ['no scan', createEmptyObstruction(), 'Shade partly mapped', /^No skyline is scanned/],
  ['a narrow scan', createWallObstruction(150, 210, 10), 'Shade partly mapped', /% of the sun’s/],
  ['half a scan', createWallObstruction(0, 179, 10), 'Some sky is still missing', /^50% of/],
])('%s is labelled and gives an upper bound', async (_name, obstruction, title, body) => {
  await renderReport({ obstruction })
  expect(screen.getByText(title)).toBeOnTheScreen()
  expect(screen.getByText(body)).toBeOnTheScreen()
  expect(screen.getByText('Up to')).toBeOnTheScreen()
  expect(screen.queryByText(/^Likely|^\d+% lost to shade/)).toBeNull()
})

test('the chart and the method sheet follow the climate provenance', async () => {
  await renderReport()
  const hasEstimateNote = screen.queryByText(translate('climate.estimatedMonths')) !== null
  expect(hasEstimateNote).toBe(getClimateProvenance().kind === 'modelled')
  await pressControl('How this is calculated')
  expect(screen.getByText(describeClimateSource(translate))).toBeOnTheScreen()
})

test('a failed save is shown, and the edit stays on screen', async () => {
  const { services } = await renderReport()
  services.files.setDiskFull(true)
  await pressControl('Tilt: one degree more')
  expect(await screen.findByText('Your latest changes are not saved')).toBeOnTheScreen()
  expect(screen.getByText('31°')).toBeOnTheScreen()
})
