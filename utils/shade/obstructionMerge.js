import { mergeHorizons, ZENITH_DEG } from './obstruction'

/** A scan's ceiling is ZENITH_DEG wherever it traced no overhang. */
function mergeCeilings(baseCeiling, newCeiling) {
  if (!baseCeiling || !newCeiling) return newCeiling ?? baseCeiling
  return newCeiling.map((elevationDeg, index) =>
    elevationDeg < ZENITH_DEG ? elevationDeg : baseCeiling[index],
  )
}

/** A site's obstruction with only the azimuths that a scan measured replaced. */
export function mergeObstructions(base, scanned) {
  return {
    horizon: mergeHorizons(base.horizon, scanned.horizon),
    ceiling: mergeCeilings(base.ceiling, scanned.ceiling),
    deciduous: base.deciduous,
  }
}
