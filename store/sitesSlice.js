import { createSlice, freeze, original } from '@reduxjs/toolkit'

import { storedDataLoaded } from './lifecycleActions'

// `list` is ordered by updatedAt, newest first. The reducers work on the original state and freeze
// each site shallowly, so that Immer neither proxies 2,000 sites nor walks their 360-value arrays.

function sortSites(sites) {
  return sites
    .map((site) => ({ site: freeze(site), updatedAtMs: Date.parse(site.updatedAt) }))
    .sort((first, second) => second.updatedAtMs - first.updatedAtMs)
    .map(({ site }) => site)
}

function excludeSite(list, siteId) {
  const index = list.findIndex((site) => site.id === siteId)
  return index < 0 ? list : list.slice(0, index).concat(list.slice(index + 1))
}

const sitesSlice = createSlice({
  name: 'sites',
  initialState: { loadStatus: 'loading', list: [], unreadableIds: [] },
  reducers: {
    /** Adds or replaces a site whose updatedAt is the latest. */
    siteUpdated(state, { payload: site }) {
      const { list, unreadableIds } = original(state)
      state.list = freeze([freeze(site)].concat(excludeSite(list, site.id)))
      // A resumed rescan recreates its site when the site's document is unreadable.
      if (unreadableIds.includes(site.id)) {
        state.unreadableIds = unreadableIds.filter((id) => id !== site.id)
      }
    },
    /** Replaces sites whose updatedAt is unchanged. */
    sitesPatched(state, { payload: sites }) {
      const list = original(state).list.slice()
      for (const site of sites) list[list.findIndex(({ id }) => id === site.id)] = freeze(site)
      state.list = freeze(list)
    },
    siteDeleted(state, { payload: siteId }) {
      state.list = freeze(excludeSite(original(state).list, siteId))
    },
    unreadableSiteDeleted(state, { payload: siteId }) {
      state.unreadableIds = state.unreadableIds.filter((id) => id !== siteId)
    },
    /** Adds or replaces sites of any updatedAt. */
    sitesRestored(state, { payload: sites }) {
      const { list, unreadableIds } = original(state)
      const restoredIds = new Set(sites.map((site) => site.id))
      state.list = freeze(sortSites([...list.filter(({ id }) => !restoredIds.has(id)), ...sites]))
      state.unreadableIds = unreadableIds.filter((id) => !restoredIds.has(id))
    },
  },
  extraReducers(builder) {
    builder.addCase(storedDataLoaded, (_state, { payload }) => ({
      loadStatus: 'ready',
      list: freeze(sortSites(payload.sites)),
      unreadableIds: payload.unreadableIds,
    }))
  },
})

export const sitesReducer = sitesSlice.reducer
export const { siteUpdated, sitesPatched, siteDeleted, unreadableSiteDeleted, sitesRestored } =
  sitesSlice.actions

export const selectSites = (state) => state.sites.list
export const selectLoadStatus = (state) => state.sites.loadStatus
export const selectUnreadableSiteIds = (state) => state.sites.unreadableIds

export function selectSiteById(state, siteId) {
  return siteId ? selectSites(state).find((site) => site.id === siteId) : undefined
}

export function selectPhotoCount(state) {
  return selectSites(state).reduce((count, site) => count + site.photos.length, 0)
}
