import { useMemo } from 'react'
import { usePalette } from '../../../hooks/usePalette'
import ProjectedPath from './ProjectedPath'

/** A skyline or an overhang: a thin line, or while it is being mapped a green line and its area. */
export default function ShadeLayer({ view, name, profile, createGeometry, isMapping }) {
  const palette = usePalette()
  const { outline, fill } = useMemo(() => createGeometry(profile), [createGeometry, profile])
  return (
    <>
      {isMapping && (
        <ProjectedPath view={view} vertexLists={fill} fill={palette.good} fillOpacity={0.26} />
      )}
      <ProjectedPath
        testID={`${name}-outline`}
        view={view}
        vertexLists={outline}
        stroke={isMapping ? palette.good : palette.primary}
        strokeWidth={isMapping ? 2.5 : 1.25}
      />
    </>
  )
}
