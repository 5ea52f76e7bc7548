import { View } from 'react-native'
import { printColors } from '../theme'

// A hidden or transparent view is captured empty, so it is moved off the screen.
const OFFSCREEN_STYLE = { position: 'absolute', top: 0, left: -10_000 }

/** The view of useOffscreenCapture. `children` is a function of { width, onImageSettled }. */
export default function CaptureHost({ viewRef, request, children }) {
  if (!request) return null
  return (
    <View aria-hidden style={OFFSCREEN_STYLE}>
      <View
        ref={viewRef}
        testID="capture-view"
        collapsable={false}
        style={{ width: request.width, backgroundColor: printColors.background }}
        onLayout={request.onLayout}
      >
        {children(request)}
      </View>
    </View>
  )
}
