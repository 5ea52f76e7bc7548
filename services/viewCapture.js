import { PixelRatio, Platform } from 'react-native'
import { captureRef } from 'react-native-view-shot'

export function createViewCaptureService() {
  return {
    async capturePng(viewRef, { pixelWidth, pixelHeight }) {
      // iOS takes the size in points and Android in pixels.
      const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1
      const result = await captureRef(viewRef, {
        format: 'png',
        result: 'tmpfile',
        width: pixelWidth / pixelsPerUnit,
        height: pixelHeight / pixelsPerUnit,
        // iOS's default method reports success with a blank image for a large view.
        useRenderInContext: true,
      })
      // iOS returns a bare path.
      return result.startsWith('/') ? `file://${result}` : result
    },
  }
}
