import { renderApp } from '../support/renderApp'

const LAZY_MODULE_PATHS = [
  '../../assets/climate/grid.json',
  '../../assets/skyline/skyModel.json',
  '../../localization/de/common',
  '@photostructure/tz-lookup',
  'geomagnetism',
  'jpeg-js',
  'moment-timezone',
]

function isEvaluated(modulePath) {
  return require.resolve(modulePath) in require.cache
}

test('a launch without sites evaluates one language and none of the large data', async () => {
  await renderApp()

  expect(isEvaluated('../../localization/en/common')).toBe(true)
  expect(LAZY_MODULE_PATHS.filter(isEvaluated)).toEqual([])
})
