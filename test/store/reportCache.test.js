import { retrySave } from '../../store/autosave'
import { getReportSourceKey } from '../../store/reportCache'
import { deleteSite, editSite, renameSite } from '../../store/siteActions'
import { computeYearlyEstimate } from '../../utils/yield/siteReport'
import { createSiteFixtures } from '../fixtures/sites'
import { launchStore } from '../support/launchStore'

const LARGER_ROOF = { roofFaces: [{ tiltDeg: 30, azimuthDeg: 180, kWp: 20 }] }

function launchWithCache(siteCount, sourceKey) {
  const cachedReport = { yearlyKWh: 1, isUpperBound: false, sourceKey }
  return launchStore({ sites: createSiteFixtures(siteCount, { cachedReport }) })
}

function expectCurrentFigures(app) {
  for (const site of app.getSites())
    expect(site.cachedReport).toMatchObject(computeYearlyEstimate(site))
}

beforeEach(() => {
  jest.useFakeTimers()
})

test('a launch recomputes no current figure', async () => {
  const app = await launchWithCache(3, getReportSourceKey())
  await jest.runAllTimersAsync()
  expect(app.getSites().map((site) => site.cachedReport.yearlyKWh)).toEqual([1, 1, 1])
})

test('figures of another model or climate grid are recomputed after loading', async () => {
  const app = await launchWithCache(20, '0/other-grid')
  const loadedSites = app.getSites()
  expect(loadedSites[0].cachedReport.yearlyKWh).toBe(1)

  await jest.runAllTimersAsync()
  const relaunchedApp = await app.relaunch()
  expectCurrentFigures(relaunchedApp)
  expect(relaunchedApp.getSites()).toMatchObject(
    loadedSites.map(({ id, updatedAt }) => ({ id, updatedAt })),
  )
})

test('an edit refreshes the figure once the edits pause', async () => {
  const app = await launchWithCache(1, getReportSourceKey())
  app.dispatch(editSite('site-1', LARGER_ROOF))
  expect(app.getSite('site-1').cachedReport.yearlyKWh).toBe(1)
  await jest.runAllTimersAsync()
  expectCurrentFigures(app)
})

test('an edit that was saved before its refresh is refreshed by the next launch', async () => {
  const app = await launchWithCache(1, getReportSourceKey())
  app.dispatch(editSite('site-1', LARGER_ROOF))
  await app.dispatch(retrySave())
  const relaunchedApp = await app.relaunch()
  await jest.runAllTimersAsync()
  expectCurrentFigures(relaunchedApp)
})

test('a running refresh undoes no deletion and no rename', async () => {
  const app = await launchWithCache(6, null)
  await jest.advanceTimersByTimeAsync(252)
  app.dispatch(renameSite('site-6', 'Barn'))
  await app.dispatch(deleteSite('site-1'))
  await jest.runAllTimersAsync()
  expect(app.listSiteNames()).toEqual([
    'Customer 2',
    'Customer 3',
    'Customer 4',
    'Customer 5',
    'Barn',
  ])
  expectCurrentFigures(app)
})
