import { useMemo } from 'react'
import { getMoonPhase } from '../../utils/astronomy/moonPhase'
import { getMoonPosition, getSunPosition } from '../../utils/astronomy/positions'
import { getSunArcs } from '../../utils/astronomy/sunArcs'
import { listMoonArcs, selectMoonArc } from '../../utils/overlay/moonArcs'

/**
 * What is in the sky at `time` (useScanTime): `arcs` in drawing order, and `bodies` at their
 * geometric directions, the sun first. The moon and `moonArc` are present with `isMoonVisible`.
 */
export function useSkyScene({ location, time: { date, localDate }, skyOptions }) {
  const { isMoonVisible, isNightMode } = skyOptions
  const sunArcs = useMemo(() => getSunArcs(location, localDate), [location, localDate])
  const moonArcs = useMemo(
    () => (isMoonVisible ? listMoonArcs(location, localDate) : null),
    [location, localDate, isMoonVisible],
  )
  const moonArc = moonArcs && selectMoonArc(moonArcs, date)
  const arcs = useMemo(() => (moonArc ? [...sunArcs, moonArc] : sunArcs), [sunArcs, moonArc])
  // Next to the moon's hours, those of the other arcs would be misread, above all in plain red.
  const labelledArcs = useMemo(() => {
    if (!moonArc) return arcs
    return isNightMode ? [moonArc] : [sunArcs.at(-1), moonArc]
  }, [arcs, sunArcs, moonArc, isNightMode])

  const bodies = useMemo(() => {
    const sun = { name: 'sun', colorKey: 'todayArc', ...getSunPosition(date, location) }
    if (!isMoonVisible) return [sun]
    const phase = getMoonPhase(date, location)
    return [sun, { name: 'moon', colorKey: 'moonArc', phase, ...getMoonPosition(date, location) }]
  }, [location, date, isMoonVisible])

  return { arcs, labelledArcs, moonArc, bodies }
}
