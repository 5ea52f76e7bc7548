import { getClimateProvenance } from '../climate/climateGrid'

/** One sentence on where the sunshine data comes from, following the grid's own provenance. */
export function describeClimateSource(
  translate,
  { kind, source, period } = getClimateProvenance(),
) {
  return kind === 'satellite'
    ? translate('climate.satelliteSource', { source, period })
    : translate('climate.modelledSource', { source })
}
