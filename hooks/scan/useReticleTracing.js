import { useEffect } from 'react'
import { getSeparationDeg } from '../../utils/orientation/rotation'

// Directions are drawn in batches, so that a sensor sample causes no render.
const FLUSH_INTERVAL_MS = 100
const MIN_MOVE_DEG = 0.2

/** While `isEnabled`, draws one stroke along the direction that the camera points in. */
export function useReticleTracing({ tracker, isEnabled, layer, shade }) {
  const { beginStroke, drawStroke } = shade

  useEffect(() => {
    if (!isEnabled) return undefined
    let directions = []
    let drawnCount = 0

    function recordDirection() {
      const pose = tracker.getPose()
      const lastDirection = directions[directions.length - 1]
      if (!pose || (lastDirection && getSeparationDeg(lastDirection, pose) < MIN_MOVE_DEG)) return
      directions.push(pose)
    }

    function flushDirections() {
      if (directions.length === drawnCount) return
      if (drawnCount === 0) beginStroke()
      drawStroke(layer, directions)
      // The last direction starts the next batch, which keeps the line connected.
      directions = directions.slice(-1)
      drawnCount = 1
    }

    recordDirection()
    const unsubscribe = tracker.subscribe(recordDirection)
    const intervalId = setInterval(flushDirections, FLUSH_INTERVAL_MS)
    return () => {
      unsubscribe()
      clearInterval(intervalId)
      flushDirections()
    }
  }, [tracker, isEnabled, layer, beginStroke, drawStroke])
}
