import { render, screen } from '@testing-library/react-native'
import { Path } from 'react-native-svg'
import DrawingView from '../../components/DrawingView'

const DASHED_PATH = { type: 'path', d: 'M0 0L9 9', strokeWidth: 2, strokeDasharray: '4 5' }

function isViewReused(changes) {
  const createView = (shape) => <DrawingView drawing={{ width: 9, height: 9, shapes: [shape] }} />
  render(createView(DASHED_PATH))
  const { instance } = screen.UNSAFE_getByType(Path)
  screen.rerender(createView({ ...DASHED_PATH, ...changes }))
  return screen.UNSAFE_getByType(Path).instance === instance
}

test.each(['strokeDasharray', 'strokeWidth'])(
  'a shape that loses %s gets a new view, because iOS would keep the old value',
  (attributeName) => {
    expect(isViewReused({ [attributeName]: undefined })).toBe(false)
  },
)

test('a shape whose path data changes keeps its view', () => {
  expect(isViewReused({ d: 'M0 9L9 0' })).toBe(true)
})
