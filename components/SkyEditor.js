import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { createPolarProjection } from '../utils/drawing/polarProjection'
import SkyDiagram from './SkyDiagram'

// box-only keeps locationX and locationY relative to the surface.
const styles = StyleSheet.create({ surface: { alignSelf: 'center', pointerEvents: 'box-only' } })

/**
 * A SkyDiagram that reports a finger's path as sky directions: `onStrokeStart()`, then
 * `onStroke(from, to)` for each move (see applyStroke), then `onStrokeEnd()`.
 */
export default function SkyEditor({ onStrokeStart, onStroke, onStrokeEnd, ...diagramProps }) {
  const lastDirectionRef = useRef(null)

  function handleMove({ nativeEvent }) {
    const projection = createPolarProjection({ size: diagramProps.size, hasLabels: true })
    const point = { x: nativeEvent.locationX, y: nativeEvent.locationY }
    const direction = projection.unprojectPoint(point)
    onStroke(lastDirectionRef.current ?? direction, direction)
    lastDirectionRef.current = direction
  }

  function handleGrant(event) {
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
