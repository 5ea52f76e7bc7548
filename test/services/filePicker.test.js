import { getDocumentAsync } from 'expo-document-picker'
import { createFilePickerService } from '../../services/filePicker'
import { createCacheFilesService } from '../../services/files'
import { listNativeFiles, writeNativeFile } from './support/nativeImages'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

const cacheFiles = createCacheFilesService()
const { pickFile } = createFilePickerService({ cacheFiles, createId: () => 'id-1' })

test('moves the copy to a path that does not depend on its name, and measures it', async () => {
  const uri = writeNativeFile(Uint8Array.of(1, 2))
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: '../roof.hor' }] })
  expect(await pickFile()).toEqual({ name: '../roof.hor', sizeBytes: 2, path: 'picked/id-1' })
  expect([...(await cacheFiles.readBytes('picked/id-1'))]).toEqual([1, 2])
  expect(listNativeFiles()).toEqual([])
})

test('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })
  expect(await pickFile()).toBeNull()
})

test('rejects when the picker fails', async () => {
  getDocumentAsync.mockRejectedValue(new Error('Failed to copy'))
  await expect(pickFile()).rejects.toThrow('Failed to copy')
})
