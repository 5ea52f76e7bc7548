import { strFromU8 } from 'fflate'

import { CHUNK_BYTES } from '../../../store/backup/backupFormat'
import { createBackup } from '../../../store/backup/createBackup'
import { createSiteFixtures } from '../../fixtures/sites'
import { PRO_ENTITLEMENT } from '../../fixtures/storedData'
import { createBackupBytes, restoreBytes } from '../../support/backupTransfer'
import { launchStore } from '../../support/launchStore'

async function launchWithLargePhotos() {
  const app = await launchStore({ sites: createSiteFixtures(1, { photoCount: 4 }) })
  for (const { path } of app.getSite('site-1').photos) {
    await app.files.writeBytes(path, new Uint8Array(CHUNK_BYTES))
  }
  return app
}

test('holds no receipt code', async () => {
  const app = await launchStore({ sites: createSiteFixtures(1), entitlement: PRO_ENTITLEMENT })
  expect(strFromU8(await createBackupBytes(app), true)).not.toContain(PRO_ENTITLEMENT.receiptId)
})

test('leaves out a missing photo and stays restorable', async () => {
  const source = await launchStore({ sites: createSiteFixtures(1, { photoCount: 2 }) })
  const [missingPhoto, presentPhoto] = source.getSite('site-1').photos
  await source.files.remove(missingPhoto.path)
  const target = await launchStore()
  await restoreBytes(target, await createBackupBytes(source))
  expect(target.getSite('site-1').photos).toEqual([presentPhoto])
})

test('reports rising progress and yields to the event loop after each report', async () => {
  const app = await launchWithLargePhotos()
  const log = []
  function handleProgress(fraction) {
    log.push(Math.round(100 * fraction))
    setTimeout(() => log.push('timer'), 0)
  }
  await app.dispatch(createBackup({ onProgress: handleProgress }))
  expect(log).toEqual([25, 'timer', 50, 'timer', 75, 'timer', 100, 'timer'])
})

test('cancelling leaves no file', async () => {
  const app = await launchWithLargePhotos()
  const controller = new AbortController()
  const thunk = createBackup({ signal: controller.signal, onProgress: () => controller.abort() })
  await expect(app.dispatch(thunk)).rejects.toMatchObject({ code: 'cancelled' })
  expect(app.services.cacheFiles.listAllFiles()).toEqual([])
})

test('a full disk leaves no file', async () => {
  const app = await launchWithLargePhotos()
  app.files.setDiskFull(true)
  await expect(app.dispatch(createBackup())).rejects.toThrow('No space')
  expect(app.services.cacheFiles.listAllFiles()).toEqual([])
})

test('refuses to write a file that a restore would refuse as too large', async () => {
  const app = await launchWithLargePhotos()
  jest.spyOn(app.files, 'openReader').mockResolvedValue({ sizeBytes: 1e9, close() {} })
  await expect(app.dispatch(createBackup())).rejects.toMatchObject({ code: 'tooLarge' })
})
