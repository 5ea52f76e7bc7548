import { isLeaflessMonth } from '../shade/obstruction'
import { createBeamDay } from './beam'
import { getSampleDays, splitIrradiation } from './irradiance'
import { createSkyRegions } from './skyView'

/**
 * The light that reaches a site in each month: everything that does not depend on the panel.
 * `monthlyGhi` is in kWh/m²/day. utils/shade/obstruction.js defines the other arrays.
 */
export function createSkyModel({ lat, monthlyGhi, horizon, ceiling = null, deciduous = null }) {
  const obstruction = { horizon, ceiling, deciduous }
  const months = getSampleDays(lat).map((sampleDays, monthIndex) => {
    const ghi = monthlyGhi[monthIndex]
    const isLeafless = isLeaflessMonth(monthIndex, lat)
    const { dniByDay, dhi } = splitIrradiation(sampleDays, ghi)
    const beamDays = sampleDays.map((sampleDay, dayIndex) =>
      createBeamDay(sampleDay, dniByDay[dayIndex], obstruction, isLeafless),
    )
    return { ghi, dhi, isLeafless, beamDays }
  })
  return { lat, months, ...createSkyRegions(obstruction) }
}
