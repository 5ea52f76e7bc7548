import { toRadians } from '../angles'
import { sumValues } from '../arrays'
import { DAYS_PER_MONTH } from '../calendar'
import { LEAFLESS_TRANSMITTANCE } from '../shade/obstruction'
import { getEquatorialNormal, sumBeam } from './beam'
import { getViewFactor } from './skyView'

export const PERFORMANCE_RATIO = 0.8
const GROUND_ALBEDO = 0.2

function getPanelNormal({ tiltDeg, azimuthDeg }) {
  const sinTilt = Math.sin(toRadians(tiltDeg))
  return {
    east: sinTilt * Math.sin(toRadians(azimuthDeg)),
    north: sinTilt * Math.cos(toRadians(azimuthDeg)),
    up: Math.cos(toRadians(tiltDeg)),
    azimuthDeg,
  }
}

/** kWh per kWp in each month, from beam, isotropic sky diffuse and ground-reflected light. */
export function computeMonthlyYield({ lat, months, openRegion, treeRegion }, orientation) {
  const normal = getPanelNormal(orientation)
  const equatorialNormal = getEquatorialNormal(normal, lat)
  const skyFactor = getViewFactor(openRegion, normal)
  const treeFactor = treeRegion ? LEAFLESS_TRANSMITTANCE * getViewFactor(treeRegion, normal) : 0
  const groundFactor = (GROUND_ALBEDO * (1 - normal.up)) / 2

  return months.map(({ ghi, dhi, isLeafless, beamDays }, monthIndex) => {
    const diffuseKWh = dhi * (isLeafless ? skyFactor + treeFactor : skyFactor)
    const planeOfArrayKWh = sumBeam(beamDays, equatorialNormal) + diffuseKWh + ghi * groundFactor
    return planeOfArrayKWh * DAYS_PER_MONTH[monthIndex] * PERFORMANCE_RATIO
  })
}

/** kWh per kWp in a year. */
export function computeYearlyYield(skyModel, orientation) {
  return sumValues(computeMonthlyYield(skyModel, orientation))
}
