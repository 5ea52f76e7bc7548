import { readDocument, removeDocument, writeDocument } from './documentFile'
import { DOCUMENT_PATHS, SITES_DIRECTORY } from './paths'
import { entitlementSchema, scanDraftSchema, settingsSchema, siteCounterSchema } from './schemas'
import { readSites, removeSiteDirectory, writeSite } from './siteFiles'

/** Never rejects. A document that is absent or invalid is null and affects no other. */
export async function readStoredData(files) {
  const [entitlement, settings, siteCounter, scanDraft, siteResults] = await Promise.all([
    readDocument(files, DOCUMENT_PATHS.entitlement, entitlementSchema),
    readDocument(files, DOCUMENT_PATHS.settings, settingsSchema),
    readDocument(files, DOCUMENT_PATHS.siteCounter, siteCounterSchema),
    readDocument(files, DOCUMENT_PATHS.scanDraft, scanDraftSchema),
    readSites(files).catch(() => ({ sites: [], unreadableIds: [SITES_DIRECTORY] })),
  ])
  return { entitlement, settings, siteCounter, scanDraft, ...siteResults }
}

/**
 * Returns `writeState(state)`, which writes each part of `state` that differs by identity from its
 * last successful write, and resolves to whether all succeeded. `loadedState` is what the files hold.
 */
export function createStateWriter(files, loadedState) {
  const savedDocuments = { ...loadedState }
  // A failed write can leave a complete temporary file, so the stored content is then unknown. Such
  // a document is in failedNames, and such a site maps to null.
  const failedNames = new Set()
  const savedSites = new Map(loadedState.sites.list.map((site) => [site.id, site]))

  async function saveDocument(name, value) {
    if (value === savedDocuments[name] && !failedNames.has(name)) return
    failedNames.add(name)
    const path = DOCUMENT_PATHS[name]
    await (value ? writeDocument(files, path, value) : removeDocument(files, path))
    failedNames.delete(name)
    savedDocuments[name] = value
  }

  async function saveSite(site) {
    savedSites.set(site.id, null)
    await writeSite(files, site)
    savedSites.set(site.id, site)
  }

  async function removeSite(siteId) {
    await removeSiteDirectory(files, siteId)
    savedSites.delete(siteId)
  }

  return async function writeState(state) {
    let isSaved = true
    function handleFailure() {
      isSaved = false
    }

    const { list } = state.sites
    const siteIds = new Set(list.map((site) => site.id))
    // Deletions come first because they free disk space.
    for (const siteId of [...savedSites.keys()].filter((id) => !siteIds.has(id))) {
      await removeSite(siteId).catch(handleFailure)
    }
    for (const name of ['entitlement', 'settings', 'siteCounter']) {
      await saveDocument(name, state[name]).catch(handleFailure)
    }
    for (const site of list.filter((candidate) => savedSites.get(candidate.id) !== candidate)) {
      await saveSite(site).catch(handleFailure)
    }

    // A finished scan's draft is its only stored copy until its site has been written.
    const draftSiteId = savedDocuments.scanDraft?.siteId
    const isDraftOnlyCopy = !state.scanDraft && savedSites.get(draftSiteId) === null
    if (!isDraftOnlyCopy) await saveDocument('scanDraft', state.scanDraft).catch(handleFailure)
    return isSaved
  }
}
