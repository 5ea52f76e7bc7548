import { useCallback, useEffect, useRef, useState } from 'react'
import { createLocationFromFix, getFixAge } from '../utils/location/fixes'
import { useServices } from './useServices'

/**
 * Looks for the device's position. `status` is idle, finding, found (with `location`), unavailable,
 * denied or blocked. `lastKnown` is `{ location, age }` or null. `locate` asks for the permission
 * if the system allows it; with `shouldStart`, the first attempt runs on mount.
 */
export function useDeviceLocation({ shouldStart }) {
  const { location: locationService, locale, clock, appState } = useServices()
  const [result, setResult] = useState({ status: shouldStart ? 'finding' : 'idle' })
  const [lastKnown, setLastKnown] = useState(null)
  const attemptIdRef = useRef(0)

  const runAttempt = useCallback(
    (askablePermissions) => {
      const attemptId = ++attemptIdRef.current
      const toLocation = (fix) => createLocationFromFix(fix, locale.getLocale().timeZone)

      async function findResult() {
        let permission = await locationService.getPermission()
        if (askablePermissions.includes(permission))
          permission = await locationService.requestPermission()
        if (permission !== 'granted')
          return { status: permission === 'blocked' ? 'blocked' : 'denied' }

        setResult({ status: 'finding' })
        const lastFix = await locationService.getLastKnownFix()
        if (lastFix) {
          setLastKnown({
            location: toLocation(lastFix),
            age: getFixAge(lastFix.timestampMs, clock.getNow()),
          })
        }
        const fix = await locationService.getCurrentFix()
        return fix ? { status: 'found', location: toLocation(fix) } : { status: 'unavailable' }
      }

      findResult()
        .catch(() => ({ status: 'unavailable' }))
        .then((nextResult) => attemptId === attemptIdRef.current && setResult(nextResult))
    },
    [locationService, locale, clock],
  )

  useEffect(() => {
    if (shouldStart) runAttempt(['undetermined'])
  }, [shouldStart, runAttempt])

  // Detects a permission that was granted in the system settings. Only `blocked` subscribes,
  // because Android's permission dialog also changes the foreground state.
  const isBlocked = result.status === 'blocked'
  useEffect(() => {
    if (isBlocked) return appState.subscribe((isActive) => isActive && runAttempt([]))
  }, [isBlocked, appState, runAttempt])

  return { ...result, lastKnown, locate: () => runAttempt(['undetermined', 'denied']) }
}
