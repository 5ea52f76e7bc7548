import { computeYearlyEstimate, getTotalKWp } from './siteReport'
import { getLikelyRange, getValuePerKWh, roundEstimate } from './value'

function getVerdict(quotedYearlyKWh, [lowKWh, highKWh]) {
  if (quotedYearlyKWh > highKWh) return 'above'
  return quotedYearlyKWh < lowKWh ? 'below' : 'within'
}

/**
 * Compares the site's quote with its estimate in typical weather. A result is null when its input
 * is absent or its divisor is 0. Payback is simple: no interest, ageing or change in prices.
 */
export function checkQuote(site) {
  const { quotedYearlyKWh, quotedPrice } = site
  const { yearlyKWh, isUpperBound } = computeYearlyEstimate(site)
  const likelyRangeKWh = getLikelyRange(yearlyKWh)
  const valuePerKWh = getValuePerKWh(site)
  const getPaybackYears = (energyKWh) =>
    quotedPrice && energyKWh && valuePerKWh ? quotedPrice / (energyKWh * valuePerKWh) : null

  return {
    yearlyKWh,
    yearlyValue: roundEstimate(yearlyKWh * valuePerKWh),
    likelyRangeKWh,
    isUpperBound,
    verdict: quotedYearlyKWh ? getVerdict(quotedYearlyKWh, likelyRangeKWh) : null,
    costPerKWp: quotedPrice ? quotedPrice / getTotalKWp(site.roofFaces) : null,
    paybackYears: getPaybackYears(yearlyKWh),
    quotedPaybackYears: getPaybackYears(quotedYearlyKWh),
  }
}
