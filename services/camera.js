import { Camera } from 'expo-camera'
import { File } from 'expo-file-system'
import { Platform } from 'react-native'
import { createTaskQueue } from '../store/taskQueue'
import { createCameraPreview } from './cameraPreview'
import { consumeTemporaryFile, saveResizedJpeg } from './images'
import { createPermissionMethods } from './permissions'
import { limitDuration } from './timeout'

const CAPTURE_TIMEOUT_MS = 6000
const FRAME = { longSidePx: 160, quality: 0.9, shutterSound: false }
const PHOTO = { longSidePx: 2048, quality: 0.85, shutterSound: true }
const FOCAL_LENGTH_RANGE_MM = { min: 12, max: 60 }

/**
 * The sizes through which `picture` shrinks to `longSidePx`. Android's resize is one bilinear step,
 * which skips thin branches beyond a factor of 2, so there the picture is halved repeatedly.
 */
function listResizeSteps(picture, longSidePx) {
  const scale = longSidePx / Math.max(picture.width, picture.height)
  if (scale >= 1) return []
  const size = {
    width: Math.round(picture.width * scale),
    height: Math.round(picture.height * scale),
  }
  const hasIntermediateStep = Platform.OS === 'android' && scale < 0.5
  return [...(hasIntermediateStep ? listResizeSteps(picture, 2 * longSidePx) : []), size]
}

/** Apple's EXIF dictionary has the shorter key. An absent value can also be stored as 0. */
function parseFocalLength(exif) {
  const focalLengthMm = Number(exif?.FocalLenIn35mmFilm ?? exif?.FocalLengthIn35mmFilm)
  const { min, max } = FOCAL_LENGTH_RANGE_MM
  return focalLengthMm >= min && focalLengthMm <= max ? focalLengthMm : null
}

/**
 * Both platforms turn a picture by the phone's physical orientation, although the app is locked to
 * portrait: one taken sideways is wider than it is high.
 */
export function createCameraService() {
  const { Preview, waitForReadyView } = createCameraPreview()
  // iOS rejects a capture while another is in flight.
  const enqueueCapture = createTaskQueue()
  let focalLength35Mm = null

  async function takePicture(options, onLateResult) {
    const view = await limitDuration(waitForReadyView(), {
      operationName: 'Starting the camera',
      timeoutMs: CAPTURE_TIMEOUT_MS,
    })
    const picture = await limitDuration(view.takePictureAsync(options), {
      operationName: 'takePictureAsync',
      timeoutMs: CAPTURE_TIMEOUT_MS,
      onLateResult,
    })
    if (!picture) throw new Error('takePictureAsync returned nothing: the preview is unmounted')
    return picture
  }

  /** A picture reference has no file and no EXIF, so neither a full-size file nor GPS tags remain. */
  function captureJpeg({ longSidePx, quality, shutterSound }, onCaptured) {
    return enqueueCapture(async () => {
      const options = { pictureRef: true, quality, shutterSound }
      const picture = await takePicture(options, (latePicture) => latePicture.release())
      try {
        onCaptured?.()
        return await saveResizedJpeg(picture, listResizeSteps(picture, longSidePx), quality)
      } finally {
        picture.release()
      }
    })
  }

  async function captureExif() {
    const deleteFile = ({ uri }) => new File(uri).delete()
    const picture = await takePicture({ exif: true, quality: 0.1, shutterSound: false }, deleteFile)
    deleteFile(picture)
    return picture.exif
  }

  return {
    ...createPermissionMethods(
      Camera.getCameraPermissionsAsync,
      Camera.requestCameraPermissionsAsync,
    ),
    Preview,
    capturePhoto: () => captureJpeg(PHOTO),

    async captureFrame({ onCaptured } = {}) {
      const { uri } = await captureJpeg(FRAME, onCaptured)
      return { jpegBytes: await consumeTemporaryFile(uri, (file) => file.bytes()) }
    },

    async readFocalLength35Mm() {
      focalLength35Mm ??= await enqueueCapture(captureExif).then(parseFocalLength, () => null)
      return focalLength35Mm
    },
  }
}
