import { retrySave } from '../../store/autosave'
import { finishScan, startScanDraft } from '../../store/scanActions'
import {
  deletePhoto,
  deleteSite,
  duplicateSite,
  editSite,
  renameSite,
} from '../../store/siteActions'
import { selectIsSiteLocked, selectSiteLockedByNewScan } from '../../store/siteLocks'
import { createSiteFixtures } from '../fixtures/sites'
import { PHOTO_BYTES, PRO_ENTITLEMENT } from '../fixtures/storedData'
import { DENVER, formatName, launchStore } from '../support/launchStore'

function listLockedIds(app) {
  return app
    .getSites()
    .map(({ id }) => id)
    .filter((id) => app.select(selectIsSiteLocked, id))
}

describe('locks', () => {
  test('only the 3 latest sites are open without Pro', async () => {
    const app = await launchStore({ sites: createSiteFixtures(5).reverse() })
    expect(listLockedIds(app)).toEqual(['site-4', 'site-5'])
  })

  test('Pro locks nothing', async () => {
    const app = await launchStore({ sites: createSiteFixtures(5), entitlement: PRO_ENTITLEMENT })
    expect(listLockedIds(app)).toEqual([])
    expect(app.select(selectSiteLockedByNewScan)).toBeNull()
  })

  test('deleting a site frees a slot', async () => {
    const app = await launchStore({ sites: createSiteFixtures(4) })
    await app.dispatch(deleteSite('site-2'))
    expect(listLockedIds(app)).toEqual([])
  })

  test('a new scan locks the announced site, also when the clock was set back', async () => {
    const app = await launchStore({ sites: createSiteFixtures(3) })
    const announcedSite = app.select(selectSiteLockedByNewScan)
    app.services.clock.setNow('2020-01-01T00:00:00Z')
    app.completeScan()
    await app.dispatch(retrySave())
    expect(listLockedIds(await app.relaunch())).toEqual([announcedSite.id])
  })

  test('a locked site can be renamed and stays locked', async () => {
    const app = await launchStore({ sites: createSiteFixtures(4) })
    app.dispatch(renameSite('site-4', ' Barn '))
    expect(app.getSite('site-4').name).toBe('Barn')
    expect(listLockedIds(app)).toEqual(['site-4'])
  })

  test('a locked site cannot be edited or duplicated, and keeps its photos', async () => {
    const sites = createSiteFixtures(4, { photoCount: 1 })
    const [photo] = sites[3].photos
    const app = await launchStore({ sites })
    app.dispatch(editSite('site-4', { pricePerKWh: 1 }))
    await app.dispatch(deletePhoto('site-4', photo.id))
    await app.dispatch(duplicateSite('site-4', 'Copy'))
    expect(app.getSites()).toMatchObject(sites.map(({ cachedReport, ...site }) => site))
    expect(await app.files.exists(photo.path)).toBe(true)
  })
})

describe('editSite', () => {
  test('an edit sets updatedAt and moves the site to the top', async () => {
    const app = await launchStore({ sites: createSiteFixtures(3) })
    app.dispatch(editSite('site-3', { notes: 'Slate roof' }))
    expect(app.getSites()[0]).toMatchObject({
      id: 'site-3',
      updatedAt: app.services.clock.getNow().toISOString(),
    })
  })

  test.each([
    ['the clear-sky view', { clearSky: true }],
    ['an unchanged value', { roofFaces: [{ tiltDeg: 30, azimuthDeg: 180, kWp: 5 }] }],
  ])('%s keeps updatedAt', async (_name, changes) => {
    const sites = createSiteFixtures(3)
    const app = await launchStore({ sites })
    app.dispatch(editSite('site-3', changes))
    expect(app.getSites()[2]).toMatchObject({ ...changes, updatedAt: sites[2].updatedAt })
  })

  test('other edits keep the identity of the obstruction, which keys the sky model', async () => {
    const app = await launchStore({ sites: createSiteFixtures(1) })
    const { obstruction } = app.getSite('site-1')
    app.dispatch(editSite('site-1', { pricePerKWh: 1 }))
    expect(app.getSite('site-1').obstruction).toBe(obstruction)
  })

  test.each([
    { name: '' },
    { name: 'x'.repeat(41) },
    { pricePerKWh: -1 },
    { pricePerKWh: NaN },
    { roofFaces: [] },
    { roofFaces: [{ tiltDeg: 30, azimuthDeg: 180, kWp: 0.05 }] },
    { updatedAt: '2030-01-01T00:00:00.000Z' },
  ])('refuses %j', async (changes) => {
    const app = await launchStore({ sites: createSiteFixtures(1) })
    const site = app.getSite('site-1')
    expect(() => app.dispatch(editSite('site-1', changes))).toThrow()
    expect(app.getSite('site-1')).toBe(site)
  })

  test('a name of 40 emoji survives a relaunch', async () => {
    const app = await launchStore({ sites: createSiteFixtures(1) })
    app.dispatch(renameSite('site-1', '🌞'.repeat(40)))
    await app.dispatch(retrySave())
    expect((await app.relaunch()).listSiteNames()).toEqual(['🌞'.repeat(40)])
  })
})

describe('photos', () => {
  test('deletePhoto removes the photo and its file', async () => {
    const app = await launchStore({ sites: createSiteFixtures(1, { photoCount: 2 }) })
    const [first, second] = app.getSite('site-1').photos
    await app.dispatch(deletePhoto('site-1', first.id))
    expect(app.getSite('site-1').photos).toEqual([second])
    expect(app.files.listAllFiles()).toEqual([second.path, 'sites/site-1/site.json'])
  })

  test('deletePhoto keeps the file while the stored site still refers to it', async () => {
    const app = await launchStore({ sites: createSiteFixtures(1, { photoCount: 1 }) })
    const [photo] = app.getSite('site-1').photos
    app.files.setDiskFull(true)
    await app.dispatch(deletePhoto('site-1', photo.id))
    expect(await app.files.exists(photo.path)).toBe(true)
  })

  test("a duplicate's photos outlive the original", async () => {
    const app = await launchStore({ sites: createSiteFixtures(1, { photoCount: 1 }) })
    const copyId = await app.dispatch(duplicateSite('site-1', `Copy of ${'x'.repeat(40)}`))
    await app.dispatch(deleteSite('site-1'))
    const relaunchedApp = await app.relaunch()
    const { name, photos } = relaunchedApp.getSite(copyId)
    expect(name).toHaveLength(40)
    expect(await relaunchedApp.files.readBytes(photos[0].path)).toEqual(PHOTO_BYTES)
  })

  test('a duplicate leaves out a missing photo', async () => {
    const app = await launchStore({ sites: createSiteFixtures(1, { photoCount: 2 }) })
    await app.files.remove(app.getSite('site-1').photos[0].path)
    const copyId = await app.dispatch(duplicateSite('site-1', 'Copy'))
    expect(app.getSite(copyId).photos).toHaveLength(1)
  })

  test('a duplicate that fails halfway leaves nothing behind', async () => {
    const app = await launchStore({ sites: createSiteFixtures(1, { photoCount: 3 }) })
    const paths = app.files.listAllFiles()
    let copyStepCount = 0
    app.files.failWhen(({ operation }) => operation === 'copy' && ++copyStepCount === 4)
    await expect(app.dispatch(duplicateSite('site-1', 'Copy'))).rejects.toThrow('Injected')
    expect(app.getSites()).toHaveLength(1)
    expect(app.files.listAllFiles()).toEqual(paths)
  })
})

describe('a change of location', () => {
  const SYDNEY = { ...DENVER, lat: -33.87, lon: 151.21, timeZone: 'Australia/Sydney' }
  const MISTYPED_SYDNEY = { ...SYDNEY, lat: 33.87 }

  test.each([
    ['an edit', (app, siteId) => app.dispatch(editSite(siteId, SYDNEY))],
    ['a rescan', (app, siteId) => app.completeScan({ siteId, location: SYDNEY })],
  ])('across the equator by %s updates the default orientation', async (_name, moveSite) => {
    const app = await launchStore()
    const expectedFaces = app.getSite(app.completeScan({ location: SYDNEY })).roofFaces
    const siteId = app.completeScan({ location: MISTYPED_SYDNEY })
    moveSite(app, siteId)
    expect(app.getSite(siteId).roofFaces).toEqual(expectedFaces)
  })

  test('keeps an orientation that the user set', async () => {
    const app = await launchStore()
    const siteId = app.completeScan({ location: MISTYPED_SYDNEY })
    const roofFaces = [{ tiltDeg: 10, azimuthDeg: 100, kWp: 5 }]
    app.dispatch(editSite(siteId, { roofFaces }))
    app.dispatch(editSite(siteId, SYDNEY))
    expect(app.getSite(siteId).roofFaces).toEqual(roofFaces)
  })

  test('is not reverted by a rescan that was started before it', async () => {
    const app = await launchStore({ sites: createSiteFixtures(1) })
    app.dispatch(startScanDraft({ siteId: 'site-1', location: DENVER }))
    app.dispatch(editSite('site-1', SYDNEY))
    app.dispatch(finishScan({ formatName }))
    expect(app.getSite('site-1')).toMatchObject(SYDNEY)
  })
})
