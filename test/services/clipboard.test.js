import { setStringAsync } from 'expo-clipboard'
import { createClipboardService } from '../../services/clipboard'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }))

test('copies the text', async () => {
  await createClipboardService().copyText('48.140, 11.580')
  expect(setStringAsync).toHaveBeenCalledWith('48.140, 11.580')
})

test('rejects when the clipboard is unavailable', async () => {
  setStringAsync.mockRejectedValue(new Error('Clipboard unavailable'))
  await expect(createClipboardService().copyText('text')).rejects.toThrow('unavailable')
})
