import { useEffect, useState } from 'react'
import { useServices } from './useServices'

/** The current time, refreshed every `intervalMs` and when the app's foreground state changes. */
export function useNow(intervalMs) {
  const { clock, appState } = useServices()
  const [now, setNow] = useState(() => clock.getNow())

  useEffect(() => {
    const refreshNow = () => setNow(clock.getNow())
    const intervalId = setInterval(refreshNow, intervalMs)
    const unsubscribe = appState.subscribe(refreshNow)
    return () => {
      clearInterval(intervalId)
      unsubscribe()
    }
  }, [clock, appState, intervalMs])

  return now
}
