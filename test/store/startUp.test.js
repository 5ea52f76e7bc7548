import { loadStoredData, stopStore } from '../../store/startUp'
import { editSite } from '../../store/siteActions'
import { createSiteFixtures } from '../fixtures/sites'
import { launchStore } from '../support/launchStore'

const CLIMATE_GRID_PATH = require.resolve('../../assets/climate/grid.json')

beforeEach(() => {
  jest.useFakeTimers()
})

test('the climate grid loads only after the sites have loaded, and never without sites', async () => {
  await launchStore()
  await jest.runAllTimersAsync()
  await launchStore({ sites: createSiteFixtures(1) })
  expect(CLIMATE_GRID_PATH in require.cache).toBe(false)

  await jest.runAllTimersAsync()
  expect(CLIMATE_GRID_PATH in require.cache).toBe(true)
})

test('stopping the store saves and ends the background tasks', async () => {
  const app = await launchStore({ sites: createSiteFixtures(1) })
  app.dispatch(editSite('site-1', { notes: 'pending' }))
  await app.dispatch(stopStore())
  const stepCount = app.files.getStepCount()
  await jest.runAllTimersAsync()

  expect(app.files.getStepCount()).toBe(stepCount)
  expect((await app.relaunch()).getSite('site-1').notes).toBe('pending')
})

test('a stopped store saves again after a second start', async () => {
  const app = await launchStore({ sites: createSiteFixtures(1) })
  await app.dispatch(stopStore())
  await app.dispatch(loadStoredData())
  app.dispatch(editSite('site-1', { notes: 'restarted' }))
  await jest.runAllTimersAsync()

  expect((await app.relaunch()).getSite('site-1').notes).toBe('restarted')
})
