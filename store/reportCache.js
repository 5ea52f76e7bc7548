import { isAnyOf } from '@reduxjs/toolkit'

import { getClimateProvenance } from '../utils/climate/climateGrid'
import { computeYearlyEstimate, MODEL_VERSION } from '../utils/yield/siteReport'
import { storedDataLoaded } from './lifecycleActions'
import { selectSiteById, selectSites, sitesPatched, sitesRestored, siteUpdated } from './sitesSlice'

/** Shorter than the autosave's debounce, so that an edit and its figure are written together. */
const IDLE_DELAY_MS = 250
const SITES_PER_DISPATCH = 8

/** Loads the climate grid. */
export function getReportSourceKey() {
  return `${MODEL_VERSION}/${getClimateProvenance().id}`
}

/**
 * Recomputes the list's figure for each site whose inputs, model or climate grid changed, one site
 * per turn of the event loop. An edit cancels the pass, which restarts when the edits pause.
 */
export const reportCacheListener = {
  matcher: isAnyOf(storedDataLoaded, siteUpdated, sitesRestored),
  async effect(_action, { cancelActiveListeners, delay, dispatch, getState }) {
    cancelActiveListeners()
    await delay(IDLE_DELAY_MS)
    const staleSites = selectSites(getState()).filter(
      (site) => site.cachedReport?.sourceKey !== getReportSourceKey(),
    )

    for (let index = 0; index < staleSites.length; index += SITES_PER_DISPATCH) {
      const reports = new Map()
      for (const site of staleSites.slice(index, index + SITES_PER_DISPATCH)) {
        await delay(0)
        reports.set(site.id, { ...computeYearlyEstimate(site), sourceKey: getReportSourceKey() })
      }
      // A deletion or a locked site's rename does not cancel the pass, so read each site again.
      const sites = [...reports.keys()].map((id) => selectSiteById(getState(), id)).filter(Boolean)
      dispatch(sitesPatched(sites.map((site) => ({ ...site, cachedReport: reports.get(site.id) }))))
    }
  },
}
