import { hasDocument, readDocument, writeDocument } from './documentFile'
import { getSiteDirectory, getSiteDocumentPath, SITES_DIRECTORY, TRASH_DIRECTORY } from './paths'
import { siteSchema } from './schemas'

/**
 * Reads every site directory. One with a damaged or newer-format document is listed in
 * `unreadableIds`. One with no document, left by a scan that was not finished, is in neither list.
 */
export async function readSites(files) {
  const siteIds = await files.listDirectory(SITES_DIRECTORY)
  const documents = await Promise.all(
    siteIds.map((siteId) => readDocument(files, getSiteDocumentPath(siteId), siteSchema)),
  )
  const sites = documents.filter((site, index) => site?.id === siteIds[index])
  const unreadableIds = []
  for (const siteId of siteIds.filter((id, index) => documents[index]?.id !== id)) {
    const path = getSiteDocumentPath(siteId)
    if (await hasDocument(files, path).catch(() => true)) unreadableIds.push(siteId)
  }
  return { sites, unreadableIds }
}

export function writeSite(files, site) {
  return writeDocument(files, getSiteDocumentPath(site.id), site)
}

/** The directory is moved away first, so that an interruption leaves no half-deleted site. */
export async function removeSiteDirectory(files, siteId) {
  const trashPath = `${TRASH_DIRECTORY}/${siteId}`
  if (await files.exists(getSiteDirectory(siteId))) {
    await files.move(getSiteDirectory(siteId), trashPath)
  }
  await files.remove(trashPath)
}
