import { useMemo } from 'react'
import { usePalette } from '../../../hooks/usePalette'
import { createArcGeometry } from '../../../utils/overlay/arcGeometry'
import ProjectedPath from './ProjectedPath'

const STROKE_WIDTH = 3.5
const BLOCKED_DASHES = [8, 5]

/** One sun or moon path: its own colour where it is seen, red and dashed where it is blocked. */
export default function ArcLayer({ view, arc, obstruction }) {
  const palette = usePalette()
  const { open, blocked } = useMemo(
    () => createArcGeometry(arc.points, obstruction),
    [arc, obstruction],
  )
  return (
    <>
      <ProjectedPath
        testID={`${arc.colorKey}-open`}
        view={view}
        vertexLists={open}
        stroke={palette[arc.colorKey]}
        strokeWidth={STROKE_WIDTH}
      />
      <ProjectedPath
        testID={`${arc.colorKey}-blocked`}
        view={view}
        vertexLists={blocked}
        stroke={palette.blocked}
        strokeWidth={STROKE_WIDTH}
        strokeDasharray={BLOCKED_DASHES}
      />
    </>
  )
}
