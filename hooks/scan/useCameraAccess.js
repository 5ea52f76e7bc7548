import { useCallback, useEffect, useRef, useState } from 'react'
import { useServices } from '../useServices'

/**
 * `status` is checking, granted, denied (can ask again), blocked or failed. It is read again each
 * time the screen becomes active, which picks up a change in the system settings.
 */
export function useCameraAccess(isActive) {
  const { camera } = useServices()
  const [status, setStatus] = useState('checking')
  const hasRequestedRef = useRef(false)

  const reportFailure = useCallback(() => setStatus('failed'), [])

  const requestAccess = useCallback(() => {
    hasRequestedRef.current = true
    return camera
      .requestPermission()
      .then((permission) => setStatus(permission === 'undetermined' ? 'denied' : permission))
      .catch(reportFailure)
  }, [camera, reportFailure])

  useEffect(() => {
    if (!isActive) return
    camera.getPermission().then((permission) => {
      if (permission !== 'undetermined') setStatus(permission)
      else if (!hasRequestedRef.current) requestAccess()
    }, reportFailure)
  }, [camera, isActive, requestAccess, reportFailure])

  return { status, requestAccess, reportFailure }
}
