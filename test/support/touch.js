import { fireEvent } from '@testing-library/react-native'

const SURFACE_ORIGIN = { x: 22, y: 140 }

/**
 * Drags through `points`, given relative to `surface`, without lifting the finger. As on Android,
 * only the first event's location is relative to the surface.
 */
export function dragFinger(surface, ...points) {
  const createEvent = ({ x, y }, location) => ({
    nativeEvent: { pageX: SURFACE_ORIGIN.x + x, pageY: SURFACE_ORIGIN.y + y, ...location },
  })
  const [start] = points
  fireEvent(
    surface,
    'responderGrant',
    createEvent(start, { locationX: start.x, locationY: start.y }),
  )
  for (const point of points) {
    fireEvent(surface, 'responderMove', createEvent(point, { locationX: 1, locationY: 1 }))
  }
}
