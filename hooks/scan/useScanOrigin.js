import { useState } from 'react'
import { useStore } from 'react-redux'
import { selectScanDraft } from '../../store/scanDraftSlice'
import { selectSiteById } from '../../store/sitesSlice'

function getSiteLocation({ lat, lon, elevationM, timeZone, isApproximate }) {
  return { lat, lon, elevationM, timeZone, isApproximate }
}

/** What the scan starts from, read once: the `site` of a rescan, a `resumedDraft`, a `location`. */
export function useScanOrigin({ siteId, shouldResumeDraft }) {
  const store = useStore()
  const [origin] = useState(() => {
    const state = store.getState()
    const draft = selectScanDraft(state)
    // A rescan continues its own interrupted draft instead of replacing it.
    const resumedDraft = draft && (shouldResumeDraft || draft.siteId === siteId) ? draft : null
    const site = selectSiteById(state, resumedDraft?.siteId ?? siteId) ?? null
    const location = resumedDraft?.location ?? (site && getSiteLocation(site))
    return { site, resumedDraft, location }
  })
  return origin
}
