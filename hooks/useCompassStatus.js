import { useEffect, useState } from 'react'
import { detectInterference, getCompassStatus } from '../utils/orientation/compassAccuracy'
import { useServices } from './useServices'

/** { name, accuracyDeg, needsCalibration, hasInterference }. `magneticField` is useTruePose's. */
export function useCompassStatus({ magneticField, isActive, isAligned = false }) {
  const { location, motion } = useServices()
  const [level, setLevel] = useState(null)
  const [hasInterference, setHasInterference] = useState(false)

  // The accuracy level needs location access, which is settled once there is a magnetic field.
  useEffect(() => {
    if (!isActive || !magneticField) return undefined
    return location.subscribeHeadingAccuracy(setLevel)
  }, [location, isActive, magneticField])

  useEffect(() => {
    if (!isActive || !magneticField) return undefined
    return motion.subscribeFieldStrength((microtesla) => {
      const { strengthMicrotesla } = magneticField
      const isDetected = detectInterference(microtesla, strengthMicrotesla, hasInterference)
      if (isDetected !== hasInterference) setHasInterference(isDetected)
    })
  }, [motion, isActive, magneticField, hasInterference])

  return { ...getCompassStatus(level, isAligned), hasInterference }
}
