import * as v from 'valibot'

import { MAX_PHOTO_COUNT } from '../utils/input/limits'
import { createEmptyObstruction } from '../utils/shade/obstruction'
import { getDefaultOrientation } from '../utils/yield/siteReport'
import { releasePhotos } from './photoCleanup'
import { scanDraftChanged, scanDraftCleared, selectScanDraft } from './scanDraftSlice'
import { createSiteFromDraft, getRescanChanges } from './scanResult'
import { selectDefaultPrice, selectSettings } from './settingsSlice'
import { applySiteChanges, createUpdatedAt } from './siteActions'
import { findNextSiteNumber, selectLastSiteNumber, siteNumberUsed } from './siteCounterSlice'
import { selectSiteById, selectSites, siteUpdated } from './sitesSlice'
import { trackEvent } from './statistics'
import { getPhotoPath, TRASH_DIRECTORY } from './storage/paths'
import { photoSchema, scanDraftSchema, siteSchema } from './storage/schemas'

/** The draft's photos plus, in a rescan, those that the site already has. */
function selectScanPhotoCount(state) {
  const draft = selectScanDraft(state)
  if (!draft) return 0
  const site = selectSiteById(state, draft.siteId)
  return new Set([...(site?.photos ?? []), ...draft.photos].map((photo) => photo.id)).size
}

/** Replaces any earlier draft. `siteId` names the site of a rescan. */
export function startScanDraft({ siteId, location }) {
  return (dispatch, getState, { createId }) => {
    const previousDraft = selectScanDraft(getState())
    const draft = v.parse(scanDraftSchema, {
      siteId: siteId ?? createId(),
      location,
      obstruction: createEmptyObstruction(),
      photos: [],
      headingAccuracyDeg: null,
    })
    dispatch(scanDraftChanged(draft))
    if (previousDraft) dispatch(releasePhotos(previousDraft.photos))
  }
}

/** Does nothing without a draft. Throws for a change that would make the draft unreadable. */
export function updateScanDraft(changes) {
  return (dispatch, getState) => {
    const draft = selectScanDraft(getState())
    if (!draft) return
    const validChanges = v.parse(v.pick(scanDraftSchema, Object.keys(changes)), changes)
    dispatch(scanDraftChanged({ ...draft, ...validChanges }))
  }
}

/**
 * Moves the temporary file at `uri` into the site's directory. Resolves to the photo, or to null
 * when the site is full or the scan has ended. Rejects when the file cannot be moved.
 */
export function addScanPhoto({ uri, ...fields }) {
  return (dispatch, getState, { files, clock, createId, autosave, enqueuePhotoTask }) =>
    enqueuePhotoTask(async () => {
      const siteId = selectScanDraft(getState())?.siteId
      const id = createId()
      const path = siteId ? getPhotoPath(siteId, id) : `${TRASH_DIRECTORY}/${id}.jpg`
      const takenAt = clock.getNow().toISOString()
      const photo = v.parse(photoSchema, { takenAt, ...fields, id, path })
      await files.importFile(uri, path)

      const draft = selectScanDraft(getState())
      const isAccepted =
        draft && draft.siteId === siteId && selectScanPhotoCount(getState()) < MAX_PHOTO_COUNT
      if (!isAccepted) {
        await files.remove(path)
        return null
      }
      dispatch(updateScanDraft({ photos: [...draft.photos, photo] }))
      await autosave.flush()
      return photo
    })
}

export function removeScanPhoto(photoId) {
  return async (dispatch, getState) => {
    const photos = selectScanDraft(getState())?.photos ?? []
    dispatch(updateScanDraft({ photos: photos.filter((photo) => photo.id !== photoId) }))
    await dispatch(releasePhotos(photos.filter((photo) => photo.id === photoId)))
  }
}

export function discardScanDraft() {
  return async (dispatch, getState) => {
    const draft = selectScanDraft(getState())
    if (!draft) return
    dispatch(scanDraftCleared())
    await dispatch(releasePhotos(draft.photos))
  }
}

function createNumberedSite(draft, formatName) {
  return (dispatch, getState, { clock, locale }) => {
    const state = getState()
    const usedNames = new Set(selectSites(state).map((site) => site.name))
    const number = findNextSiteNumber(selectLastSiteNumber(state), usedNames, formatName)
    const site = createSiteFromDraft(draft, {
      name: formatName(number),
      createdAt: clock.getNow().toISOString(),
      orientation: getDefaultOrientation(draft.location),
      kWp: selectSettings(state).defaultKWp,
      pricePerKWh: selectDefaultPrice(state, locale.getLocale()),
    })
    dispatch(siteNumberUsed(number))
    return v.parse(siteSchema, site)
  }
}

/**
 * Creates or updates the draft's site and returns its id, or null without a draft. The save runs
 * in the background; the stored draft remains until it has succeeded.
 */
export function finishScan({ formatName }) {
  return (dispatch, getState, { clock, autosave }) => {
    const draft = selectScanDraft(getState())
    if (!draft) return null
    const existingSite = selectSiteById(getState(), draft.siteId)
    const site = existingSite
      ? applySiteChanges(existingSite, getRescanChanges(existingSite, draft))
      : dispatch(createNumberedSite(draft, formatName))
    if (site !== existingSite) {
      dispatch(siteUpdated({ ...site, updatedAt: createUpdatedAt(getState(), clock) }))
    }
    dispatch(scanDraftCleared())
    dispatch(trackEvent('scan_finished', { isRescan: Boolean(existingSite) }))
    autosave.flush()
    return site.id
  }
}
