import { useEffect, useState } from 'react'
import { useServices } from './useServices'

/** Counts down once a second and vibrates at 0. `remainingSeconds` is null until `start`. */
export function useCountdown(durationSeconds) {
  const { haptics } = useServices()
  const [remainingSeconds, setRemainingSeconds] = useState(null)

  useEffect(() => {
    if (remainingSeconds === 0) haptics.playSuccess()
    if (!remainingSeconds) return undefined
    const timeoutId = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000)
    return () => clearTimeout(timeoutId)
  }, [haptics, remainingSeconds])

  return {
    remainingSeconds,
    start: () => setRemainingSeconds(durationSeconds),
    reset: () => setRemainingSeconds(null),
  }
}
