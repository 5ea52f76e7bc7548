import { interpolateClimate } from './interpolation'

/** The asset has several megabytes, so it is loaded on first use and not at start-up. */
function loadAsset() {
  return require('../../assets/climate/grid.json')
}

/**
 * January to December of { ghi, clearSkyGhi, tempC }. Irradiation is the monthly mean in
 * kWh/m²/day, and `clearSkyGhi` is never below `ghi`. `tempC` is null in the modelled grid.
 */
export function getMonthlyClimate({ lat, lon }) {
  return interpolateClimate(loadAsset(), { lat, lon })
}

/** { id, kind: 'modelled' | 'satellite', source, period, credits }. `id` changes with the data. */
export function getClimateProvenance() {
  return loadAsset().provenance
}
