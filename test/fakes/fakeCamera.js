import { createElement, useEffect } from 'react'
import { createFakePermission } from './fakePermission'
import { createTemporaryFile } from './memoryFiles'
import { createSampleJpeg } from './sampleImages'

export function createFakeCamera(disk) {
  let previewCount = 0
  let failure = null
  let previewFailure = null
  let focalLength35Mm = 26
  let getFrameBytes = createSampleJpeg

  function Preview({ style, onReady, onError }) {
    useEffect(() => {
      previewCount += 1
      if (previewFailure) onError?.(previewFailure)
      else onReady?.()
      return () => {
        previewCount -= 1
      }
      // The native view reports once per mount, whatever the identity of its callbacks.
      // eslint-disable-next-line react-hooks/exhaustive-deps
    }, [])
    return createElement('CameraPreview', { style, testID: 'camera-preview' })
  }

  const camera = {
    ...createFakePermission(),
    Preview,
    async captureFrame({ onCaptured } = {}) {
      if (failure) throw failure
      camera.frameCount += 1
      const jpegBytes = await getFrameBytes()
      onCaptured?.()
      return { jpegBytes }
    },
    async capturePhoto() {
      if (failure) throw failure
      camera.photoCount += 1
      const uri = createTemporaryFile(disk, 'jpg', createSampleJpeg(48, 64))
      return { uri, width: 1536, height: 2048 }
    },
    readFocalLength35Mm: async () => focalLength35Mm,

    frameCount: 0,
    photoCount: 0,
    isRunning: () => previewCount > 0,
    /** `getBytes()` returns the JPEG of the next frame, or a promise of it. */
    setFrameSource(getBytes) {
      getFrameBytes = getBytes
    },
    setFocalLength35Mm(value) {
      focalLength35Mm = value
    },
    /** Captures reject with `error` until it is reset to null. */
    setFailure(error) {
      failure = error
    },
    setPreviewFailure(error) {
      previewFailure = error
    },
  }
  return camera
}
