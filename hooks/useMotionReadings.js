import { useEffect, useState } from 'react'
import { useServices } from './useServices'

const READING_INTERVAL_MS = 500

/** The tracker's pose and its sample rate, twice a second. Null until the first sample. */
export function useMotionReadings(tracker) {
  const { clock } = useServices()
  const [readings, setReadings] = useState(null)

  useEffect(() => {
    let sampleCount = 0
    let startTime = clock.getNow()
    const unsubscribe = tracker.subscribe(() => {
      sampleCount += 1
    })
    const intervalId = setInterval(() => {
      const pose = tracker.getPose()
      const elapsedMs = Math.max(READING_INTERVAL_MS, clock.getNow() - startTime)
      setReadings(pose && { ...pose, sampleRateHz: (1000 * sampleCount) / elapsedMs })
      sampleCount = 0
      startTime = clock.getNow()
    }, READING_INTERVAL_MS)
    return () => {
      clearInterval(intervalId)
      unsubscribe()
    }
  }, [tracker, clock])

  return readings
}
