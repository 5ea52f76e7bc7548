import { getPhotoPath } from '../../store/storage/paths'
import { createPhotoFixture, createSiteFixture } from '../../test/fixtures/sites'
import { PRO_ENTITLEMENT, writeStoredData } from '../../test/fixtures/storedData'
import { createRange } from '../../utils/arrays'
import { createViewport } from '../../utils/orientation/fieldOfView'
import { createDemoSites, generateSites } from '../demoSites'
import { renderJpeg } from './canvasImages'
import { FOCAL_LENGTH_35_MM } from './photoFraming'

const PHOTO_VIEWPORT = createViewport({ width: 576, height: 768 }, FOCAL_LENGTH_35_MM)

/** Photos of the panorama, alternately east and west of south. */
function renderPhotos({ site, photoCount, files, panorama }) {
  return Promise.all(
    createRange(photoCount).map(async (index) => {
      const azimuthDeg = 165 + 28 * Math.ceil(index / 2) * (index % 2 === 0 ? -1 : 1)
      const pose = { azimuthDeg, elevationDeg: 20, rollDeg: 0 }
      const id = `photo-${index + 1}`
      const path = getPhotoPath(site.id, id)
      await files.writeBytes(path, await renderJpeg(panorama, { pose, viewport: PHOTO_VIEWPORT }))
      return createPhotoFixture({ id, path, takenAt: site.createdAt, ...pose, ...PHOTO_VIEWPORT })
    }),
  )
}

/** Replaces everything stored with the described data. docs/simulator.md lists the options. */
export async function writeInitialData(files, world, data) {
  const { hasDemoSites, generatedSiteCount = 0, photoCount = 0, isFirstLaunch, isPro } = data
  const now = world.getNow()
  const sites = [
    ...(data.sites ?? []).map((site) => createSiteFixture(site)),
    ...(hasDemoSites ? createDemoSites(now) : []),
    ...generateSites(generatedSiteCount, now),
  ]
  await files.remove('')
  if (sites.length > 0) {
    const { panorama } = world.getSettings()
    const photos = await renderPhotos({ site: sites[0], photoCount, files, panorama })
    sites[0] = { ...sites[0], ...(photoCount > 0 && { photos }), ...data.siteChanges }
  }
  await writeStoredData(files, {
    sites,
    settings: { hasCompletedFirstLaunch: !isFirstLaunch, ...data.settings },
    entitlement: isPro ? PRO_ENTITLEMENT : undefined,
    scanDraft: data.scanDraft,
  })
  for (const [path, text] of Object.entries(data.files ?? {})) {
    await (text === null ? files.remove(path) : files.writeText(path, text))
  }
}
