import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit'

import { createAutosave } from './autosave'
import { entitlementReducer } from './entitlementSlice'
import { saveStatusReducer } from './saveStatusSlice'
import { scanDraftReducer } from './scanDraftSlice'
import { settingsReducer } from './settingsSlice'
import { siteCounterReducer } from './siteCounterSlice'
import { sitesReducer } from './sitesSlice'
import { createStatisticsMiddleware } from './statistics'
import { createTaskQueue } from './taskQueue'

/**
 * A thunk's extra argument is `services` plus:
 *
 *   autosave          see autosave.js
 *   enqueuePhotoTask  serializes the tasks that create or remove photo files
 *   stopCallbacks     functions that stopStore() calls
 */
export function createAppStore(services) {
  const extraArgument = { ...services, enqueuePhotoTask: createTaskQueue(), stopCallbacks: [] }
  const store = configureStore({
    reducer: {
      sites: sitesReducer,
      siteCounter: siteCounterReducer,
      scanDraft: scanDraftReducer,
      settings: settingsReducer,
      entitlement: entitlementReducer,
      saveStatus: saveStatusReducer,
    },
    // Both development checks walk every skyline on every action, which stalls a slider.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware({ extra: extraArgument }).middleware)
        .concat(createStatisticsMiddleware(services.analytics)),
  })
  extraArgument.autosave = createAutosave(store, services.files)
  return store
}
