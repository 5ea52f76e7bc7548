import BodyMarker from './BodyMarker'
import EdgePointer from './EdgePointer'

const BODY_ICONS = { sun: 'sunny', moon: 'moon' }

/** The sun and moon, and the pointers to whatever is off screen. */
export default function SkyMarkers({ view, bounds, bodies, mode, guidanceTarget }) {
  const isAligning = mode.panel === 'align'
  const risenBodies = bodies.filter((body) => body.elevationDeg > -1)
  return (
    <>
      {/* While aligning, a drawn sun would be mistaken for the real one. */}
      {!isAligning && bodies.map((body) => <BodyMarker key={body.name} view={view} body={body} />)}
      {mode.panel !== 'map' &&
        risenBodies.map((body) => (
          <EdgePointer
            key={body.name}
            testID={`${body.name}-pointer`}
            view={view}
            bounds={bounds}
            direction={body}
            icon={BODY_ICONS[body.name]}
            tone={body.colorKey}
          />
        ))}
      {guidanceTarget && (
        <EdgePointer
          testID="guidance-pointer"
          view={view}
          bounds={bounds}
          direction={guidanceTarget}
          icon="scan"
          tone="good"
        />
      )}
    </>
  )
}
