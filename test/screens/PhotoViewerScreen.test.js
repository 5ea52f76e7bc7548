import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { pressControl } from '../support/controls'
import {
  emitImageEvent,
  layOutCaptureView,
  renderPhotoViewer,
  waitForSharedFile,
} from '../support/exportScreens'

function countOverlayPaths(view = screen.getByTestId('photo-pager')) {
  return view.findAll((node) => node.type === 'RNSVGPath').length
}

test('follows a swipe to the next photo', async () => {
  await renderPhotoViewer()
  fireEvent.scroll(screen.getByTestId('photo-pager'), {
    nativeEvent: {
      contentOffset: { x: 390, y: 0 },
      contentSize: { width: 780, height: 560 },
      layoutMeasurement: { width: 390, height: 560 },
    },
  })
  expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen()
})

test('jumps to a photo through its thumbnail', async () => {
  await renderPhotoViewer({ photoCount: 5 })
  await pressControl('Show photo 4')
  expect(await screen.findByText('Photo 4 of 5')).toBeOnTheScreen()
})

test('does not swipe while a photo is zoomed', async () => {
  await renderPhotoViewer()
  const pager = screen.getByTestId('photo-pager')
  const [frame] = within(pager).getAllByTestId('photo-frame')

  fireEvent(frame, 'doubleTap', 'ZOOM_IN')
  expect(pager).toHaveProp('scrollEnabled', false)
  fireEvent(frame, 'resetAnimationEnd', true)
  expect(pager).toHaveProp('scrollEnabled', true)
})

test('switches the overlay off', async () => {
  await renderPhotoViewer()
  expect(countOverlayPaths()).toBeGreaterThan(0)
  await pressControl('Sun paths', 'switch')
  expect(countOverlayPaths()).toBe(0)
})

test('shares the current photo with its overlay', async () => {
  const { services } = await renderPhotoViewer({ photoNumber: 2 })
  await pressControl('Share')
  const view = await layOutCaptureView()
  expect(countOverlayPaths(view)).toBeGreaterThan(0)
  emitImageEvent(view, 'load')
  expect(await waitForSharedFile(services)).toMatchObject({ name: 'Garage roof photo 2.png' })
})

test('keeps the photo when the deletion is cancelled', async () => {
  await renderPhotoViewer()
  await pressControl('Delete')
  await pressControl('Cancel')
  expect(screen.getByText('Photo 1 of 2')).toBeOnTheScreen()
})

test('deletes the photo and its file, and shows the one before', async () => {
  const { services, site } = await renderPhotoViewer({ photoNumber: 2 })
  await pressControl('Delete')
  await pressControl('Delete photo')
  expect(await screen.findByText('Photo 1 of 1')).toBeOnTheScreen()
  await waitFor(async () => expect(await services.files.exists(site.photos[1].path)).toBe(false))
})

test('returns to the report after the last photo is deleted', async () => {
  await renderPhotoViewer({ photoCount: 1 })
  await pressControl('Delete')
  await pressControl('Delete photo')
  expect(await screen.findByText('No photos yet')).toBeOnTheScreen()
})

test('explains a missing file, which can be deleted but not shared', async () => {
  await renderPhotoViewer({ photoCount: 1 })
  emitImageEvent(screen.getByTestId('photo-pager'), 'error')
  expect(await screen.findByText('This photo is missing')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled()
  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled()
})
