import { memoizeRecent } from '../memoizeRecent'
import { getSolsticeDates, getSunPath } from './skyPaths'

/** Enough for the latitudes of a list of sites and for the open site. */
const CACHED_ARCS_COUNT = 8

function computeSunArcs(lat, lon, timeZone, localDate) {
  const { june, december } = getSolsticeDates(localDate)
  const getPath = (pathDate) => getSunPath({ lat, lon, timeZone, localDate: pathDate })
  return [
    { colorKey: 'juneArc', ...getPath(june) },
    { colorKey: 'decemberArc', ...getPath(december) },
    { colorKey: 'todayArc', ...getPath(localDate) },
  ]
}

const getCachedArcs = memoizeRecent(computeSunArcs, CACHED_ARCS_COUNT)

/**
 * The three sun paths of a location, in drawing order. `colorKey` names a colour of the palette.
 * The result is shared between callers and must not be mutated.
 */
export function getSunArcs({ lat, lon, timeZone }, localDate) {
  return getCachedArcs(lat, lon, timeZone, localDate)
}
