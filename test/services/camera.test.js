import { act, render, screen } from '@testing-library/react-native'
import { Camera, CameraView } from 'expo-camera'
import { ImageManipulator } from 'expo-image-manipulator'
import { Platform } from 'react-native'
import { createCameraService } from '../../services/camera'
import {
  createManipulatorContext,
  listNativeFiles,
  removeNativeFiles,
  writeNativeFile,
} from './support/nativeImages'

jest.mock('expo-camera', () => {
  class MockCameraView extends require('react').Component {
    takePictureAsync() {}
    render() {
      return null
    }
  }
  return {
    CameraView: MockCameraView,
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  }
})
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))

const CAPTURE_TIMEOUT_MS = 6000
const takePicture = jest.spyOn(CameraView.prototype, 'takePictureAsync')
const createPicture = (width = 3024, height = 4032) => ({ width, height, release: jest.fn() })
const getPreviewProps = () => screen.UNSAFE_getByType(CameraView).props
const getContext = () => ImageManipulator.manipulate.mock.results[0].value

function mountCamera({ isReady = true, ...props } = {}) {
  const camera = createCameraService()
  render(<camera.Preview {...props} />)
  if (isReady) act(() => getPreviewProps().onCameraReady())
  return camera
}

/** Makes the next native capture pending, and returns the function that resolves it. */
function deferNextPicture() {
  let resolvePicture
  takePicture.mockReturnValueOnce(new Promise((resolve) => (resolvePicture = resolve)))
  return resolvePicture
}

async function expectTimeout(promise) {
  const assertion = expect(promise).rejects.toThrow('timed out after 6000 ms')
  await jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS)
  await assertion
}

beforeEach(() => {
  jest.useFakeTimers()
  removeNativeFiles()
  takePicture.mockReset().mockImplementation(async () => createPicture())
  ImageManipulator.manipulate.mockReset().mockImplementation(createManipulatorContext)
})
afterEach(() => jest.useRealTimers())

describe('permission', () => {
  test.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: true }, 'denied'],
    [{ status: 'denied', canAskAgain: false }, 'blocked'],
  ])('maps %j to %s', async (response, expected) => {
    Camera.getCameraPermissionsAsync.mockResolvedValue(response)
    Camera.requestCameraPermissionsAsync.mockResolvedValue(response)
    const camera = createCameraService()
    expect(await camera.getPermission()).toBe(expected)
    expect(await camera.requestPermission()).toBe(expected)
  })
})

describe('Preview', () => {
  test('shows the rear camera in 4:3, without letterboxing or a shutter animation', () => {
    mountCamera()
    const pictureSize = Platform.OS === 'ios' ? 'Photo' : '2048x1536'
    expect(getPreviewProps()).toMatchObject({ facing: 'back', animateShutter: false, pictureSize })
    expect(getPreviewProps().ratio).toBeUndefined()
  })

  test('reports readiness and a mount error', () => {
    const [onReady, onError] = [jest.fn(), jest.fn()]
    mountCamera({ onReady, onError })
    getPreviewProps().onMountError({ message: 'Camera in use' })
    expect(onReady).toHaveBeenCalledTimes(1)
    expect(onError).toHaveBeenCalledWith(new Error('Camera in use'))
  })
})

describe('captureFrame', () => {
  test('returns the bytes of a silent 160-pixel frame and leaves no file', async () => {
    const { jpegBytes } = await mountCamera().captureFrame()
    expect([...jpegBytes]).toEqual([0xff, 0xd8, 0xff])
    expect(takePicture).toHaveBeenCalledWith({
      pictureRef: true,
      shutterSound: false,
      quality: 0.9,
    })
    expect(getContext().sizes.at(-1)).toEqual({ width: 120, height: 160 })
    expect(listNativeFiles()).toEqual([])
  })

  test('shrinks by at most half per step on Android, and in one step on iOS', async () => {
    await mountCamera().captureFrame()
    const expectedHeights = Platform.OS === 'android' ? [2560, 1280, 640, 320, 160] : [160]
    expect(getContext().sizes.map(({ height }) => height)).toEqual(expectedHeights)
  })

  test('calls onCaptured before the downscale', async () => {
    const onCaptured = jest.fn(() => ImageManipulator.manipulate.mock.calls.length)
    await mountCamera().captureFrame({ onCaptured })
    expect(onCaptured).toHaveReturnedWith(0)
  })

  test('releases the picture, the context and the image when saving fails', async () => {
    const picture = createPicture()
    const context = createManipulatorContext(picture)
    context.image.saveAsync.mockRejectedValue(new Error('No space left'))
    takePicture.mockResolvedValue(picture)
    ImageManipulator.manipulate.mockReturnValue(context)
    await expect(mountCamera().captureFrame()).rejects.toThrow('No space left')
    for (const object of [picture, context, context.image]) {
      expect(object.release).toHaveBeenCalledTimes(1)
    }
  })

  test('waits until the camera is ready', async () => {
    const frame = mountCamera({ isReady: false }).captureFrame()
    await jest.advanceTimersByTimeAsync(1000)
    expect(takePicture).not.toHaveBeenCalled()
    act(() => getPreviewProps().onCameraReady())
    await expect(frame).resolves.toHaveProperty('jpegBytes')
  })

  test('rejects after the preview is unmounted', async () => {
    const camera = mountCamera()
    screen.unmount()
    await expectTimeout(camera.captureFrame())
    expect(takePicture).not.toHaveBeenCalled()
  })

  test('rejects when the view returns no picture', async () => {
    takePicture.mockResolvedValue(undefined)
    await expect(mountCamera().captureFrame()).rejects.toThrow('unmounted')
  })

  test('keeps one capture in flight', async () => {
    const camera = mountCamera()
    const resolvePicture = deferNextPicture()
    const captures = Promise.all([camera.captureFrame(), camera.capturePhoto()])
    await jest.advanceTimersByTimeAsync(1000)
    expect(takePicture).toHaveBeenCalledTimes(1)
    resolvePicture(createPicture())
    await captures
    expect(takePicture).toHaveBeenCalledTimes(2)
  })

  test('recovers from a timeout and releases the late picture', async () => {
    const camera = mountCamera()
    const resolvePicture = deferNextPicture()
    await expectTimeout(camera.captureFrame())
    const latePicture = createPicture()
    resolvePicture(latePicture)
    await expect(camera.captureFrame()).resolves.toHaveProperty('jpegBytes')
    expect(latePicture.release).toHaveBeenCalledTimes(1)
  })
})

describe('capturePhoto', () => {
  test.each([
    ['cropped', [1863, 4032], { width: 946, height: 2048 }],
    ['sideways', [4032, 3024], { width: 2048, height: 1536 }],
    ['small', [960, 1280], { width: 960, height: 1280 }],
  ])('limits a %s picture to 2048 pixels in one file', async (_name, size, expected) => {
    takePicture.mockResolvedValue(createPicture(...size))
    const photo = await mountCamera().capturePhoto()
    expect(photo).toEqual({ uri: listNativeFiles()[0].uri, ...expected })
    expect(listNativeFiles()).toHaveLength(1)
  })

  test('requests no EXIF, which would keep GPS tags and unrotated pixels', async () => {
    await mountCamera().capturePhoto()
    expect(takePicture).toHaveBeenCalledWith({
      pictureRef: true,
      shutterSound: true,
      quality: 0.85,
    })
  })
})

describe('readFocalLength35Mm', () => {
  test.each([
    [{ FocalLenIn35mmFilm: 24 }, 24],
    [{ FocalLengthIn35mmFilm: 27 }, 27],
    [{ FocalLengthIn35mmFilm: 0 }, null],
    [undefined, null],
  ])('reads %j as %s and deletes the file', async (exif, expected) => {
    takePicture.mockResolvedValue({ uri: writeNativeFile(), exif })
    expect(await mountCamera().readFocalLength35Mm()).toBe(expected)
    expect(listNativeFiles()).toEqual([])
  })

  test('takes no second picture once the value is known', async () => {
    takePicture.mockResolvedValue({ uri: writeNativeFile(), exif: { FocalLenIn35mmFilm: 24 } })
    const camera = mountCamera()
    await camera.readFocalLength35Mm()
    expect(await camera.readFocalLength35Mm()).toBe(24)
    expect(takePicture).toHaveBeenCalledTimes(1)
  })

  test('resolves to null on a timeout and deletes the late file', async () => {
    const resolvePicture = deferNextPicture()
    const focalLength = mountCamera().readFocalLength35Mm()
    await jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS)
    expect(await focalLength).toBeNull()
    resolvePicture({ uri: writeNativeFile(), exif: {} })
    await jest.advanceTimersByTimeAsync(0)
    expect(listNativeFiles()).toEqual([])
  })
})
