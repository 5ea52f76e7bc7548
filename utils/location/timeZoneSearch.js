import { clamp, getAzimuthDifference } from '../angles'
import { isKnownTimeZone, listTimeZones, lookUpTimeZone } from '../astronomy/localTime'

const MAX_RESULT_COUNT = 20
const NEIGHBOUR_OFFSETS_DEG = [0, -0.5, 0.5, -2, 2]
/** Area/City names. This leaves out legacy aliases such as EST5EDT and US/Eastern. */
const SEARCHABLE_ZONE_PATTERN =
  /^(UTC$|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/)/

function normalizeName(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f.']/g, '')
    .replace(/[\s_-]+/g, ' ')
    .trim()
    .toLowerCase()
}

/** Zones whose name contains `query`, starting with the cities that begin with it. */
export function searchTimeZones(query) {
  const normalizedQuery = normalizeName(query)
  const matches = listTimeZones().filter(
    (name) => SEARCHABLE_ZONE_PATTERN.test(name) && normalizeName(name).includes(normalizedQuery),
  )
  const prefixMatches = matches.filter((name) =>
    normalizeName(name.split('/').pop()).startsWith(normalizedQuery),
  )
  return [...new Set([...prefixMatches, ...matches])].slice(0, MAX_RESULT_COUNT)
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
