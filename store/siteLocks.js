import { selectIsPro } from './entitlementSlice'
import { selectScanDraft } from './scanDraftSlice'
import { selectSiteById, selectSites } from './sitesSlice'

export const FREE_SITE_COUNT = 3

export function selectLockedSiteCount(state) {
  return selectIsPro(state) ? 0 : Math.max(0, selectSites(state).length - FREE_SITE_COUNT)
}

export function selectIsSiteLocked(state, siteId) {
  if (selectLockedSiteCount(state) === 0) return false
  return !selectSites(state)
    .slice(0, FREE_SITE_COUNT)
    .some((site) => site.id === siteId)
}

/** The site that one more site would lock, or null. */
export function selectSiteLockedByNewScan(state) {
  return selectIsPro(state) ? null : (selectSites(state)[FREE_SITE_COUNT - 1] ?? null)
}

function selectRescannedSite(state) {
  return selectSiteById(state, selectScanDraft(state)?.siteId)
}

/** A duplicate or a restored backup can lock a site while its rescan is unfinished. */
export function selectIsDraftLocked(state) {
  const site = selectRescannedSite(state)
  return Boolean(site) && selectIsSiteLocked(state, site.id)
}

/** The site that finishing the draft would lock, or null. */
export function selectSiteLockedByDraft(state) {
  const isNewSite = selectScanDraft(state) !== null && !selectRescannedSite(state)
  return isNewSite ? selectSiteLockedByNewScan(state) : null
}
