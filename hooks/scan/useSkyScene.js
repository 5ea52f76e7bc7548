import { useDeferredValue, useMemo } from 'react'
import { getMoonPhase } from '../../utils/astronomy/moonPhase'
import { getMoonPosition, getSunPosition } from '../../utils/astronomy/positions'
import { getMoonPath } from '../../utils/astronomy/skyPaths'
import { getSunArcs } from '../../utils/astronomy/sunArcs'
import { MS_PER_MINUTE } from '../../utils/calendar'

// The moon's pass is searched again only this often, in scrubbed or real time.
const MOON_PATH_STEP_MS = 10 * MS_PER_MINUTE

/**
 * What is in the sky at `time` (useScanTime): `arcs` in drawing order, and `bodies` at their
 * geometric directions, the sun first. The moon and `moonArc` are present with `isMoonVisible`.
 */
export function useSkyScene({ location, time: { date, localDate }, isMoonVisible }) {
  const sunArcs = useMemo(() => getSunArcs(location, localDate), [location, localDate])
  const moonTimeMs = useDeferredValue(
    isMoonVisible ? Math.round(date / MOON_PATH_STEP_MS) * MOON_PATH_STEP_MS : null,
  )
  const moonArc = useMemo(
    () =>
      moonTimeMs === null
        ? null
        : { colorKey: 'moonArc', ...getMoonPath(new Date(moonTimeMs), location) },
    [moonTimeMs, location],
  )
  const arcs = useMemo(() => (moonArc ? [...sunArcs, moonArc] : sunArcs), [sunArcs, moonArc])

  const bodies = useMemo(() => {
    const sun = { name: 'sun', colorKey: 'todayArc', ...getSunPosition(date, location) }
    if (!isMoonVisible) return [sun]
    const phase = getMoonPhase(date, location)
    return [sun, { name: 'moon', colorKey: 'moonArc', phase, ...getMoonPosition(date, location) }]
  }, [location, date, isMoonVisible])

  return { arcs, moonArc, bodies }
}
