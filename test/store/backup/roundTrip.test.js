import * as fc from 'fast-check'
import { unzipSync } from 'fflate'

import { CHUNK_BYTES } from '../../../store/backup/backupFormat'
import { createFakeServices } from '../../fakes/fakeServices'
import {
  createJaggedObstruction,
  createPhotoFixture,
  createSiteFixture,
  createSiteFixtures,
} from '../../fixtures/sites'
import { createBackupBytes, restoreBytes } from '../../support/backupTransfer'
import { launchStore } from '../../support/launchStore'

const ZIP_SIGNATURES = [
  [0x50, 0x4b, 3, 4],
  [0x50, 0x4b, 7, 8],
  [0x50, 0x4b, 1, 2],
  [0x50, 0x4b, 5, 6],
]

const createTextArbitrary = (minLength, maxLength) =>
  fc.string({ unit: 'binary', minLength, maxLength })
// Adding 0 turns -0 into 0, which is what JSON stores.
const createNumberArbitrary = (min, max) =>
  fc.double({ min, max, noNaN: true }).map((value) => value + 0)

const photoBytesArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...ZIP_SIGNATURES), fc.array(fc.nat(255), { maxLength: 40 })))
  .map((parts) => Uint8Array.from(parts.flat()))

const siteArbitrary = fc.record({
  name: createTextArbitrary(1, 40),
  notes: createTextArbitrary(0, 200),
  lat: createNumberArbitrary(-90, 90),
  lon: createNumberArbitrary(-180, 180),
  elevationM: fc.option(createNumberArbitrary(-500, 9000)),
  updatedAt: fc
    .integer({ min: 1.6e12, max: 1.8e12 })
    .map((timeMs) => new Date(timeMs).toISOString()),
  obstruction: fc.record({
    horizon: fc.nat(100).map((seed) => createJaggedObstruction(seed).horizon),
    ceiling: fc.option(createNumberArbitrary(0, 90).map((value) => new Array(360).fill(value))),
    deciduous: fc.option(fc.boolean().map((value) => new Array(360).fill(value))),
  }),
  photoContents: fc.array(photoBytesArbitrary, { maxLength: 12 }),
})

async function launchWithPhotos(descriptions) {
  const services = createFakeServices()
  const sites = []
  for (const [siteIndex, { photoContents, ...fields }] of descriptions.entries()) {
    const id = `site-${siteIndex}`
    const photos = photoContents.map((_bytes, index) =>
      createPhotoFixture({ id: `photo-${index}`, siteId: id }),
    )
    await Promise.all(
      photos.map(({ path }, index) => services.files.writeBytes(path, photoContents[index])),
    )
    sites.push(createSiteFixture({ ...fields, id, photos }))
  }
  return launchStore({ services, sites })
}

/** Each site with the content of its photos, without the figure that the store recomputes. */
function readContents(app) {
  const sites = [...app.getSites()].sort((first, second) => first.id.localeCompare(second.id))
  return Promise.all(
    sites.map(async ({ cachedReport, ...site }) => ({
      site,
      photoContents: await Promise.all(
        site.photos.map(async ({ path }) =>
          Buffer.from(await app.files.readBytes(path)).toString('hex'),
        ),
      ),
    })),
  )
}

async function expectRoundTrip(descriptions) {
  const source = await launchWithPhotos(descriptions)
  const target = await launchStore()
  await restoreBytes(target, await createBackupBytes(source))
  expect(await readContents(await target.relaunch())).toEqual(await readContents(source))
}

test('any sites and photos, ZIP signatures in them included, survive a round trip', () =>
  fc.assert(fc.asyncProperty(fc.array(siteArbitrary, { maxLength: 5 }), expectRoundTrip), {
    seed: 20270111,
    numRuns: 40,
  }))

test('photos around the chunk size survive a round trip', () => {
  const photoContents = [CHUNK_BYTES - 1, CHUNK_BYTES, 2 * CHUNK_BYTES + 1].map((length) =>
    Uint8Array.from({ length }, (_value, index) => index % 251),
  )
  return expectRoundTrip([{ photoContents }])
})

test('a backup is a standard ZIP file of uncompressed entries', async () => {
  const app = await launchStore({ sites: createSiteFixtures(1, { photoCount: 1 }) })
  const entries = []
  unzipSync(await createBackupBytes(app), { filter: (entry) => entries.push(entry) })
  expect(entries).toMatchObject([
    { name: 'sunsill-backup.json', compression: 0 },
    { name: 'sites/site-1/site.json', compression: 0 },
    { name: 'sites/site-1/photos/site-1-photo-1.jpg', compression: 0 },
  ])
})
