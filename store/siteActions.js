import { LIMITS } from '../utils/input/limits'
import { relocateRoofFaces } from '../utils/yield/roofFaces'
import { releasePhotos } from './photoCleanup'
import { scanDraftChanged, scanDraftCleared, selectScanDraft } from './scanDraftSlice'
import { selectIsSiteLocked } from './siteLocks'
import {
  selectSiteById,
  selectSites,
  selectUnreadableSiteIds,
  siteDeleted,
  sitesPatched,
  siteUpdated,
  unreadableSiteDeleted,
} from './sitesSlice'
import { trackEvent } from './statistics'
import { getPhotoPath, getSiteDirectory } from './storage/paths'
import { parseSiteChanges } from './storage/schemas'

/** Changing these fields does not count as an edit, so it keeps updatedAt. */
const VIEW_FIELDS = ['clearSky']
const YIELD_INPUT_FIELDS = ['lat', 'lon', 'roofFaces', 'obstruction']

/** Later than every site's updatedAt even after the clock was set back, or the site would lock. */
export function createUpdatedAt(state, clock) {
  const [newestSite] = selectSites(state)
  const earliestMs = newestSite ? Date.parse(newestSite.updatedAt) + 1 : 0
  return new Date(Math.max(clock.getNow().getTime(), earliestMs)).toISOString()
}

/** Returns `site` itself when `changes` alters no value. Throws for an invalid change. */
export function applySiteChanges(site, changes) {
  const changedEntries = Object.entries(parseSiteChanges(changes)).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(site[key]),
  )
  if (changedEntries.length === 0) return site
  const changedSite = { ...site, ...Object.fromEntries(changedEntries) }
  if (!changes.roofFaces) changedSite.roofFaces = relocateRoofFaces(site, changedSite)
  if (site.cachedReport && changedEntries.some(([key]) => YIELD_INPUT_FIELDS.includes(key))) {
    changedSite.cachedReport = { ...site.cachedReport, sourceKey: null }
  }
  return changedSite
}

/** Finishing a rescan applies its draft's location, which would otherwise revert `changes`. */
function updateDraftLocation(siteId, changes) {
  return (dispatch, getState) => {
    const draft = selectScanDraft(getState())
    if (draft?.siteId !== siteId) return
    const entries = Object.entries(changes).filter(([key]) => key in draft.location)
    if (entries.length === 0) return
    const location = { ...draft.location, ...Object.fromEntries(entries) }
    dispatch(scanDraftChanged({ ...draft, location }))
  }
}

/** Does nothing for a locked or deleted site. */
export function editSite(siteId, changes) {
  return (dispatch, getState, { clock }) => {
    const site = selectSiteById(getState(), siteId)
    if (!site || selectIsSiteLocked(getState(), siteId)) return
    const changedSite = applySiteChanges(site, changes)
    if (changedSite === site) return
    dispatch(updateDraftLocation(siteId, changes))
    if (Object.keys(changes).every((key) => VIEW_FIELDS.includes(key))) {
      dispatch(sitesPatched([changedSite]))
    } else {
      dispatch(siteUpdated({ ...changedSite, updatedAt: createUpdatedAt(getState(), clock) }))
    }
  }
}

/** A locked site keeps its updatedAt, so a rename does not unlock it. */
export function renameSite(siteId, name) {
  return (dispatch, getState) => {
    const site = selectSiteById(getState(), siteId)
    const changes = { name: name.trim() }
    if (site && selectIsSiteLocked(getState(), siteId)) {
      dispatch(sitesPatched([applySiteChanges(site, changes)]))
    } else {
      dispatch(editSite(siteId, changes))
    }
  }
}

export function deleteSite(siteId) {
  return async (dispatch, getState, { autosave }) => {
    if (selectScanDraft(getState())?.siteId === siteId) dispatch(scanDraftCleared())
    dispatch(siteDeleted(siteId))
    await autosave.flush()
  }
}

/** Removes the files of the sites that could not be read. Rejects when a removal fails. */
export function deleteUnreadableSites() {
  return async (dispatch, getState, { files }) => {
    for (const siteId of selectUnreadableSiteIds(getState())) {
      await files.remove(getSiteDirectory(siteId))
      dispatch(unreadableSiteDeleted(siteId))
    }
  }
}

/** A photo whose file is missing is left out. */
async function copyPhotos(photos, siteId, { files, createId }) {
  const copies = []
  try {
    for (const photo of photos) {
      if (!(await files.exists(photo.path))) continue
      const id = createId()
      const path = getPhotoPath(siteId, id)
      await files.copy(photo.path, path)
      copies.push({ ...photo, id, path })
    }
  } catch (error) {
    await files.remove(getSiteDirectory(siteId))
    throw error
  }
  return copies
}

/**
 * Resolves to the new site's id, or to null for a locked site. Rejects, and changes nothing, when a
 * photo cannot be copied. `name` is cut to the length limit.
 */
export function duplicateSite(siteId, name) {
  return (dispatch, getState, services) =>
    services.enqueuePhotoTask(async () => {
      const site = selectSiteById(getState(), siteId)
      if (!site || selectIsSiteLocked(getState(), siteId)) return null
      const id = services.createId()
      const shortName = Array.from(name.trim()).slice(0, LIMITS.name.maxLength).join('')
      const photos = await copyPhotos(site.photos, id, services)
      dispatch(
        siteUpdated({
          ...applySiteChanges(site, { name: shortName, photos }),
          id,
          createdAt: services.clock.getNow().toISOString(),
          updatedAt: createUpdatedAt(getState(), services.clock),
        }),
      )
      dispatch(trackEvent('site_duplicated'))
      await services.autosave.flush()
      return id
    })
}

export function deletePhoto(siteId, photoId) {
  return async (dispatch, getState) => {
    const photos = selectSiteById(getState(), siteId)?.photos ?? []
    dispatch(editSite(siteId, { photos: photos.filter((photo) => photo.id !== photoId) }))
    await dispatch(releasePhotos(photos.filter((photo) => photo.id === photoId)))
  }
}
