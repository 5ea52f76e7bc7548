import { retrySave } from '../../store/autosave'
import { selectIsPro } from '../../store/entitlementSlice'
import { buyPro } from '../../store/purchase'
import { finishScan, startScanDraft } from '../../store/scanActions'
import { selectScanDraft } from '../../store/scanDraftSlice'
import { selectSettings, updateSettings } from '../../store/settingsSlice'
import { deleteSite, editSite } from '../../store/siteActions'
import { selectUnreadableSiteIds } from '../../store/sitesSlice'
import { createFakeServices } from '../fakes/fakeServices'
import { createMemoryFiles, DOCUMENT_ROOT_URI } from '../fakes/memoryFiles'
import { createSiteFixtures } from '../fixtures/sites'
import { PHOTO_BYTES, PRO_ENTITLEMENT } from '../fixtures/storedData'
import { DENVER, formatName, launchStore } from '../support/launchStore'

const SITE_PATH = 'sites/site-1/site.json'
const STORED_DATA = {
  sites: createSiteFixtures(2, { photoCount: 1, notes: 'version 1' }),
  settings: { hasCompletedFirstLaunch: true, defaultKWp: 7 },
  entitlement: PRO_ENTITLEMENT,
}

beforeEach(() => {
  jest.useFakeTimers()
})

/** Kills `operation` at each of its file steps in turn, and passes the next launch to `verify`. */
async function interruptAtEveryStep({ launch, operation, verify }) {
  let isInterrupted = true
  let stepOffset = 0
  while (isInterrupted) {
    stepOffset += 1
    const app = await launch()
    await jest.advanceTimersByTimeAsync(0)
    const failingStepNumber = app.files.getStepCount() + stepOffset
    app.files.interruptAtStep(stepOffset)
    await operation(app)
    isInterrupted = app.files.getStepCount() >= failingStepNumber
    await verify(await app.relaunch(), isInterrupted)
  }
  expect(stepOffset).toBeGreaterThan(2)
}

function saveNotes(app, notes) {
  app.dispatch(editSite('site-1', { notes }))
  app.dispatch(updateSettings({ companyName: notes }))
  return app.dispatch(retrySave())
}

async function truncateFile(files, path) {
  await files.writeText(path, (await files.readText(path)).slice(0, 30))
}

describe('an interruption at any step', () => {
  test('of a save leaves the old or the new version', () =>
    interruptAtEveryStep({
      launch: () => launchStore(STORED_DATA),
      operation: (app) => saveNotes(app, 'version 2'),
      verify(app, isInterrupted) {
        expect(app.getSite('site-1').notes).toMatch(isInterrupted ? /^version [12]$/ : 'version 2')
        expect(app.getSites()).toHaveLength(2)
        expect(app.select(selectSettings).defaultKWp).toBe(7)
        expect(app.select(selectIsPro)).toBe(true)
      },
    }))

  test('of the save after an interrupted move keeps the recovered version', () =>
    interruptAtEveryStep({
      async launch() {
        const app = await launchStore(STORED_DATA)
        await app.files.move(SITE_PATH, `${SITE_PATH}.tmp`)
        return app.relaunch()
      },
      operation: (app) => saveNotes(app, 'version 2'),
      verify: (app) => expect(app.getSite('site-1').notes).toMatch(/^version [12]$/),
    }))

  test('of finishing a scan leads to one site with its photo', () =>
    interruptAtEveryStep({
      async launch() {
        const app = await launchStore()
        app.dispatch(startScanDraft({ location: DENVER }))
        await app.capturePhoto()
        return app
      },
      operation(app) {
        app.dispatch(finishScan({ formatName }))
        return app.dispatch(retrySave())
      },
      async verify(app) {
        expect(app.select(selectUnreadableSiteIds)).toEqual([])
        if (app.select(selectScanDraft)) app.dispatch(finishScan({ formatName }))
        expect(app.getSites().map((site) => site.photos.length)).toEqual([1])
        expect(await app.files.exists(app.getSites()[0].photos[0].path)).toBe(true)
      },
    }))

  test('of a deletion leaves the whole site or none of it', () =>
    interruptAtEveryStep({
      launch: () => launchStore(STORED_DATA),
      operation: (app) => app.dispatch(deleteSite('site-1')),
      async verify(app) {
        await jest.runAllTimersAsync()
        const paths = app.files.listAllFiles().filter((path) => path.includes('site-1'))
        expect(paths).toHaveLength(app.getSite('site-1') ? 2 : 0)
      },
    }))
})

test('a purchase on a full disk unlocks Pro and is stored by the next save', async () => {
  const app = await launchStore()
  app.files.setDiskFull(true)
  await app.dispatch(buyPro())
  expect(app.select(selectIsPro)).toBe(true)

  app.files.setDiskFull(false)
  app.services.appState.setActive(true)
  await jest.advanceTimersByTimeAsync(0)
  expect((await app.relaunch()).select(selectIsPro)).toBe(true)
})

test.each([
  ['truncated', (text) => text.slice(0, 30)],
  ['empty', () => ''],
  ['null', () => 'null'],
  ['out of range', (text) => text.replace('"lat":40', '"lat":400')],
  ['from a newer format', (text) => text.replace('"formatVersion":1', '"formatVersion":2')],
  ["in another site's directory", (text) => text.replace('"id":"site-1"', '"id":"site-2"')],
])('a site file that is %s is reported and kept, and hides no other', async (_name, damageText) => {
  const firstApp = await launchStore(STORED_DATA)
  const damagedText = damageText(await firstApp.files.readText(SITE_PATH))
  await firstApp.files.writeText(SITE_PATH, damagedText)

  const app = await firstApp.relaunch()
  await jest.runAllTimersAsync()
  expect(app.listSiteNames()).toEqual(['Customer 2'])
  expect(app.select(selectUnreadableSiteIds)).toEqual(['site-1'])
  expect(await app.files.readText(SITE_PATH)).toBe(damagedText)
  expect(await app.files.exists(STORED_DATA.sites[0].photos[0].path)).toBe(true)
})

test('a truncated settings file resets nothing else', async () => {
  const firstApp = await launchStore(STORED_DATA)
  await truncateFile(firstApp.files, 'settings.json')
  const app = await firstApp.relaunch()
  expect(app.select(selectSettings).hasCompletedFirstLaunch).toBe(false)
  expect(app.select(selectIsPro)).toBe(true)
  expect(app.getSites()).toHaveLength(2)
})

test('an invalid setting resets no other setting', async () => {
  const app = await launchStore({ settings: { statsConsent: false, defaultKWp: 'many' } })
  expect(app.select(selectSettings)).toMatchObject({ statsConsent: false, defaultKWp: 5 })
})

test('a truncated counter repeats no existing name', async () => {
  const firstApp = await launchStore()
  firstApp.completeScan()
  await firstApp.dispatch(retrySave())
  await truncateFile(firstApp.files, 'siteCounter.json')
  const app = await firstApp.relaunch()
  app.completeScan()
  expect(app.listSiteNames()).toEqual(['Site 2', 'Site 1'])
})

test('a missing photo leaves its site readable', async () => {
  const firstApp = await launchStore(STORED_DATA)
  await firstApp.files.remove(STORED_DATA.sites[0].photos[0].path)
  expect((await firstApp.relaunch()).getSites()).toEqual(STORED_DATA.sites)
})

test("sites, photos and Pro survive a move of the app's directory", async () => {
  const firstApp = await launchStore(STORED_DATA)
  const files = createMemoryFiles({ rootUri: 'file:///new-container/sunsill' })
  for (const [uri, bytes] of firstApp.services.disk.entries) {
    files.disk.setEntry(uri.replace(DOCUMENT_ROOT_URI, files.getUri('')), bytes)
  }

  const app = await launchStore({ services: createFakeServices({ files }) })
  expect(app.select(selectIsPro)).toBe(true)
  expect(await files.readBytes(app.getSite('site-1').photos[0].path)).toEqual(PHOTO_BYTES)
})

test('a launch removes orphaned files and keeps those of sites and the draft', async () => {
  const firstApp = await launchStore(STORED_DATA)
  firstApp.dispatch(startScanDraft({ location: DENVER }))
  await firstApp.capturePhoto()
  const expectedPaths = firstApp.files.listAllFiles()
  for (const directory of ['sites/site-1/photos', 'sites/abandoned/photos', 'trash', 'staging']) {
    await firstApp.files.writeBytes(`${directory}/orphan.jpg`, PHOTO_BYTES)
  }

  const app = await firstApp.relaunch()
  await jest.runAllTimersAsync()
  expect(app.files.listAllFiles()).toEqual(expectedPaths)
  expect(await app.files.exists('sites/abandoned')).toBe(false)
})
