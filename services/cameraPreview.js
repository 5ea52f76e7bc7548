import { CameraView } from 'expo-camera'
import { useEffect, useRef } from 'react'
import { Platform } from 'react-native'

/**
 * The size is the preview's too, and a change restarts the camera, so frames and photos share one.
 * Both are 4:3, as utils/orientation/fieldOfView.js assumes; iOS has no 4:3 preset between 640x480
 * and the full sensor. The default lens is the wide one, and `selectedLens` would need its
 * localized name.
 */
const PICTURE_SIZE = Platform.select({ ios: 'Photo', android: '2048x1536' })

/** Returns the preview component, and access to the camera view that it has mounted. */
export function createCameraPreview() {
  let readyView = null
  let resolveView = null

  function Preview({ style, onReady, onError }) {
    const viewRef = useRef(null)

    useEffect(() => {
      const view = viewRef.current
      return () => {
        if (readyView === view) readyView = null
      }
    }, [])

    function handleReady() {
      readyView = viewRef.current
      resolveView?.(readyView)
      onReady?.()
    }

    return (
      <CameraView
        ref={viewRef}
        style={style}
        facing="back"
        pictureSize={PICTURE_SIZE}
        animateShutter={false}
        onCameraReady={handleReady}
        onMountError={({ message }) => onError?.(new Error(message))}
      />
    )
  }

  /** Supports one caller at a time. On Android, a capture before this resolves never settles. */
  async function waitForReadyView() {
    return readyView ?? new Promise((resolve) => (resolveView = resolve))
  }

  return { Preview, waitForReadyView }
}
