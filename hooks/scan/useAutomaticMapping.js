import { useEffect, useEffectEvent, useState } from 'react'
import { createAutomaticMapper } from '../../store/automaticMapper'
import { getSunPosition } from '../../utils/astronomy/positions'
import { useServices } from '../useServices'

// A single rejected frame is normal during a turn, and is not worth a message.
const REPEATED_REJECTION_COUNT = 3

/** Maps the skyline from camera frames while `isEnabled`. Returns a repeated rejection, or null. */
export function useAutomaticMapping({ session, isEnabled }) {
  const { camera, clock } = useServices()
  const { tracker, location, preview } = session
  const { addFrame } = session.shade
  const [rejection, setRejection] = useState(null)
  const readFocalLength = useEffectEvent(() => preview.focalLength35Mm)

  useEffect(() => {
    if (!isEnabled) return undefined
    let lastReason = null
    let repeatCount = 0
    const mapper = createAutomaticMapper({
      camera,
      getPose: tracker.getPose,
      getSunDirection: () => getSunPosition(clock.getNow(), location),
      getFocalLength35Mm: () => readFocalLength(),
      onObservation(observation) {
        repeatCount = 0
        setRejection(null)
        addFrame(observation)
      },
      onRejection(reason) {
        repeatCount = reason === lastReason ? repeatCount + 1 : 1
        lastReason = reason
        if (repeatCount === REPEATED_REJECTION_COUNT) setRejection(reason)
      },
    })
    mapper.start()
    return () => {
      mapper.stop()
      setRejection(null)
    }
  }, [camera, clock, tracker, location, addFrame, isEnabled])

  return rejection
}
