import { saveFinished } from './saveStatusSlice'
import { DOCUMENT_PATHS } from './storage/paths'
import { createStateWriter } from './storage/stateFiles'
import { createTaskQueue } from './taskQueue'

const DEBOUNCE_MS = 500
/** Bounds the debounce, which the continuous changes of a scan would postpone indefinitely. */
const MAX_DELAY_MS = 3000
const STORED_SLICE_NAMES = ['sites', ...Object.keys(DOCUMENT_PATHS)]

/**
 * Saves the state of `store` after each change, from `start()` on. A save compares the state with
 * what was last written, so a failed write is retried by the next save, and a deleted site is
 * never written.
 */
export function createAutosave(store, files) {
  const enqueue = createTaskQueue()
  let writeState = null
  let unsubscribe = null
  let debounceTimer = null
  let maxDelayTimer = null

  function clearTimers() {
    clearTimeout(debounceTimer)
    clearTimeout(maxDelayTimer)
    maxDelayTimer = null
  }

  /** Resolves to whether the files hold the whole state. Never rejects. */
  function flush() {
    clearTimers()
    return enqueue(async () => {
      if (!writeState) return false
      const isSaved = await writeState(store.getState())
      store.dispatch(saveFinished({ hasFailed: !isSaved }))
      return isSaved
    })
  }

  /** At the first call, the current state must be the one that was just loaded. */
  function start() {
    let previousState = store.getState()
    writeState ??= createStateWriter(files, previousState)
    unsubscribe = store.subscribe(() => {
      const state = store.getState()
      const hasChanged = STORED_SLICE_NAMES.some((name) => state[name] !== previousState[name])
      previousState = state
      if (!hasChanged) return
      clearTimeout(debounceTimer)
      debounceTimer = setTimeout(flush, DEBOUNCE_MS)
      maxDelayTimer ??= setTimeout(flush, MAX_DELAY_MS)
    })
  }

  function stop() {
    unsubscribe?.()
    return flush()
  }

  return { start, stop, flush }
}

/** Writes every unsaved change now. Resolves to whether that succeeded. */
export function retrySave() {
  return (_dispatch, _getState, { autosave }) => autosave.flush()
}
