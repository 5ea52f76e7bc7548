import { printToFileAsync } from 'expo-print'
import { createPrintService } from '../../services/print'

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))

const A4_DOCUMENT = { html: '<!DOCTYPE html>', width: 595.28, height: 841.89 }
const { createPdf } = createPrintService()

afterEach(() => jest.useRealTimers())

test('prints at whole points and independently of the system font size', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///Print/1.pdf', numberOfPages: 2 })
  expect(await createPdf(A4_DOCUMENT)).toBe('file:///Print/1.pdf')
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<!DOCTYPE html>',
    width: 595,
    height: 842,
    textZoom: 100,
  })
})

test('rejects a result without a file', async () => {
  printToFileAsync.mockResolvedValue({})
  await expect(createPdf(A4_DOCUMENT)).rejects.toThrow('no uri')
})

test('rejects when the web view never finishes', async () => {
  jest.useFakeTimers()
  printToFileAsync.mockReturnValue(new Promise(() => {}))
  const assertion = expect(createPdf(A4_DOCUMENT)).rejects.toThrow('timed out')
  await jest.advanceTimersByTimeAsync(60_000)
  await assertion
})
