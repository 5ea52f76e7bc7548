export const LIKELY_RANGE_PCT = 10

/** Rounds to three significant digits, and to a whole number below 100. */
export function roundEstimate(value) {
  return Math.abs(value) < 100 ? Math.round(value) + 0 : Number(value.toPrecision(3))
}

export function getLikelyRange(yearlyKWh) {
  const margin = (yearlyKWh * LIKELY_RANGE_PCT) / 100
  return [roundEstimate(yearlyKWh - margin), roundEstimate(yearlyKWh + margin)]
}

/** The mean value of one kWh. With a self-use share, the rest earns the export price or nothing. */
export function getValuePerKWh({ pricePerKWh, selfUsePct, exportPricePerKWh }) {
  const selfUseShare = (selfUsePct ?? 100) / 100
  return selfUseShare * pricePerKWh + (1 - selfUseShare) * (exportPricePerKWh ?? 0)
}
