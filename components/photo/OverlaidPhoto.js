import { Image } from 'expo-image'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useServices } from '../../hooks/useServices'
import DrawingView from '../DrawingView'

const FRAME_STYLE = { overflow: 'hidden', justifyContent: 'center' }

/**
 * A scan photo under its `overlay` drawing, or `fallback` when its file cannot be loaded.
 * `onSettled(photoId, isLoaded)` reports either outcome. Other props go to the image.
 */
export default function OverlaidPhoto({
  photo,
  overlay,
  style,
  fallback,
  onSettled,
  ...imageProps
}) {
  const { files } = useServices()
  const [isMissing, setIsMissing] = useState(false)

  function handleError() {
    setIsMissing(true)
    onSettled?.(photo.id, false)
  }

  if (isMissing) return <View style={[FRAME_STYLE, style]}>{fallback}</View>
  return (
    <View testID="photo-frame" style={[FRAME_STYLE, style]}>
      <Image
        testID="scan-photo"
        source={{ uri: files.getUri(photo.path) }}
        contentFit="cover"
        loading="eager"
        style={StyleSheet.absoluteFill}
        onLoad={() => onSettled?.(photo.id, true)}
        onError={handleError}
        {...imageProps}
      />
      {overlay && <DrawingView drawing={overlay} style={{ pointerEvents: 'none' }} />}
    </View>
  )
}
