import { DecodeUTF8 } from 'fflate'

import { resolveTimeZone } from '../../utils/astronomy/localTime'
import { isNewerFormat, parseDocument } from '../storage/documentFile'
import { getPhotoPath, getSiteDocumentPath, STAGING_DIRECTORY } from '../storage/paths'
import { backupManifestSchema, siteSchema } from '../storage/schemas'
import { createBackupError, MANIFEST_NAME } from './backupFormat'
import { withFileHandle } from './fileHandle'
import { hasFirstEntry, readZipDirectory, streamZipEntry } from './zipReader'

const MAX_DOCUMENT_BYTES = 4 * 1024 * 1024

export function getStagedPath(photoPath) {
  return `${STAGING_DIRECTORY}/${photoPath}`
}

async function openArchive(reader, advanceProgress) {
  if (!(await hasFirstEntry(reader, MANIFEST_NAME))) {
    throw createBackupError('notBackup', `The first entry is not ${MANIFEST_NAME}`)
  }
  const entries = await readZipDirectory(reader)

  async function streamEntry(name, onChunk, maxBytes = Infinity) {
    const entry = entries.get(name)
    if (!entry || entry.sizeBytes > maxBytes) {
      throw createBackupError('damaged', `The entry ${name} is absent or too large`)
    }
    // Each entry is read once, so a site or photo that is listed twice counts as damage.
    entries.delete(name)
    await streamZipEntry(reader, entry, async (chunk) => {
      await onChunk?.(chunk)
      await advanceProgress(chunk.length)
    })
  }

  async function readDocumentEntry(name, schema) {
    const chunks = []
    await streamEntry(name, (chunk) => chunks.push(chunk), MAX_DOCUMENT_BYTES)
    const json = parseJson(chunks)
    if (isNewerFormat(json)) {
      throw createBackupError('newerFormat', `${name} has formatVersion ${json.formatVersion}`)
    }
    const value = parseDocument(json, schema)
    if (!value) throw createBackupError('damaged', `The entry ${name} violates its schema`)
    return value
  }

  return { streamEntry, readDocumentEntry }
}

function parseJson(chunks) {
  const parts = []
  const decoder = new DecodeUTF8((part) => parts.push(part))
  try {
    chunks.forEach((chunk, index) => decoder.push(chunk, index === chunks.length - 1))
    return JSON.parse(parts.join(''))
  } catch {
    return undefined
  }
}

/** Photo paths are rebuilt from validated ids, so the archive cannot choose where a file goes. */
async function readSite(archive, siteId) {
  const site = await archive.readDocumentEntry(getSiteDocumentPath(siteId), siteSchema)
  if (site.id !== siteId) throw createBackupError('damaged', `The site ${siteId} has id ${site.id}`)
  const photos = site.photos.map((photo) => ({ ...photo, path: getPhotoPath(siteId, photo.id) }))
  return { ...site, timeZone: resolveTimeZone(site), photos }
}

/**
 * Verifies the whole backup in `reader`, and copies the photos of each site for which
 * `shouldRestore(site)` resolves to true into STAGING_DIRECTORY. Changes nothing else.
 */
export async function stageBackup({ reader, files, shouldRestore, advanceProgress }) {
  const archive = await openArchive(reader, advanceProgress)
  const manifest = await archive.readDocumentEntry(MANIFEST_NAME, backupManifestSchema)
  const sites = []

  for (const siteId of manifest.siteIds) {
    const site = await readSite(archive, siteId)
    const isRestored = await shouldRestore(site)
    if (isRestored) sites.push(site)
    for (const { path } of site.photos) {
      if (isRestored) {
        await withFileHandle(files.openWriter(getStagedPath(path)), (writer) =>
          archive.streamEntry(path, (chunk) => writer.write(chunk)),
        )
      } else {
        await archive.streamEntry(path)
      }
    }
  }
  return { manifest, sites }
}
