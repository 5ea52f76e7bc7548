import { render, screen } from '@testing-library/react-native'
import { PixelRatio } from 'react-native'
import Svg from 'react-native-svg'
import PathCanvas from '../../components/scan/overlay/PathCanvas'

const VIEWPORT = { width: 411.4, height: 914.3 }

function renderCanvas(pixelRatio) {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio)
  render(<PathCanvas viewport={VIEWPORT} />)
  const { width, height, viewBox } = screen.UNSAFE_getByType(Svg).props
  const [{ scale }] = screen.root.props.style.transform
  return { width, height, viewBox: viewBox.split(' ').map(Number), scale }
}

test.each([1, 2.625, 3])('at a pixel ratio of %s, a path unit is one point', (pixelRatio) => {
  const { width, height, viewBox, scale } = renderCanvas(pixelRatio)

  expect(viewBox).toEqual([0, 0, expect.closeTo(width * scale), expect.closeTo(height * scale)])
  expect(width * scale).toBeGreaterThanOrEqual(VIEWPORT.width)
  expect(height * scale).toBeGreaterThanOrEqual(VIEWPORT.height)
})

test('a dense screen is rasterized at 1.5 pixels per point', () => {
  expect((3 * renderCanvas(3).width) / VIEWPORT.width).toBeCloseTo(1.5)
})
