import { shareAsync } from 'expo-sharing'
import { createSharingService } from '../../services/sharing'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const { shareFile } = createSharingService()

test.each([
  ['pdf', 'application/pdf', 'com.adobe.pdf'],
  ['png', 'image/png', 'public.png'],
  ['csv', 'text/csv', 'public.comma-separated-values-text'],
  ['text', 'text/plain', 'public.plain-text'],
  ['zip', 'application/zip', 'public.zip-archive'],
  ['data', 'application/octet-stream', 'public.data'],
])('shares %s with a type for each platform', async (type, mimeType, UTI) => {
  await shareFile('file:///report', type)
  expect(shareAsync).toHaveBeenLastCalledWith('file:///report', { mimeType, UTI })
})

test('rejects an unknown type', async () => {
  await expect(shareFile('file:///report', 'doc')).rejects.toThrow('unknown type "doc"')
})

test('rejects when the share sheet cannot open', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed'))
  await expect(shareFile('file:///report', 'pdf')).rejects.toThrow('Another share request')
})
