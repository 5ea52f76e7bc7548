import { fireEvent, screen } from '@testing-library/react-native'
import { createRange } from '../../../utils/arrays'
import { createEmptyObstruction } from '../../../utils/shade/obstruction'
import { MUNICH } from '../../fakes/fakeLocation'
import { createPhotoFixture, createSiteFixture } from '../../fixtures/sites'
import { createPhoneServices, renderApp, restartApp } from '../../support/renderApp'
import {
  findControl,
  finishScan,
  openScan,
  pointCamera,
  pressKeys,
  readStoredDraft,
  takePhoto,
  traceSkyline,
  translate,
} from '../../support/scan'

jest.useFakeTimers()

function createDraft(photoCount) {
  return {
    siteId: 'draft',
    location: { ...MUNICH, timeZone: 'Europe/Berlin' },
    obstruction: createEmptyObstruction(),
    photos: createRange(photoCount).map((index) =>
      createPhotoFixture({ id: `photo-${index}`, siteId: 'draft' }),
    ),
    headingAccuracyDeg: null,
  }
}

const queryScan = () => screen.queryByLabelText(translate('scan.close'))

describe('leaving', () => {
  test('a scan that only looked at the sky closes at once and leaves no draft', async () => {
    const services = await openScan()
    await pointCamera(services, 180, 20)
    await pressKeys('scan.close')

    expect(await readStoredDraft(services)).toBeNull()
    expect(queryScan()).toBeNull()
  })

  test('a scan with content asks first, and can go on', async () => {
    const services = await openScan()
    await traceSkyline(services, [170, 190], 12)
    await pressKeys('scan.close', 'scan.leave.stay')

    expect((await finishScan(services)).obstruction.horizon[180]).toBe(12)
  })

  test('discarding removes the draft and its photos', async () => {
    const services = await openScan({ scanDraft: createDraft(1) })
    await pressKeys('scan.close', 'scan.leave.discard')

    expect(await readStoredDraft(services)).toBeNull()
    expect(services.files.listAllFiles().filter((path) => path.endsWith('.jpg'))).toEqual([])
    expect(queryScan()).toBeNull()
  })

  test('finishing later keeps the draft', async () => {
    const services = await openScan()
    await traceSkyline(services, [170, 190], 12)
    await pressKeys('scan.close', 'scan.leave.keepDraft')

    expect((await readStoredDraft(services)).obstruction.horizon[180]).toBe(12)
    expect(queryScan()).toBeNull()
  })
})

test('a scan survives a closed app with its skyline and photo', async () => {
  const services = await openScan()
  await traceSkyline(services, [170, 190], 12)
  await takePhoto(0)
  await readStoredDraft(services)
  await restartApp(services)
  await pressKeys('sites.draft.resume')

  const site = await finishScan(services)
  expect([site.obstruction.horizon[180], site.photos.length]).toEqual([12, 1])
  expect(await readStoredDraft(services)).toBeNull()
})

test("a rescan asks before it replaces another site's draft", async () => {
  const site = createSiteFixture()
  const { services } = await renderApp({ sites: [site], scanDraft: createDraft(1) })
  fireEvent.press(await screen.findByText(site.name))
  await pressKeys('report.tabs.sky', 'report.rescan', 'scan.otherDraft.keep')

  expect((await readStoredDraft(services)).siteId).toBe('draft')
  expect(queryScan()).toBeNull()
})

describe('photos', () => {
  test('a photo has its true direction and the focal length from EXIF', async () => {
    const services = createPhoneServices()
    services.camera.setFocalLength35Mm(24)
    await openScan({ services })
    await pointCamera(services, 200, 15)
    await takePhoto(0)

    expect(services.haptics.playedEffects).toEqual(['capture'])
    expect((await finishScan(services)).photos).toMatchObject([
      {
        azimuthDeg: expect.closeTo(200),
        elevationDeg: expect.closeTo(15),
        focalLengthPx: expect.closeTo(1420.6, 0),
      },
    ])
  })

  test('a thirteenth photo is refused until one is deleted', async () => {
    const services = await openScan({ scanDraft: createDraft(12) })
    await pointCamera(services, 200, 15)
    await takePhoto(12)
    expect(screen.getByText('All 12 photos are taken')).toBeOnTheScreen()
    expect(services.camera.photoCount).toBe(0)

    await pressKeys('scan.menu.open', 'scan.menu.removePhoto')
    await takePhoto(11)
    expect(services.camera.photoCount).toBe(1)
  })

  test('a failed capture is reported and adds nothing', async () => {
    const services = await openScan()
    await pointCamera(services, 200, 15)
    services.camera.setFailure(new Error('Capture timed out'))
    await takePhoto(0)

    expect(screen.getByText(translate('scan.notices.photoFailed.title'))).toBeOnTheScreen()
    expect(
      await findControl('scan.toolbar.shutter', { photoCount: 0, maxCount: 12 }),
    ).toBeOnTheScreen()
  })
})
