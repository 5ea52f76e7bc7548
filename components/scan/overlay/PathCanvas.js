import { PixelRatio, View } from 'react-native'
import Svg from 'react-native-svg'

/**
 * react-native-svg rasterizes a changed view in full on the CPU. At a pixel ratio of 3 a screen is
 * a 12 MB bitmap per frame; at this ratio it is 3 MB, which the compositor then enlarges.
 */
const MAX_PIXEL_RATIO = 1.5

/** An Svg of the viewport's size, for paths that change on every frame. */
export default function PathCanvas({ viewport: { width, height }, children }) {
  const scale = Math.min(1, MAX_PIXEL_RATIO / PixelRatio.get())
  // Svg truncates its size to whole points.
  const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) }
  return (
    <View style={{ ...size, transformOrigin: 'left top', transform: [{ scale: 1 / scale }] }}>
      <Svg {...size} viewBox={`0 0 ${size.width / scale} ${size.height / scale}`}>
        {children}
      </Svg>
    </View>
  )
}
