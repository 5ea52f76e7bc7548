// The state of the location form, and the location that it describes.
//
//   coordinatesText  the coordinates field
//   pendingSigns     hemisphere switches that were set before the text was valid
//   elevationText    the elevation field, or null while it is unedited
//   zoneChoice       { timeZone, lookedUpZone }: applies while the lookup still gives lookedUpZone

import { lookUpTimeZone } from '../astronomy/localTime'
import { parseCoordinates } from '../input/coordinates'
import { parseNumberField } from '../input/fieldValues'
import { LIMITS } from '../input/limits'

const POSITIVE_SIGNS = { lat: 1, lon: 1 }
/** Text with a minus sign, a hemisphere letter or a link states its own hemispheres. */
const EXPLICIT_HEMISPHERE_PATTERN = /[a-z\u2010-\u2015\u2212-]/i

function formatCoordinatesText({ lat, lon }) {
  return [lat, lon].map((angleDeg) => Number(angleDeg.toFixed(6))).join(', ')
}

function readCoordinates({ coordinatesText, pendingSigns }) {
  const parsed = parseCoordinates(coordinatesText)
  if (!parsed || EXPLICIT_HEMISPHERE_PATTERN.test(coordinatesText)) return parsed
  // Adding 0 turns -0 into 0.
  return { lat: parsed.lat * pendingSigns.lat + 0, lon: parsed.lon * pendingSigns.lon + 0 }
}

export function createLocationDraft(initialLocation) {
  const emptyDraft = { coordinatesText: '', pendingSigns: POSITIVE_SIGNS, elevationText: null }
  if (!initialLocation) return emptyDraft
  const draft = { ...emptyDraft, coordinatesText: formatCoordinatesText(initialLocation) }
  return { ...chooseTimeZone(draft, initialLocation.timeZone), initialLocation }
}

/** `axis` is lat or lon and `sign` is 1 or -1. Valid text is rewritten to show the new sign. */
export function chooseHemisphere(draft, axis, sign) {
  const coordinates = readCoordinates(draft)
  if (!coordinates) return { ...draft, pendingSigns: { ...draft.pendingSigns, [axis]: sign } }
  const coordinatesText = formatCoordinatesText({
    ...coordinates,
    [axis]: sign * Math.abs(coordinates[axis]),
  })
  return { ...draft, coordinatesText, pendingSigns: POSITIVE_SIGNS }
}

export function chooseTimeZone(draft, timeZone) {
  return {
    ...draft,
    zoneChoice: { timeZone, lookedUpZone: lookUpTimeZone(readCoordinates(draft)) },
  }
}

/** What the form shows. `location` is null until every field is valid. */
export function resolveLocationDraft(draft, decimalSeparator) {
  const { initialLocation, zoneChoice } = draft
  const coordinates = readCoordinates(draft)
  const isUnmoved =
    Boolean(initialLocation) && draft.coordinatesText === formatCoordinatesText(initialLocation)
  const initialElevationM = isUnmoved ? initialLocation.elevationM : null
  const elevationText =
    draft.elevationText ?? (initialElevationM === null ? '' : String(Math.round(initialElevationM)))
  const elevation = parseNumberField(elevationText, LIMITS.elevationM, decimalSeparator)
  const fields = { coordinates, elevationText, elevationErrorCode: elevation.errorCode }
  if (!coordinates) return { ...fields, signs: draft.pendingSigns, timeZone: null, location: null }

  const lookedUpZone = lookUpTimeZone(coordinates)
  const timeZone = zoneChoice?.lookedUpZone === lookedUpZone ? zoneChoice.timeZone : lookedUpZone
  const isApproximate = isUnmoved && Boolean(initialLocation.isApproximate)
  return {
    ...fields,
    signs: { lat: coordinates.lat < 0 ? -1 : 1, lon: coordinates.lon < 0 ? -1 : 1 },
    timeZone,
    location: elevation.errorCode
      ? null
      : { ...coordinates, elevationM: elevation.value, timeZone, isApproximate },
  }
}

/** Compares at the precision of the coordinates field, about 0.1 m. */
export function isSamePosition(firstLocation, secondLocation) {
  return formatCoordinatesText(firstLocation) === formatCoordinatesText(secondLocation)
}
