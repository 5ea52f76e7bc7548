import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated'
import { Path } from 'react-native-svg'
import { usePalette } from '../../../hooks/usePalette'
import { projectPolygons, projectPolylines } from '../../../utils/overlay/pathProjection'

const AnimatedPath = Animated.createAnimatedComponent(Path)
const OUTLINE_WIDTH = 2

// A valid path that draws nothing.
const EMPTY_PATH_DATA = 'M0 0'

/**
 * Vertex lists, projected on the UI thread: an outlined line with `stroke`, or an area with `fill`.
 * `view` is { matrix (a shared value), viewport }.
 */
export default function ProjectedPath({ view, vertexLists, fill, strokeWidth, ...pathProps }) {
  const palette = usePalette()
  const { matrix, viewport } = view
  const project = fill ? projectPolygons : projectPolylines
  const pathData = useDerivedValue(() => {
    const currentMatrix = matrix.get()
    return (currentMatrix && project(currentMatrix, viewport, vertexLists)) || EMPTY_PATH_DATA
  })
  const animatedProps = useAnimatedProps(() => ({ d: pathData.get() }))

  if (fill) return <AnimatedPath animatedProps={animatedProps} fill={fill} {...pathProps} />
  const lineProps = { animatedProps, fill: 'none', strokeLinejoin: 'round' }
  return (
    <>
      <AnimatedPath
        {...lineProps}
        stroke={palette.outline}
        strokeOpacity={0.7}
        strokeWidth={strokeWidth + OUTLINE_WIDTH}
      />
      <AnimatedPath {...lineProps} strokeWidth={strokeWidth} {...pathProps} />
    </>
  )
}
