import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTouchPoint } from '../hooks/useTouchPoint'
import { createPolarProjection } from '../utils/drawing/polarProjection'
import SkyDiagram from './SkyDiagram'

// box-only makes the surface itself the target of a touch.
const styles = StyleSheet.create({ surface: { alignSelf: 'center', pointerEvents: 'box-only' } })

/**
 * A SkyDiagram that reports a finger's path as sky directions: `onStrokeStart()`, then
 * `onStroke(from, to)` for each move (see applyStroke), then `onStrokeEnd()`.
 */
export default function SkyEditor({ onStrokeStart, onStroke, onStrokeEnd, ...diagramProps }) {
  const lastDirectionRef = useRef(null)
  const { startTouch, getTouchPoint } = useTouchPoint()

  function handleMove(event) {
    const projection = createPolarProjection({ size: diagramProps.size, hasLabels: true })
    const direction = projection.unprojectPoint(getTouchPoint(event))
    onStroke(lastDirectionRef.current ?? direction, direction)
    lastDirectionRef.current = direction
  }

  function handleGrant(event) {
    startTouch(event)
    lastDirectionRef.current = null
    onStrokeStart?.()
    handleMove(event)
    // True stops a native scroll view on Android from taking the touch over.
    return true
  }

  return (
    <View
      testID="sky-editor"
      style={styles.surface}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={() => onStrokeEnd?.()}
      onResponderTerminate={() => onStrokeEnd?.()}
    >
      <SkyDiagram hasLabels {...diagramProps} />
    </View>
  )
}
