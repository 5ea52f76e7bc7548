import { act, screen, waitFor, within } from '@testing-library/react-native'
import { pressControl } from '../support/controls'
import {
  completeCapture,
  emitImageEvent,
  layOutCaptureView,
  renderExport,
  waitForSharedFile,
} from '../support/exportScreens'

const HIDDEN = { includeHiddenElements: true }

test.each([
  ['DE', { width: 595, height: 842 }],
  ['US', { width: 612, height: 792 }],
])('prints on the paper of region %s', async (regionCode, expectedSize) => {
  const { services } = await renderExport({ locale: { regionCode } })
  await pressControl('Share PDF')
  await waitForSharedFile(services)
  expect(services.print.documents[0]).toMatchObject(expectedSize)
})

test('embeds downscaled photos', async () => {
  const { services } = await renderExport({ photoCount: 12 })
  await pressControl('Share PDF')
  await waitForSharedFile(services)
  expect(services.images.requests.filter(({ width }) => width < 400)).toHaveLength(12)
})

test('marks a photo whose file is gone, and still exports', async () => {
  const { services, site } = await renderExport()
  await services.files.remove(site.photos[0].path)
  await pressControl('Share PDF')
  await waitForSharedFile(services)
  expect(services.print.documents[0].html).toContain('Photo missing')
})

test('leaves the coordinates out of the PDF on request', async () => {
  const { services } = await renderExport()
  await pressControl('Show exact coordinates', 'switch')
  await pressControl('Share PDF')
  await waitForSharedFile(services)
  expect(services.print.documents[0].html).not.toContain('105.000')
})

test('shares an image without coordinates by default', async () => {
  const { services } = await renderExport()
  await pressControl('Image', 'tab')
  await pressControl('Share image')
  const view = await layOutCaptureView()

  expect(within(view).getByText('Month by month', HIDDEN)).toBeOnTheScreen()
  expect(within(view).queryByText(/105\.000/, HIDDEN)).toBeNull()
  emitImageEvent(view, 'load')
  expect(await waitForSharedFile(services)).toMatchObject({ name: 'Garage roof.png', type: 'png' })
})

test('captures the image only after its photos have loaded or failed', async () => {
  const { services } = await renderExport()
  await pressControl('Image', 'tab')
  await pressControl('Share image')
  const view = await layOutCaptureView()
  await act(() => new Promise((resolve) => setTimeout(resolve, 300)))
  expect(services.viewCapture.captures).toEqual([])

  emitImageEvent(view, 'error')
  await waitForSharedFile(services)
  expect(services.viewCapture.captures).toEqual([{ pixelWidth: 1440, pixelHeight: 3600 }])
})

test('saves the image to the gallery and leaves no temporary file', async () => {
  const { services } = await renderExport()
  await pressControl('Image', 'tab')
  await pressControl('Save to gallery')
  await completeCapture()

  await screen.findByText('Saved to your gallery')
  expect(services.gallery.savedImages).toHaveLength(1)
  expect(await services.cacheFiles.listAllFiles()).toEqual([])
})

test('leads to the phone settings when the gallery is denied', async () => {
  const { services } = await renderExport()
  services.gallery.setDenied(true)
  await pressControl('Image', 'tab')
  await pressControl('Save to gallery')
  await completeCapture()

  await pressControl('Open phone settings')
  expect(services.appState.settingsOpenCount).toBe(1)
})

test.each([
  ['images', /photos could not be read/],
  ['print', /could not make the PDF/],
  ['sharing', /share sheet did not open/],
])('names a failure of %s, and succeeds on retry', async (serviceName, expectedMessage) => {
  const { services } = await renderExport()
  services[serviceName].setFailure(new Error('Native failure'))
  await pressControl('Share PDF')
  await screen.findByText(expectedMessage)

  services[serviceName].setFailure(null)
  await pressControl('Try again')
  expect(await waitForSharedFile(services)).toMatchObject({ type: 'pdf' })
})

test('removes the shared file when the screen closes', async () => {
  const { services } = await renderExport()
  await pressControl('Share PDF')
  await waitForSharedFile(services)
  await pressControl('Back')
  await waitFor(async () => expect(await services.cacheFiles.listAllFiles()).toEqual([]))
})
