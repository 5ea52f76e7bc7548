import { useCallback, useEffect } from 'react'
import { useDerivedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated'
import { getMatrixQuaternion, getQuaternionMatrix } from '../../utils/orientation/quaternion'
import { easeOrientation } from '../../utils/orientation/smoothing'

const DEFAULT_FRAME_MS = 16

/**
 * A shared value with the rotation matrix to draw, null before the first pose. The UI thread eases
 * it towards the tracker's latest pose, so the overlay stays smooth while JavaScript is busy.
 */
export function useDisplayedMatrix(tracker) {
  const targetQuaternion = useSharedValue(null)
  const displayedQuaternion = useSharedValue(null)

  useEffect(() => {
    const publishTarget = (matrix) => targetQuaternion.set(matrix && getMatrixQuaternion(matrix))
    publishTarget(tracker.getMatrix())
    return tracker.subscribe(publishTarget)
  }, [tracker, targetQuaternion])

  // useFrameCallback registers again whenever its callback changes.
  const handleFrame = useCallback(
    ({ timeSincePreviousFrame }) => {
      'worklet'
      const target = targetQuaternion.get()
      if (!target) return
      const elapsedMs = timeSincePreviousFrame ?? DEFAULT_FRAME_MS
      const quaternion = easeOrientation(displayedQuaternion.get(), target, elapsedMs)
      if (quaternion) displayedQuaternion.set(quaternion)
    },
    [targetQuaternion, displayedQuaternion],
  )
  useFrameCallback(handleFrame)

  return useDerivedValue(() => {
    const quaternion = displayedQuaternion.get()
    return quaternion && getQuaternionMatrix(quaternion)
  })
}
