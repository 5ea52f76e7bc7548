import { memo } from 'react'
import {
  createCeilingGeometry,
  createSkylineGeometry,
} from '../../../utils/overlay/skylineGeometry'
import ArcLayer from './ArcLayer'
import PathCanvas from './PathCanvas'
import ShadeLayer from './ShadeLayer'

/** The shade and the arcs. Scrubbing the time does not re-render them. */
function SkyLines({ view, arcs, obstruction, isMapping }) {
  return (
    <PathCanvas viewport={view.viewport}>
      <ShadeLayer
        name="skyline"
        view={view}
        profile={obstruction.horizon}
        createGeometry={createSkylineGeometry}
        isMapping={isMapping}
      />
      {obstruction.ceiling && (
        <ShadeLayer
          name="overhang"
          view={view}
          profile={obstruction.ceiling}
          createGeometry={createCeilingGeometry}
          isMapping={isMapping}
        />
      )}
      {arcs.map((arc) => (
        <ArcLayer key={arc.colorKey} view={view} arc={arc} obstruction={obstruction} />
      ))}
    </PathCanvas>
  )
}

export default memo(SkyLines)
