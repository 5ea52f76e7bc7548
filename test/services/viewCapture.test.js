import { PixelRatio, Platform } from 'react-native'
import { captureRef } from 'react-native-view-shot'
import { createViewCaptureService } from '../../services/viewCapture'

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }))

const viewRef = { current: {} }
const capturePng = () =>
  createViewCaptureService().capturePng(viewRef, { pixelWidth: 1080, pixelHeight: 1350 })

test('passes points on iOS and pixels on Android', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3)
  captureRef.mockResolvedValue('file:///tmp/1.png')
  await capturePng()
  const size = Platform.OS === 'ios' ? { width: 360, height: 450 } : { width: 1080, height: 1350 }
  expect(captureRef).toHaveBeenCalledWith(viewRef, expect.objectContaining(size))
})

test.each(['/tmp/1.png', 'file:///tmp/1.png'])('returns %s as a file URI', async (result) => {
  captureRef.mockResolvedValue(result)
  expect(await capturePng()).toBe('file:///tmp/1.png')
})

test('rejects when the view cannot be drawn', async () => {
  captureRef.mockRejectedValue(new Error('No view found'))
  await expect(capturePng()).rejects.toThrow('No view found')
})
