import { addListener } from '@reduxjs/toolkit'

import { storedDataLoaded } from './lifecycleActions'
import { orphanCleanupListener } from './photoCleanup'
import { reportCacheListener } from './reportCache'
import { selectLoadStatus } from './sitesSlice'
import { flushStatistics, reportCrash } from './statistics'
import { readStoredData } from './storage/stateFiles'

/** Loads the stored data, then starts the autosave and the background tasks. */
export function loadStoredData() {
  return async (dispatch, getState, { files, appState, crashes, autosave, stopCallbacks }) => {
    const storedData = await readStoredData(files)
    // React can run the calling effect twice.
    if (stopCallbacks.length > 0) return

    for (const listener of [reportCacheListener, orphanCleanupListener]) {
      const removeListener = dispatch(addListener(listener))
      stopCallbacks.push(() => removeListener({ cancelActive: true }))
    }
    if (selectLoadStatus(getState()) === 'loading') dispatch(storedDataLoaded(storedData))
    autosave.start()

    stopCallbacks.push(
      autosave.stop,
      appState.subscribe((isActive) => {
        autosave.flush()
        if (!isActive) dispatch(flushStatistics())
      }),
      crashes.subscribe((error) => Promise.all([autosave.flush(), dispatch(reportCrash(error))])),
    )
    dispatch(flushStatistics())
  }
}

/** Saves pending changes and ends what loadStoredData() started. */
export function stopStore() {
  return (_dispatch, _getState, { stopCallbacks }) =>
    Promise.all(stopCallbacks.splice(0).map((stop) => stop()))
}
