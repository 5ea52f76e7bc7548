import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { createGalleryService } from '../../services/gallery'

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}))

const { saveImage } = createGalleryService()

beforeEach(() => {
  jest.resetAllMocks()
  requestPermissionsAsync.mockResolvedValue({ granted: true })
})

test('saves with write-only access and no album', async () => {
  expect(await saveImage('file:///card.png')).toBe('saved')
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, [])
  expect(Asset.create).toHaveBeenCalledWith('file:///card.png')
})

test('encodes the characters that hide the extension from Android', async () => {
  await saveImage('file:///12%20High%20St,%20A+B.png')
  expect(Asset.create).toHaveBeenCalledWith('file:///12%20High%20St%2C%20A%2BB.png')
})

test('saves nothing when access is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false })
  expect(await saveImage('file:///card.png')).toBe('denied')
  expect(Asset.create).not.toHaveBeenCalled()
})

test('rejects when the library cannot store the image', async () => {
  Asset.create.mockRejectedValue(new Error('No space left'))
  await expect(saveImage('file:///card.png')).rejects.toThrow('No space left')
})
