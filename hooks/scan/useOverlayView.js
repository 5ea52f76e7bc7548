import { useMemo } from 'react'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'
import { createViewport } from '../../utils/orientation/fieldOfView'
import { useLayoutSize } from '../useLayoutSize'
import { useDisplayedMatrix } from './useDisplayedMatrix'

const INITIAL_TOP_HEIGHT = 60
const INITIAL_PANEL_SIZE = { height: 200 }

/**
 * `view` is what the overlay projects through: the `matrix` shared value and the `viewport`.
 * `bounds` is the area between the controls. The handlers measure the screen and those controls.
 */
export function useOverlayView({ tracker, focalLength35Mm }) {
  const insets = useSafeAreaInsets()
  const [{ width, height }, handleScreenLayout] = useLayoutSize(useSafeAreaFrame())
  const [top, handleTopLayout] = useLayoutSize({ height: insets.top + INITIAL_TOP_HEIGHT })
  const [panel, handlePanelLayout] = useLayoutSize(INITIAL_PANEL_SIZE)
  const matrix = useDisplayedMatrix(tracker)
  const viewport = useMemo(
    () => createViewport({ width, height }, focalLength35Mm),
    [width, height, focalLength35Mm],
  )
  const view = useMemo(() => ({ matrix, viewport }), [matrix, viewport])
  const bounds = useMemo(
    () => ({
      left: 0,
      right: width,
      top: top.height,
      bottom: height - panel.height,
    }),
    [width, height, top.height, panel.height],
  )

  return {
    view,
    bounds,
    panelHeight: panel.height,
    handleScreenLayout,
    handleTopLayout,
    handlePanelLayout,
  }
}
