import { screen } from '@testing-library/react-native'
import { renderApp } from '../support/renderApp'

const mockEvaluatedModules = []

function mockRecordEvaluation(modulePath) {
  mockEvaluatedModules.push(modulePath)
  return jest.requireActual(modulePath)
}

// These factories replace nothing: they record when the real module is evaluated.
jest.mock('../../assets/climate/grid.json', () =>
  mockRecordEvaluation('../../assets/climate/grid.json'),
)
jest.mock('../../localization/de/common', () =>
  mockRecordEvaluation('../../localization/de/common'),
)
jest.mock('../../localization/en/common', () =>
  mockRecordEvaluation('../../localization/en/common'),
)
jest.mock('@photostructure/tz-lookup', () => mockRecordEvaluation('@photostructure/tz-lookup'))
jest.mock('geomagnetism', () => mockRecordEvaluation('geomagnetism'))
jest.mock('jpeg-js', () => mockRecordEvaluation('jpeg-js'))
jest.mock('moment-timezone', () => mockRecordEvaluation('moment-timezone'))

test('the first screen evaluates no large data but its own language', async () => {
  await renderApp()
  await screen.findByText('No sites yet — start a scan')

  expect(mockEvaluatedModules).toEqual(['../../localization/en/common'])
})
