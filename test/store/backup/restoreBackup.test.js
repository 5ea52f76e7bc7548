import { strToU8, zipSync } from 'fflate'

import { MAX_BACKUP_BYTES } from '../../../store/backup/backupFormat'
import { selectIsPro } from '../../../store/entitlementSlice'
import { selectUnreadableSiteIds } from '../../../store/sitesSlice'
import { serializeDocument } from '../../../store/storage/documentFile'
import { createBackupFixture } from '../../fixtures/backups'
import { createPhotoFixture, createSiteFixture, createSiteFixtures } from '../../fixtures/sites'
import { PHOTO_BYTES, PRO_ENTITLEMENT } from '../../fixtures/storedData'
import { createBackupBytes, restoreBytes } from '../../support/backupTransfer'
import { launchStore } from '../../support/launchStore'

const SITES = createSiteFixtures(2, { photoCount: 1 })
const BACKUP = createBackupFixture(SITES)
const LOCAL_SITE = createSiteFixture({ id: 'local' })
const SITE_PATH = 'sites/site-1/site.json'

beforeEach(() => {
  jest.useFakeTimers()
})

function flipByte(bytes, index) {
  return bytes.map((byte, byteIndex) => (byteIndex === index ? byte ^ 0xff : byte))
}

function expectUnchanged(app) {
  expect(app.getSites()).toEqual([LOCAL_SITE])
  expect(app.files.listAllFiles()).toEqual(['sites/local/site.json'])
  expect(app.services.cacheFiles.listAllFiles()).toEqual([])
}

describe('merging', () => {
  test('adds unknown sites, replaces older ones, and keeps newer and equal ones', async () => {
    const [added, older, newer, equal] = createSiteFixtures(4)
    const app = await launchStore({
      sites: [
        { ...older, name: 'Older', updatedAt: '2025-01-01T00:00:00.000Z' },
        { ...newer, name: 'Newer', updatedAt: '2027-01-01T00:00:00.000Z' },
        { ...equal, name: 'Equal' },
      ],
    })
    const result = await restoreBytes(app, createBackupFixture([added, older, newer, equal]))
    expect(result).toEqual({ addedCount: 1, updatedCount: 1, keptCount: 2 })
    expect((await app.relaunch()).listSiteNames()).toEqual([
      'Newer',
      'Customer 1',
      'Customer 2',
      'Equal',
    ])
  })

  test('removes the photos that a replaced site no longer has', async () => {
    const [localSite] = createSiteFixtures(1, {
      photoCount: 2,
      updatedAt: '2025-01-01T00:00:00.000Z',
    })
    const app = await launchStore({ sites: [localSite] })
    await restoreBytes(app, BACKUP)
    expect(app.files.listAllFiles().filter((path) => path.endsWith('.jpg'))).toEqual(
      SITES.map((site) => site.photos[0].path),
    )
  })

  test('keeps "Site N" unique, also for later scans and a second restore', async () => {
    const source = await launchStore()
    source.completeScan()
    source.completeScan()
    const bytes = await createBackupBytes(source)
    const app = await launchStore()
    app.completeScan()
    await restoreBytes(app, bytes)
    await restoreBytes(app, bytes)
    app.completeScan()
    expect(app.listSiteNames().sort()).toEqual(['Site 1', 'Site 2', 'Site 3', 'Site 4'])
  })

  test('keeps a name that the user chose, also when another site has it', async () => {
    const app = await launchStore({ sites: [{ ...LOCAL_SITE, name: 'Customer 1' }] })
    await restoreBytes(app, BACKUP)
    expect(app.getSite('site-1').name).toBe('Customer 1')
  })

  test.each([
    ['repairs a damaged site', '{"formatVersion":1,"id"', []],
    ['keeps a site of a newer format', '{"formatVersion":2}', ['site-1']],
  ])('%s', async (_name, storedText, expectedUnreadableIds) => {
    const firstApp = await launchStore()
    await firstApp.files.writeText(SITE_PATH, storedText)
    const app = await firstApp.relaunch()
    await restoreBytes(app, BACKUP)
    expect(app.select(selectUnreadableSiteIds)).toEqual(expectedUnreadableIds)
    expect((await app.relaunch()).select(selectUnreadableSiteIds)).toEqual(expectedUnreadableIds)
  })

  test('looks up a time zone that this version does not know', async () => {
    const app = await launchStore()
    await restoreBytes(
      app,
      createBackupFixture([createSiteFixture({ timeZone: 'America/Unknown' })]),
    )
    expect(app.getSite('site-1').timeZone).toBe('America/Denver')
  })
})

describe('content that a backup cannot bring', () => {
  test('unlisted entries are not extracted and grant no Pro', async () => {
    const app = await launchStore()
    const extraEntries = {
      'entitlement.json': serializeDocument(PRO_ENTITLEMENT),
      '../outside.txt': 'text',
      '/absolute.txt': 'text',
    }
    await restoreBytes(
      app,
      createBackupFixture([SITES[0]], { manifest: PRO_ENTITLEMENT, extraEntries }),
    )
    expect((await app.relaunch()).select(selectIsPro)).toBe(false)
    expect(app.files.listAllFiles()).toEqual([SITES[0].photos[0].path, SITE_PATH])
  })

  test("a photo is stored in its site's directory, whatever its path says", async () => {
    const app = await launchStore()
    const photos = [createPhotoFixture({ path: 'entitlement.json' })]
    await restoreBytes(app, createBackupFixture([createSiteFixture({ photos })]))
    expect(app.getSite('site-1').photos).toEqual([createPhotoFixture()])
    expect(app.files.listAllFiles()).toEqual([createPhotoFixture().path, SITE_PATH])
  })
})

describe('a refused file changes nothing', () => {
  const lastPhotoIndex = Buffer.from(BACKUP).lastIndexOf(PHOTO_BYTES)
  const createVariant = (changes) => createBackupFixture([SITES[0], { ...SITES[1], ...changes }])

  test.each([
    ['an empty file', new Uint8Array(0), 'notBackup'],
    ['a photo', PHOTO_BYTES, 'notBackup'],
    ['another ZIP file', zipSync({ 'notes.txt': strToU8('text') }), 'notBackup'],
    ['half a backup', BACKUP.slice(0, BACKUP.length >> 1), 'damaged'],
    ['a backup without its last byte', BACKUP.slice(0, -1), 'damaged'],
    ['a changed byte in the last photo', flipByte(BACKUP, lastPhotoIndex + 20), 'damaged'],
    [
      'a missing photo',
      createBackupFixture(SITES, { extraEntries: { [SITES[1].photos[0].path]: null } }),
      'damaged',
    ],
    [
      'a site that is not JSON',
      createBackupFixture(SITES, { extraEntries: { [SITE_PATH]: 'text' } }),
      'damaged',
    ],
    ['a site listed twice', createBackupFixture([SITES[0], SITES[0]]), 'damaged'],
    ['an invalid value', createVariant({ lat: 400 }), 'damaged'],
    ['a site id with a path', createVariant({ id: '../../outside' }), 'damaged'],
    [
      'a photo id with a path',
      createVariant({ photos: [{ ...createPhotoFixture(), id: '../../outside' }] }),
      'damaged',
    ],
    [
      'a newer manifest',
      createBackupFixture(SITES, { manifest: { formatVersion: 2 } }),
      'newerFormat',
    ],
    ['a newer site', createVariant({ formatVersion: 2 }), 'newerFormat'],
  ])('%s', async (_name, bytes, code) => {
    const app = await launchStore({ sites: [LOCAL_SITE] })
    await expect(restoreBytes(app, bytes)).rejects.toMatchObject({ code })
    expectUnchanged(app)
  })

  test('a file over the size limit is not opened', async () => {
    const app = await launchStore({ sites: [LOCAL_SITE] })
    const openReader = jest.spyOn(app.services.cacheFiles, 'openReader')
    const restoration = restoreBytes(app, BACKUP, { sizeBytes: MAX_BACKUP_BYTES + 1 })
    await expect(restoration).rejects.toMatchObject({ code: 'tooLarge' })
    expect(openReader).not.toHaveBeenCalled()
    expectUnchanged(app)
  })

  test('cancelling after the first photo', async () => {
    const app = await launchStore({ sites: [LOCAL_SITE] })
    const controller = new AbortController()
    app.files.failWhen(({ uri }) => uri.includes('site-2-photo') && controller.abort())
    const restoration = restoreBytes(app, BACKUP, { signal: controller.signal })
    await expect(restoration).rejects.toMatchObject({ code: 'cancelled' })
    expectUnchanged(app)
  })

  test('a failed write of the last photo', async () => {
    const app = await launchStore({ sites: [LOCAL_SITE] })
    app.files.failWhen(({ uri }) => uri.includes('site-2-photo'))
    await expect(restoreBytes(app, BACKUP)).rejects.toThrow('Injected')
    expectUnchanged(app)
  })

  test('a changed byte at any position is refused or has no effect', async () => {
    const source = await launchStore({ sites: [SITES[0]] })
    const bytes = await createBackupBytes(source)
    for (let index = 0; index < bytes.length; index += 5) {
      const app = await launchStore()
      const error = await restoreBytes(app, flipByte(bytes, index)).then(
        () => null,
        (cause) => cause,
      )
      expect(error?.name ?? 'BackupError').toBe('BackupError')
      expect(app.getSites()).toEqual(error ? [] : [SITES[0]])
    }
  })
})
