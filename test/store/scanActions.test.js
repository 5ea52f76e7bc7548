import { retrySave } from '../../store/autosave'
import {
  discardScanDraft,
  finishScan,
  removeScanPhoto,
  startScanDraft,
  updateScanDraft,
} from '../../store/scanActions'
import { selectScanDraft } from '../../store/scanDraftSlice'
import { deleteSite, deleteUnreadableSites, renameSite } from '../../store/siteActions'
import { getSiteDocumentPath } from '../../store/storage/paths'
import { createEmptyObstruction, createUnknownHorizon } from '../../utils/shade/obstruction'
import { createJaggedObstruction, createSiteFixtures } from '../fixtures/sites'
import { DENVER, formatName, launchStore } from '../support/launchStore'

function listPhotoFiles(app) {
  return app.files.listAllFiles().filter((path) => path.endsWith('.jpg'))
}

describe('a new site', () => {
  test("takes the settings' defaults and faces the equator", async () => {
    const app = await launchStore({ settings: { defaultKWp: 9.8, defaultPrice: 0.41 } })
    const siteId = app.completeScan({ location: { ...DENVER, lat: -33.87, lon: 151.21 } })
    expect(app.getSite(siteId)).toMatchObject({
      name: 'Site 1',
      pricePerKWh: 0.41,
      roofFaces: [{ azimuthDeg: 0, kWp: 9.8 }],
    })
  })

  test('does not repeat the name of a deleted site, also after a relaunch', async () => {
    const app = await launchStore()
    await app.dispatch(deleteSite(app.completeScan()))
    const relaunchedApp = await app.relaunch()
    relaunchedApp.completeScan()
    expect(relaunchedApp.listSiteNames()).toEqual(['Site 2'])
  })

  test('skips a number that the user gave to another site', async () => {
    const app = await launchStore()
    app.dispatch(renameSite(app.completeScan(), 'Site 2'))
    app.completeScan()
    expect(app.listSiteNames()).toEqual(['Site 3', 'Site 2'])
  })

  test('treats an impossible GPS altitude as unknown', async () => {
    const app = await launchStore()
    const siteId = app.completeScan({ location: { ...DENVER, elevationM: -3000 } })
    expect(app.getSite(siteId).elevationM).toBeNull()
  })
})

describe('a rescan', () => {
  test('replaces only the measured azimuths and keeps the rest of the site', async () => {
    const [site] = createSiteFixtures(1, { photoCount: 1, pricePerKWh: 0.5 })
    const app = await launchStore({ sites: [site] })
    const horizon = createUnknownHorizon().fill(60, 90, 181)
    app.completeScan({ siteId: site.id, obstruction: { ...createEmptyObstruction(), horizon } })
    expect(app.getSites()).toEqual([
      {
        ...site,
        updatedAt: app.services.clock.getNow().toISOString(),
        obstruction: {
          ...site.obstruction,
          horizon: [...site.obstruction.horizon].fill(60, 90, 181),
        },
      },
    ])
  })

  test('that measures nothing leaves the site and its updatedAt unchanged', async () => {
    const sites = createSiteFixtures(2, { headingAccuracyDeg: 2 })
    const app = await launchStore({ sites })
    app.completeScan({ siteId: 'site-2', headingAccuracyDeg: 35 })
    expect(app.getSites()).toEqual(sites)
  })

  test('merges overhangs and keeps marked trees', async () => {
    const createCeiling = () => new Array(360).fill(90)
    const deciduous = new Array(360).fill(false).fill(true, 10, 20)
    const obstruction = {
      ...createJaggedObstruction(),
      ceiling: createCeiling().fill(50, 0, 100),
      deciduous,
    }
    const app = await launchStore({ sites: createSiteFixtures(1, { obstruction }) })
    app.completeScan({
      siteId: 'site-1',
      obstruction: { ...createEmptyObstruction(), ceiling: createCeiling().fill(30, 80, 200) },
    })
    expect(app.getSite('site-1').obstruction).toEqual({
      ...obstruction,
      ceiling: createCeiling().fill(50, 0, 80).fill(30, 80, 200),
    })
  })

  test("counts the site's photos toward the limit of 12", async () => {
    const app = await launchStore({ sites: createSiteFixtures(1, { photoCount: 11 }) })
    app.dispatch(startScanDraft({ siteId: 'site-1', location: DENVER }))
    const photos = await Promise.all([app.capturePhoto(), app.capturePhoto()])
    expect(photos.filter(Boolean)).toHaveLength(1)
    expect(listPhotoFiles(app)).toHaveLength(12)
  })

  test("that is discarded removes its own photos and not the site's", async () => {
    const app = await launchStore({ sites: createSiteFixtures(1, { photoCount: 2 }) })
    const paths = app.files.listAllFiles()
    app.dispatch(startScanDraft({ siteId: 'site-1', location: DENVER }))
    await app.capturePhoto()
    await app.dispatch(discardScanDraft())
    expect(app.files.listAllFiles()).toEqual(paths)
  })

  test('that replaces an unreadable site is not deleted with the unreadable data', async () => {
    const app = await launchStore({ sites: createSiteFixtures(1) })
    app.dispatch(startScanDraft({ siteId: 'site-1', location: DENVER }))
    await app.dispatch(retrySave())
    await app.files.writeText(getSiteDocumentPath('site-1'), '{"formatVersion":1,"na')

    const relaunchedApp = await app.relaunch()
    relaunchedApp.dispatch(finishScan({ formatName }))
    await relaunchedApp.dispatch(retrySave())
    await relaunchedApp.dispatch(deleteUnreadableSites())
    expect((await relaunchedApp.relaunch()).listSiteNames()).toEqual(['Site 1'])
  })

  test('ends when its site is deleted', async () => {
    const app = await launchStore({ sites: createSiteFixtures(1) })
    app.dispatch(startScanDraft({ siteId: 'site-1', location: DENVER }))
    await app.capturePhoto()
    await app.dispatch(deleteSite('site-1'))
    expect(app.files.listAllFiles()).toEqual([])
  })
})

describe('a draft', () => {
  test('survives a crash with its skyline and photos', async () => {
    const app = await launchStore()
    const obstruction = createJaggedObstruction()
    app.dispatch(startScanDraft({ location: DENVER }))
    app.dispatch(updateScanDraft({ obstruction }))
    const photo = await app.capturePhoto()

    const relaunchedApp = await app.relaunch()
    const siteId = relaunchedApp.dispatch(finishScan({ formatName }))
    expect(relaunchedApp.getSite(siteId)).toMatchObject({ obstruction, photos: [photo] })
    expect(listPhotoFiles(relaunchedApp)).toEqual([photo.path])
  })

  test('stays on disk while its finished site cannot be written', async () => {
    const app = await launchStore()
    app.dispatch(startScanDraft({ location: DENVER }))
    const photo = await app.capturePhoto()
    app.files.setDiskFull(true)
    app.dispatch(finishScan({ formatName }))
    await app.dispatch(retrySave())
    expect((await app.relaunch()).select(selectScanDraft).photos).toEqual([photo])
  })

  test('that is discarded after a failed write does not return', async () => {
    const app = await launchStore()
    app.dispatch(startScanDraft({ location: DENVER }))
    app.files.failWhen(({ operation }) => operation === 'move')
    await app.dispatch(retrySave())
    await app.dispatch(discardScanDraft())
    expect((await app.relaunch()).select(selectScanDraft)).toBeNull()
  })

  test("removes a removed photo's file", async () => {
    const app = await launchStore()
    app.dispatch(startScanDraft({ location: DENVER }))
    await app.dispatch(removeScanPhoto((await app.capturePhoto()).id))
    expect(listPhotoFiles(app)).toEqual([])
  })

  test('that has ended does not keep a late photo', async () => {
    const app = await launchStore()
    expect(await app.capturePhoto()).toBeNull()
    expect(listPhotoFiles(app)).toEqual([])
  })
})
