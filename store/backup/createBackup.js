import { strToU8 } from 'fflate'

import { sumValues } from '../../utils/arrays'
import { MS_PER_MINUTE } from '../../utils/calendar'
import { selectLastSiteNumber } from '../siteCounterSlice'
import { selectSites } from '../sitesSlice'
import { trackEvent } from '../statistics'
import { serializeDocument } from '../storage/documentFile'
import { getPhotoPath, getSiteDocumentPath } from '../storage/paths'
import {
  CHUNK_BYTES,
  createBackupError,
  MANIFEST_NAME,
  MAX_BACKUP_BYTES,
  MAX_ENTRY_COUNT,
} from './backupFormat'
import { withFileHandle } from './fileHandle'
import { createProgressTracker } from './progressTracker'
import { createZipWriter } from './zipWriter'

const OUTPUT_DIRECTORY = 'backup'
/** An upper bound for an entry's two headers, each with its name, and its data descriptor. */
const ENTRY_OVERHEAD_BYTES = 400
/** Listing a file takes about as long as copying this many bytes. */
const LISTING_COST_BYTES = 8 * 1024

function getBackupFileName(date) {
  const wallClockDate = new Date(date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE)
  return `Sunsill-${wallClockDate.toISOString().slice(0, 10)}.zip`
}

function createDocumentEntry(name, value) {
  const bytes = strToU8(serializeDocument(value))
  return { name, bytes, sizeBytes: bytes.length }
}

/** A site's document, then its photos. A photo whose file is missing is left out of both. */
async function listSiteEntries(files, site) {
  const photos = []
  const photoEntries = []
  for (const photo of site.photos) {
    if (!(await files.exists(photo.path))) continue
    const sizeBytes = await withFileHandle(files.openReader(photo.path), (file) => file.sizeBytes)
    photos.push(photo)
    photoEntries.push({ name: getPhotoPath(site.id, photo.id), path: photo.path, sizeBytes })
  }
  return [createDocumentEntry(getSiteDocumentPath(site.id), { ...site, photos }), ...photoEntries]
}

async function listEntries(files, state, signal) {
  const sites = selectSites(state)
  const advanceProgress = createProgressTracker(Infinity, { signal })
  const entries = [
    createDocumentEntry(MANIFEST_NAME, {
      lastSiteNumber: selectLastSiteNumber(state),
      siteIds: sites.map((site) => site.id),
    }),
  ]
  for (const site of sites) {
    entries.push(...(await listSiteEntries(files, site)))
    await advanceProgress((1 + site.photos.length) * LISTING_COST_BYTES)
  }
  return entries
}

async function writeEntries(zipWriter, entries, files, advanceProgress) {
  function addEntry(name, readChunk) {
    return zipWriter.addEntry(name, async () => {
      const chunk = await readChunk()
      await advanceProgress(chunk.length)
      return chunk
    })
  }

  for (const { name, path, bytes } of entries) {
    if (path) {
      await withFileHandle(files.openReader(path), (reader) =>
        addEntry(name, () => reader.read(CHUNK_BYTES)),
      )
    } else {
      const chunks = [bytes, new Uint8Array(0)]
      await addEntry(name, () => chunks.shift())
    }
  }
  await zipWriter.finish()
}

/**
 * Writes all sites, locked ones included, to one file in the cache. Resolves to
 * { uri, sizeBytes }. A failure or an aborted `signal` leaves no file.
 * The file remains until the next backup or launch, because a share target can read it late.
 */
export function createBackup({ signal, onProgress } = {}) {
  return (dispatch, getState, { files, cacheFiles, clock, enqueuePhotoTask }) =>
    enqueuePhotoTask(async () => {
      const entries = await listEntries(files, getState(), signal)
      const sizeBytes = sumValues(entries.map((entry) => entry.sizeBytes))
      const maxFileBytes = sizeBytes + entries.length * ENTRY_OVERHEAD_BYTES
      if (maxFileBytes > MAX_BACKUP_BYTES || entries.length > MAX_ENTRY_COUNT) {
        throw createBackupError('tooLarge', `${entries.length} entries need ${maxFileBytes} bytes`)
      }

      const now = clock.getNow()
      const path = `${OUTPUT_DIRECTORY}/${getBackupFileName(now)}`
      const advanceProgress = createProgressTracker(sizeBytes, { signal, onProgress })
      await cacheFiles.remove(OUTPUT_DIRECTORY)
      try {
        await withFileHandle(cacheFiles.openWriter(path), (writer) =>
          writeEntries(createZipWriter(writer, now), entries, files, advanceProgress),
        )
      } catch (error) {
        await cacheFiles.remove(OUTPUT_DIRECTORY)
        throw error
      }

      dispatch(trackEvent('backup_created'))
      return { uri: cacheFiles.getUri(path), sizeBytes }
    })
}
