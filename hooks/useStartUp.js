import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { selectLoadStatus } from '../store/sitesSlice'
import { loadStoredData, stopStore } from '../store/startUp'
import { useServices } from './useServices'

/** After this long, the loading state of Sites replaces the splash screen. */
const SPLASH_TIMEOUT_MS = 600

/** Loads the stored data and hides the splash screen. Returns whether the data has loaded. */
export function useStartUp(canDrawText) {
  const dispatch = useDispatch()
  const { appState } = useServices()
  const hasLoadedData = useSelector(selectLoadStatus) === 'ready'

  useEffect(() => {
    dispatch(loadStoredData())
    return () => {
      dispatch(stopStore())
    }
  }, [dispatch])

  useEffect(() => {
    if (!canDrawText) return undefined
    const delayMs = hasLoadedData ? 0 : SPLASH_TIMEOUT_MS
    const timeoutId = setTimeout(() => appState.hideSplashScreen(), delayMs)
    return () => clearTimeout(timeoutId)
  }, [appState, canDrawText, hasLoadedData])

  return hasLoadedData
}
