import { useCallback, useEffect, useRef } from 'react'
import { createFakePermission } from '../../test/fakes/fakePermission'
import { createTemporaryFile } from '../../test/fakes/memoryFiles'
import { renderJpeg } from './canvasImages'
import PanoramaPreview from './PanoramaPreview'
import { FOCAL_LENGTH_35_MM, getPhotoFraming } from './photoFraming'

const FRAME_LONG_SIDE_PX = 160
const PHOTO_LONG_SIDE_PX = 1024
const EXPOSURE_DURATION_MS = 120

export function createSimulatedCamera(world, disk) {
  let previewSize = null

  function Preview({ style, onReady }) {
    const onReadyRef = useRef(onReady)
    const handleResize = useCallback((size) => {
      const isFirstLayout = previewSize === null
      previewSize = size
      if (isFirstLayout) onReadyRef.current?.()
    }, [])
    useEffect(
      () => () => {
        previewSize = null
      },
      [],
    )
    return <PanoramaPreview world={world} style={style} onResize={handleResize} />
  }

  async function takePicture(longSidePx, onCaptured) {
    await new Promise((resolve) => setTimeout(resolve, EXPOSURE_DURATION_MS))
    if (!previewSize) throw new Error('Cannot capture: the camera preview is not mounted')
    const { platform, panorama } = world.getSettings()
    const framing = getPhotoFraming({ platform, pose: world.getPose(), previewSize, longSidePx })
    onCaptured?.()
    return { ...framing.viewport, jpegBytes: await renderJpeg(panorama, framing) }
  }

  return {
    ...createFakePermission(),
    Preview,
    async captureFrame({ onCaptured } = {}) {
      const { jpegBytes } = await takePicture(FRAME_LONG_SIDE_PX, onCaptured)
      return { jpegBytes }
    },
    async capturePhoto() {
      const { jpegBytes, width, height } = await takePicture(PHOTO_LONG_SIDE_PX)
      return { uri: createTemporaryFile(disk, 'jpg', jpegBytes), width, height }
    },
    readFocalLength35Mm: async () => FOCAL_LENGTH_35_MM,
  }
}
