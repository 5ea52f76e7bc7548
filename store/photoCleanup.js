import { createSelector } from '@reduxjs/toolkit'

import { storedDataLoaded } from './lifecycleActions'
import { selectScanDraft } from './scanDraftSlice'
import { selectSiteById, selectSites } from './sitesSlice'
import { hasDocument } from './storage/documentFile'
import {
  getPhotoDirectory,
  getSiteDirectory,
  getSiteDocumentPath,
  SITES_DIRECTORY,
  STAGING_DIRECTORY,
  TRASH_DIRECTORY,
} from './storage/paths'

const LAUNCH_DELAY_MS = 2000

const selectUsedPhotoPaths = createSelector(
  [selectSites, (state) => selectScanDraft(state)?.photos],
  (sites, draftPhotos = []) =>
    new Set(
      sites
        .flatMap((site) => site.photos)
        .concat(draftPhotos)
        .map((photo) => photo.path),
    ),
)

/** Files are removed only after a save, so that no stored document refers to a removed file. */
function removeUnusedFiles(paths) {
  return async (_dispatch, getState, { files, autosave }) => {
    if (!(await autosave.flush())) return
    const usedPaths = selectUsedPhotoPaths(getState())
    await Promise.allSettled(
      paths.filter((path) => !usedPaths.has(path)).map((path) => files.remove(path)),
    )
  }
}

/** Saves, then removes the files of those `photos` that no site and no draft refers to. */
export function releasePhotos(photos) {
  return removeUnusedFiles(photos.map((photo) => photo.path))
}

function cleanSiteDirectory(siteId) {
  return async (dispatch, getState, { files }) => {
    const isLoaded = Boolean(selectSiteById(getState(), siteId))
    // An unreadable site keeps all its files.
    if (!isLoaded && (await hasDocument(files, getSiteDocumentPath(siteId)))) return

    const photoDirectory = getPhotoDirectory(siteId)
    const paths = (await files.listDirectory(photoDirectory)).map(
      (name) => `${photoDirectory}/${name}`,
    )
    const unusedPaths = paths.filter((path) => !selectUsedPhotoPaths(getState()).has(path))
    const isAbandonedScan =
      !selectSiteById(getState(), siteId) &&
      selectScanDraft(getState())?.siteId !== siteId &&
      unusedPaths.length === paths.length
    if (isAbandonedScan) await dispatch(removeUnusedFiles([getSiteDirectory(siteId)]))
    else if (unusedPaths.length > 0) await dispatch(removeUnusedFiles(unusedPaths))
  }
}

/** Removes what an interrupted or failed operation of an earlier launch left behind. */
export const orphanCleanupListener = {
  actionCreator: storedDataLoaded,
  async effect(_action, { dispatch, delay, extra: { files, cacheFiles, enqueuePhotoTask } }) {
    // A failure is not reported, because the next launch repeats the task.
    const runTask = (task) => enqueuePhotoTask(task).catch(() => {})

    // The cache holds only shared and picked files, which can be as large as a backup.
    await runTask(() => cacheFiles.remove(''))
    await delay(LAUNCH_DELAY_MS)
    await runTask(() => files.remove(TRASH_DIRECTORY))
    await runTask(() => files.remove(STAGING_DIRECTORY))
    for (const siteId of (await runTask(() => files.listDirectory(SITES_DIRECTORY))) ?? []) {
      await runTask(() => dispatch(cleanSiteDirectory(siteId)))
      await delay(0)
    }
  },
}
