import { getMoonPosition, getSunPosition } from '../astronomy/positions'
import { getApparentDirection } from '../overlay/arcGeometry'

// Towards the zenith, an aiming error of 1° moves the heading by 1° / cos(elevation).
const MAX_ELEVATION_DEG = 80

/** { body, direction } of the sun or moon to align on at `date`, or null when neither is usable. */
export function findAlignmentTarget(date, location, shouldPreferMoon) {
  const sun = { body: 'sun', direction: getApparentDirection(getSunPosition(date, location)) }
  const moon = { body: 'moon', direction: getApparentDirection(getMoonPosition(date, location)) }
  const isUsable = ({ direction: { elevationDeg } }) =>
    elevationDeg > 0 && elevationDeg <= MAX_ELEVATION_DEG
  return (shouldPreferMoon ? [moon, sun] : [sun, moon]).find(isUsable) ?? null
}
