import { useMemo } from 'react'
import { computeLightDay } from '../utils/astronomy/lightDay'

/** The light of one local day at `location`, which is a site or a location without an obstruction. */
export function useLightDay({ lat, lon, timeZone, obstruction }, localDate) {
  return useMemo(
    () => computeLightDay({ location: { lat, lon, timeZone }, localDate, obstruction }),
    [lat, lon, timeZone, obstruction, localDate],
  )
}
