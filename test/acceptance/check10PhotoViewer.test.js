import { screen, within } from '@testing-library/react-native'
import { emitLayout, renderPhotoViewer } from '../support/exportScreens'

test('Acceptance check 10: tapping a photo in the report opens it full size', async () => {
  const { services, site } = await renderPhotoViewer({ photoCount: 3, photoNumber: 2 })
  const pager = screen.getByTestId('photo-pager')
  emitLayout(screen.getByTestId('photo-area'), { width: 390, height: 560 })

  expect(screen.getByText('Photo 2 of 3')).toBeOnTheScreen()
  const image = within(pager).getByLabelText(/^Photo 2, facing 210°/)
  expect(image.props.source).toEqual([{ uri: services.files.getUri(site.photos[1].path) }])
  expect(within(pager).getAllByTestId('photo-frame')[0]).toHaveStyle({ width: 390, height: 520 })
})
