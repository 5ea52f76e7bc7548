import { selectIsPro } from './entitlementSlice'
import { selectSites } from './sitesSlice'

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
