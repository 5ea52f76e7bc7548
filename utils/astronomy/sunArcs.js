import { getSolsticeDates, getSunPath } from './skyPaths'

/** The three sun paths of a location, in drawing order. `colorKey` names a colour of the palette. */
export function getSunArcs({ lat, lon, timeZone }, localDate) {
  const { june, december } = getSolsticeDates(localDate)
  const getPath = (pathDate) => getSunPath({ lat, lon, timeZone, localDate: pathDate })
  return [
    { colorKey: 'juneArc', ...getPath(june) },
    { colorKey: 'decemberArc', ...getPath(december) },
    { colorKey: 'todayArc', ...getPath(localDate) },
  ]
}
