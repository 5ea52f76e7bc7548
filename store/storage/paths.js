// Paths are relative to the app's data directory, which iOS moves when the app is updated.

export const SITES_DIRECTORY = 'sites'
export const TRASH_DIRECTORY = 'trash'
export const STAGING_DIRECTORY = 'staging'

/** The documents that exist once, in the order in which a save writes them. */
export const DOCUMENT_PATHS = {
  entitlement: 'entitlement.json',
  settings: 'settings.json',
  siteCounter: 'siteCounter.json',
  scanDraft: 'scanDraft.json',
}

export function getSiteDirectory(siteId) {
  return `${SITES_DIRECTORY}/${siteId}`
}

export function getSiteDocumentPath(siteId) {
  return `${getSiteDirectory(siteId)}/site.json`
}

export function getPhotoDirectory(siteId) {
  return `${getSiteDirectory(siteId)}/photos`
}

export function getPhotoPath(siteId, photoId) {
  return `${getPhotoDirectory(siteId)}/${photoId}.jpg`
}
