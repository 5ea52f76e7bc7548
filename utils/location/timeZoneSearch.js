import { clamp, getAzimuthDifference } from '../angles'
import { isKnownTimeZone, listTimeZones, lookUpTimeZone } from '../astronomy/localTime'
import { createSearch } from '../input/searchText'

const MAX_RESULT_COUNT = 20
const NEIGHBOUR_OFFSETS_DEG = [0, -0.5, 0.5, -2, 2]
/** Area/City names. This leaves out legacy aliases such as EST5EDT and US/Eastern. */
const SEARCHABLE_ZONE_PATTERN =
  /^(UTC$|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/)/

/** Returns `search(query)`, which lists the first zones whose area or city holds the query's words. */
export function createTimeZoneSearch() {
  const names = listTimeZones().filter((name) => SEARCHABLE_ZONE_PATTERN.test(name))
  const search = createSearch(names, (name) => name)
  return (query) => search(query).slice(0, MAX_RESULT_COUNT)
}

/** `preferredZones`, then the zones around the coordinates: the candidates near a border. */
export function suggestTimeZones({ lat, lon }, preferredZones) {
  const nearbyZones = NEIGHBOUR_OFFSETS_DEG.flatMap((latOffsetDeg) =>
    NEIGHBOUR_OFFSETS_DEG.map((lonOffsetDeg) =>
      lookUpTimeZone({
        lat: clamp(lat + latOffsetDeg, -90, 90),
        lon: getAzimuthDifference(lon + lonOffsetDeg, 0),
      }),
    ),
  ).filter((name) => SEARCHABLE_ZONE_PATTERN.test(name))
  return [...new Set([...preferredZones, ...nearbyZones, 'UTC'])].filter(isKnownTimeZone)
}
