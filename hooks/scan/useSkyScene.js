import { useMemo } from 'react'
import { getMoonPhase } from '../../utils/astronomy/moonPhase'
import { getMoonPosition, getSunPosition } from '../../utils/astronomy/positions'
import { getSunArcs } from '../../utils/astronomy/sunArcs'
import { listMoonArcs, selectMoonArc } from '../../utils/overlay/moonArcs'

/**
 * What is in the sky at `time` (useScanTime): `arcs` in drawing order, and `bodies` at their
 * geometric directions, the sun first. The moon and `moonArc` are present with `isMoonVisible`.
 */
export function useSkyScene({ location, time: { date, localDate }, isMoonVisible }) {
  const sunArcs = useMemo(() => getSunArcs(location, localDate), [location, localDate])
  const moonArcs = useMemo(
    () => (isMoonVisible ? listMoonArcs(location, localDate) : null),
    [location, localDate, isMoonVisible],
  )
  const moonArc = moonArcs && selectMoonArc(moonArcs, date)
  const arcs = useMemo(() => (moonArc ? [...sunArcs, moonArc] : sunArcs), [sunArcs, moonArc])

  const bodies = useMemo(() => {
    const sun = { name: 'sun', colorKey: 'todayArc', ...getSunPosition(date, location) }
    if (!isMoonVisible) return [sun]
    const phase = getMoonPhase(date, location)
    return [sun, { name: 'moon', colorKey: 'moonArc', phase, ...getMoonPosition(date, location) }]
  }, [location, date, isMoonVisible])

  return { arcs, moonArc, bodies }
}
