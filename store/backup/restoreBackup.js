import { releasePhotos } from '../photoCleanup'
import { findNextSiteNumber, selectLastSiteNumber, siteNumberUsed } from '../siteCounterSlice'
import { selectSiteById, selectSites, sitesRestored } from '../sitesSlice'
import { trackEvent } from '../statistics'
import { isNewerFormat, readDocumentJson } from '../storage/documentFile'
import { getSiteDocumentPath, STAGING_DIRECTORY } from '../storage/paths'
import { createBackupError, MAX_BACKUP_BYTES } from './backupFormat'
import { withFileHandle } from './fileHandle'
import { createProgressTracker } from './progressTracker'
import { getStagedPath, stageBackup } from './stageBackup'

function isNewerThanLocal(state, site) {
  const localSite = selectSiteById(state, site.id)
  return !localSite || Date.parse(site.updatedAt) > Date.parse(localSite.updatedAt)
}

/** Gives a new number to each "Site N" of the backup whose name another site on this phone has. */
function renumberSites(sites, { localSites, lastNumber, formatName }) {
  const restoredIds = new Set(sites.map((site) => site.id))
  const localNames = new Set(
    localSites.filter(({ id }) => !restoredIds.has(id)).map((site) => site.name),
  )
  const usedNames = new Set([...localNames, ...sites.map((site) => site.name)])
  let number = lastNumber
  const renumberedSites = sites.map((site) => {
    const isGeneratedName = site.name === formatName(Number(site.name.replace(/\D/g, '')))
    if (!isGeneratedName || !localNames.has(site.name)) return site
    number = findNextSiteNumber(number, usedNames, formatName)
    return { ...site, name: formatName(number) }
  })
  return { sites: renumberedSites, lastNumber: number }
}

/** Photos move first. Until a site refers to them they are orphans, which a launch cleans up. */
function commitBackup({ manifest, sites: stagedSites }, formatName) {
  return async (dispatch, getState, { files }) => {
    for (const { path } of stagedSites.flatMap((site) => site.photos)) {
      // A photo never changes, so a file under the same id is the same photo.
      if (!(await files.exists(path))) await files.move(getStagedPath(path), path)
    }

    const state = getState()
    const { sites, lastNumber } = renumberSites(
      stagedSites.filter((site) => isNewerThanLocal(state, site)),
      {
        localSites: selectSites(state),
        lastNumber: Math.max(selectLastSiteNumber(state), manifest.lastSiteNumber),
        formatName,
      },
    )
    const replacedSites = sites.map(({ id }) => selectSiteById(state, id)).filter(Boolean)
    dispatch(siteNumberUsed(lastNumber))
    dispatch(sitesRestored(sites))
    dispatch(trackEvent('backup_restored'))
    await dispatch(releasePhotos(replacedSites.flatMap((site) => site.photos)))
    return {
      addedCount: sites.length - replacedSites.length,
      updatedCount: replacedSites.length,
      keptCount: manifest.siteIds.length - sites.length,
    }
  }
}

/**
 * Restores the sites of `file`, a result of filePicker.pickFile(), and removes that file. Resolves
 * to { addedCount, updatedCount, keptCount }. No site changes unless the whole file is valid.
 */
export function restoreBackup(file, { formatName, signal, onProgress }) {
  return (dispatch, getState, { files, cacheFiles, enqueuePhotoTask }) => {
    async function shouldRestore(site) {
      if (selectSiteById(getState(), site.id)) return isNewerThanLocal(getState(), site)
      // A backup repairs a damaged site, but must not replace one that a newer version wrote.
      return !isNewerFormat(await readDocumentJson(files, getSiteDocumentPath(site.id)))
    }

    return enqueuePhotoTask(async () => {
      try {
        if (file.sizeBytes > MAX_BACKUP_BYTES) {
          throw createBackupError('tooLarge', `file.sizeBytes is ${file.sizeBytes}`)
        }
        const advanceProgress = createProgressTracker(file.sizeBytes, { signal, onProgress })
        const backup = await withFileHandle(cacheFiles.openReader(file.path), (reader) =>
          stageBackup({ reader, files, shouldRestore, advanceProgress }),
        )
        return await dispatch(commitBackup(backup, formatName))
      } finally {
        await Promise.allSettled([files.remove(STAGING_DIRECTORY), cacheFiles.remove(file.path)])
      }
    })
  }
}
