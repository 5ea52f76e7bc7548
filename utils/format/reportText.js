import { PERFORMANCE_RATIO } from '../yield/monthlyYield'
import { LIKELY_RANGE_PCT } from '../yield/value'
import { describeClimateSource } from './climateSource'

function getCoverageBodyKey({ isUnscanned, isUpperBound }) {
  if (isUnscanned) return 'report.notice.nothingScanned'
  return isUpperBound ? 'report.notice.unscannedShare' : 'report.notice.sunPathScanned'
}

/** The `{ title, body }` of the notice for an incomplete scan, or null. */
export function describeCoverage(coverage, translate, formatter) {
  const { isPartlyMapped, isUpperBound, unscannedSunPathPct } = coverage
  if (!isPartlyMapped && !isUpperBound) return null
  const percent = formatter.formatPercent(unscannedSunPathPct)
  return {
    title: translate(
      isPartlyMapped ? 'report.notice.partlyMapped' : 'report.notice.sunPathMissing',
    ),
    body: translate(getCoverageBodyKey(coverage), { percent }),
  }
}

export function listMethodSections(translate, formatter) {
  const values = {
    loss: formatter.formatPercent(100 * (1 - PERFORMANCE_RATIO)),
    range: formatter.formatPercent(LIKELY_RANGE_PCT),
  }
  return [
    { title: translate('report.method.weatherTitle'), body: describeClimateSource(translate) },
    ...['shade', 'energy', 'range', 'value', 'sunHours'].map((topic) => ({
      title: translate(`report.method.${topic}Title`),
      body: translate(`report.method.${topic}`, values),
    })),
  ]
}

function findExtremeMonths(monthlyValues, formatter) {
  const best = Math.max(...monthlyValues)
  const worst = Math.min(...monthlyValues)
  const [bestMonth, worstMonth] = [best, worst].map((value) =>
    formatter.formatMonth(monthlyValues.indexOf(value)),
  )
  return { best, worst, bestMonth, worstMonth }
}

export function describeYieldChart({ monthlyKWh }, translate, formatter) {
  const { best, worst, ...months } = findExtremeMonths(monthlyKWh, formatter)
  return translate('report.chartSummary', {
    ...months,
    bestEnergy: formatter.formatEstimate(best),
    worstEnergy: formatter.formatEstimate(worst),
  })
}

export function describeSunHoursGrid({ sunHoursPerDay }, translate, formatter) {
  const { best, worst, ...months } = findExtremeMonths(sunHoursPerDay, formatter)
  return translate('report.gridSummary', {
    ...months,
    bestHours: formatter.formatHours(best),
    worstHours: formatter.formatHours(worst),
  })
}

function getYearlyLossKey({ isUpperBound, shadeLossPct }) {
  if (!isUpperBound) return 'report.lostToShade'
  return Math.round(shadeLossPct) === 0 ? 'report.noShadeYet' : 'report.lostToShadeAtLeast'
}

/** The year's shade loss, or with a `monthIndex` that month's energy and loss. */
export function describeShadeLoss(report, monthIndex, translate, formatter) {
  if (monthIndex === null) {
    const percent = formatter.formatPercent(report.shadeLossPct)
    return translate(getYearlyLossKey(report), { percent })
  }
  return translate('report.monthYield', {
    month: formatter.formatMonth(monthIndex),
    energy: formatter.formatEstimate(report.monthlyKWh[monthIndex]),
    percent: formatter.formatPercent(report.monthlyShadeLossPct[monthIndex]),
  })
}

export function describeOptimum({ tiltDeg, azimuthDeg }, translate, formatter) {
  if (tiltDeg === 0) return translate('report.optimum.flat')
  return translate('report.optimum.angles', {
    tilt: formatter.formatDegrees(tiltDeg),
    facing: formatter.formatDegrees(azimuthDeg),
  })
}
