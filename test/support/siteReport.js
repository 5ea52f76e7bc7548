import { fireEvent, screen } from '@testing-library/react-native'
import { createSiteFixture } from '../fixtures/sites'
import { renderApp } from './renderApp'

export async function openSite(name = 'Garage roof') {
  fireEvent.press(await screen.findByRole('button', { name: new RegExp(`^${name}`) }))
  await screen.findByTestId('yearly-kwh')
}

/** Launches the app with one site and opens its report. */
export async function renderReport(siteOverrides) {
  const site = createSiteFixture(siteOverrides)
  const { services } = await renderApp({ sites: [site] })
  await openSite(site.name)
  return { services, site }
}

function parseFigure(text) {
  return Number(text.replace(/\D/g, ''))
}

export function readYearlyKWh() {
  return parseFigure(screen.getByTestId('yearly-kwh').props.children)
}

/** Taps the bar of `monthName` and reads its value. */
export function readMonthKWh(monthName) {
  fireEvent.press(screen.getByRole('button', { name: monthName }))
  const text = screen.getByText(new RegExp(`^${monthName}: `)).props.children
  return parseFigure(text.split('kWh')[0])
}

/** The path data of the chart's bars. */
export function readChartPaths() {
  return screen
    .getByRole('img', { name: /^Energy for each month/ })
    .findAll((node) => node.type === 'RNSVGPath')
    .map((node) => node.props.d)
}

/** Moves the slider's thumb without lifting the finger, and returns the function that lifts it. */
export function dragSlider(label, valueDeg) {
  const slider = screen.getByLabelText(label).findByType('RNCSlider')
  const emitEvent = (name) => fireEvent(slider, name, { nativeEvent: { value: valueDeg } })
  emitEvent('RNCSliderSlidingStart')
  emitEvent('RNCSliderValueChange')
  return () => emitEvent('RNCSliderSlidingComplete')
}
