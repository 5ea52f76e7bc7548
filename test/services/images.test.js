import { ImageManipulator } from 'expo-image-manipulator'
import { createImagesService } from '../../services/images'
import { createManipulatorContext, listNativeFiles } from './support/nativeImages'

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))

const PHOTO_URI = 'file:///photo.jpg'
let context

beforeEach(() => {
  context = createManipulatorContext(PHOTO_URI)
  ImageManipulator.manipulate.mockReturnValue(context)
})

test('resizes to whole pixels, returns base64 and leaves no file', async () => {
  const size = { width: 300.4, height: 399.6 }
  expect(await createImagesService().readResizedBase64(PHOTO_URI, size)).toBe('/9j/')
  expect(context.sizes).toEqual([{ width: 300, height: 400 }])
  expect(listNativeFiles()).toEqual([])
})

test('rejects for an unreadable photo and releases the context', async () => {
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'))
  const result = createImagesService().readResizedBase64(PHOTO_URI, { width: 3, height: 4 })
  await expect(result).rejects.toThrow('Could not load')
  expect(context.release).toHaveBeenCalledTimes(1)
})
