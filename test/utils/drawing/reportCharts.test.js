import { printColors } from '../../../components/theme'
import { createSunHoursGrid } from '../../../utils/drawing/sunHoursGrid'
import { renderSvgMarkup } from '../../../utils/drawing/svgMarkup'
import { createYieldChart } from '../../../utils/drawing/yieldChart'
import { computeSiteReport } from '../../../utils/yield/siteReport'
import { createUniformObstruction } from '../../fixtures/obstructions'
import { createSiteFixture } from '../../fixtures/sites'
import { createLocalization } from '../../support/localization'

const { formatter } = createLocalization({ locale: { uses24HourClock: true } })
const OPTIONS = {
  width: 324,
  height: 260,
  palette: printColors,
  formatter,
  localDate: '2027-02-20',
}

function drawChart(overrides) {
  return createYieldChart({ ...OPTIONS, report: computeSiteReport(createSiteFixture(overrides)) })
}

function drawGrid(overrides) {
  return createSunHoursGrid({ ...OPTIONS, site: createSiteFixture(overrides) })
}

const listLabels = ({ shapes }) => shapes.filter(({ type }) => type === 'text')
const listPaths = ({ shapes }) => shapes.filter(({ type }) => type === 'path')

test('the axis stays still while the angles change', () => {
  const turnedChart = drawChart({ roofFaces: [{ tiltDeg: 90, azimuthDeg: 0, kWp: 5 }] })
  expect(listLabels(turnedChart)).toEqual(listLabels(drawChart()))
  expect(listPaths(turnedChart)).not.toEqual(listPaths(drawChart()))
})

test('shade shortens the energy bars and not the bars behind them', () => {
  const [openBars, energyBars] = listPaths(drawChart({ obstruction: createUniformObstruction(25) }))
  expect(openBars.d).toBe(listPaths(drawChart())[1].d)
  expect(energyBars.d).not.toBe(openBars.d)
})

test.each([0.1, 3, 47, 1000])('the axis for %d kWp has one to three ticks', (kWp) => {
  const { shapes } = drawChart({ roofFaces: [{ tiltDeg: 30, azimuthDeg: 180, kWp }] })
  expect([1, 2, 3]).toContain(shapes.filter(({ type }) => type === 'line').length)
})

test('the grid labels each month with its hours', () => {
  const labels = listLabels(drawGrid({ lat: 0 })).map(({ text }) => text)
  expect(labels.filter((text) => text === '12.0\u00a0h')).toHaveLength(12)
})

test.each([
  ['the South Pole', { lat: -90, lon: 0, timeZone: 'Antarctica/McMurdo' }],
  ['a fully blocked sky', { obstruction: createUniformObstruction(90) }],
])('both drawings are finite for %s', (_name, overrides) => {
  const markup = renderSvgMarkup(drawChart(overrides)) + renderSvgMarkup(drawGrid(overrides))
  expect(markup).not.toMatch(/NaN|Infinity|undefined/)
})
