import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import DrawingView from '../DrawingView'
import StoredPhoto from '../StoredPhoto'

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
  const [isMissing, setIsMissing] = useState(false)

  function handleError() {
    setIsMissing(true)
    onSettled?.(photo.id, false)
  }

  if (isMissing) return <View style={[FRAME_STYLE, style]}>{fallback}</View>
  return (
    <View testID="photo-frame" style={[FRAME_STYLE, style]}>
      <StoredPhoto
        testID="scan-photo"
        path={photo.path}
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
