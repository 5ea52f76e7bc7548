import { useEffect, useState } from 'react'
import { getRoofOrientation } from '../utils/orientation/roofPlane'
import { createRoofReading } from '../utils/orientation/roofReading'
import { useServices } from './useServices'

const READING_INTERVAL_MS = 150

/**
 * The tilt and facing of the plane that the phone lies on. It follows the sensor while `isActive`
 * and then keeps its last value. It reads raw angles, without the camera's pitch correction.
 */
export function useRoofReading({ declinationDeg, isActive }) {
  const { motion, platform } = useServices()
  const [reading, setReading] = useState(null)

  useEffect(() => {
    if (!isActive) return undefined
    let latestAngles = null
    const unsubscribe = motion.subscribe((angles) => {
      latestAngles = angles
    })
    const intervalId = setInterval(() => {
      if (!latestAngles) return
      setReading(createRoofReading(getRoofOrientation(latestAngles, platform, declinationDeg)))
      latestAngles = null
    }, READING_INTERVAL_MS)
    return () => {
      clearInterval(intervalId)
      unsubscribe()
    }
  }, [motion, platform, declinationDeg, isActive])

  return reading
}
