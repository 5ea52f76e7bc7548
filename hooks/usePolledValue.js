import { useCallback, useSyncExternalStore } from 'react'

/**
 * Reads a fast-changing source every `intervalMs`, and renders only when the result differs.
 * `readValue` must return a primitive, rounded to what is shown.
 */
export function usePolledValue(readValue, intervalMs) {
  const subscribe = useCallback(
    (onChange) => {
      const intervalId = setInterval(onChange, intervalMs)
      return () => clearInterval(intervalId)
    },
    [intervalMs],
  )
  return useSyncExternalStore(subscribe, readValue)
}
