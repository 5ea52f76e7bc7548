import { useEffect, useMemo, useState } from 'react'
import { useSelector } from 'react-redux'
import { selectSettings } from '../store/settingsSlice'
import { getMagneticField } from '../utils/orientation/declination'
import { createPoseTracker } from '../utils/orientation/poseTracker'
import { useServices } from './useServices'

// iOS reports a sensor failure only as silence.
const FIRST_SAMPLE_TIMEOUT_MS = 4000

/**
 * Runs the motion sensor while `isActive`. `tracker` (poseTracker.js) holds the camera's pose from
 * true north, with the stored pitch correction; samples cause no render. `magneticField` is null,
 * and the pose magnetic, until there is a `location`.
 */
export function useTruePose({ location, isActive, headingOffsetDeg = 0 }) {
  const { motion, platform, clock } = useServices()
  const { pitchCorrectionDeg } = useSelector(selectSettings)
  const [tracker] = useState(() => createPoseTracker(platform))
  const [hasMotionSensor, setHasMotionSensor] = useState(true)
  const magneticField = useMemo(
    () => (location ? getMagneticField(location, clock.getNow()) : null),
    [location, clock],
  )
  const headingDeg = (magneticField?.declinationDeg ?? 0) + headingOffsetDeg

  useEffect(() => {
    tracker.setCorrection({ headingDeg, pitchDeg: pitchCorrectionDeg })
  }, [tracker, headingDeg, pitchCorrectionDeg])

  useEffect(() => {
    if (!isActive) return undefined
    let isWaiting = true
    const reportMissing = () => {
      if (isWaiting) setHasMotionSensor(false)
    }
    const timeoutId = setTimeout(reportMissing, FIRST_SAMPLE_TIMEOUT_MS)
    motion.isAvailable().then((isAvailable) => isAvailable || reportMissing(), reportMissing)
    const unsubscribe = motion.subscribe((sample) => {
      if (isWaiting && !hasMotionSensor) setHasMotionSensor(true)
      isWaiting = false
      tracker.addSample(sample)
    })
    return () => {
      isWaiting = false
      clearTimeout(timeoutId)
      unsubscribe()
      tracker.reset()
    }
  }, [motion, tracker, isActive, hasMotionSensor])

  return { tracker, magneticField, hasMotionSensor }
}
