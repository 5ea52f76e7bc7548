import { useRef } from 'react'
import { View } from 'react-native'
import { useTouchPoint } from '../../hooks/useTouchPoint'
import { unprojectPoint } from '../../utils/orientation/projection'
import { getVectorDirection } from '../../utils/orientation/rotation'

/** Draws into `layer` wherever a finger moves over the camera picture. */
export default function EditSurface({ tracker, viewport, layer, shade }) {
  const lastDirectionRef = useRef(null)
  const { startTouch, getTouchPoint } = useTouchPoint()

  function handleMove(event) {
    const matrix = tracker.getMatrix()
    if (!matrix) return
    const { x, y } = getTouchPoint(event)
    const direction = getVectorDirection(unprojectPoint(matrix, viewport, x, y))
    if (!lastDirectionRef.current) shade.beginStroke()
    shade.drawStroke(layer, [lastDirectionRef.current ?? direction, direction])
    lastDirectionRef.current = direction
  }

  function handleGrant(event) {
    startTouch(event)
    lastDirectionRef.current = null
  }

  return (
    <View
      testID="edit-surface"
      className="absolute inset-0"
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
    />
  )
}
