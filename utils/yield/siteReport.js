import { getAzimuthDifference } from '../angles'
import { sumValues } from '../arrays'
import { DAYS_PER_MONTH } from '../calendar'
import { getEquatorAzimuth } from './optimum'
import { getSiteModel, getUnshadedModel } from './siteModel'
import { getLikelyRange, getValuePerKWh, roundEstimate } from './value'

/** Increment when a change to the model alters its results: cached figures are then recomputed. */
export const MODEL_VERSION = 1

/** `part` of `whole`, at most 100%. Where there is no light at all, nothing is lost. */
function getRetainedPct(part, whole) {
  return whole > 0 ? Math.min(100, (100 * part) / whole) : 100
}

export function getTotalKWp(roofFaces) {
  return sumValues(roofFaces.map((face) => face.kWp))
}

function computeFaceYields(model, roofFaces, isClearSky) {
  return roofFaces.map((face) =>
    model.getMonthlyYield(face, isClearSky).map((yieldKWh) => yieldKWh * face.kWp),
  )
}

function sumFaceYields(faceYields) {
  return faceYields.reduce((totalKWh, monthlyKWh) =>
    totalKWh.map((monthKWh, monthIndex) => monthKWh + monthlyKWh[monthIndex]),
  )
}

/** The unrounded yearly kWh of all roof faces in typical weather. */
export function computeTypicalYearlyKWh(site) {
  return sumValues(sumFaceYields(computeFaceYields(getSiteModel(site), site.roofFaces, false)))
}

/** The figure for the list of sites: typical weather, with no optimum search. */
export function computeYearlyEstimate(site) {
  return {
    yearlyKWh: roundEstimate(computeTypicalYearlyKWh(site)),
    isUpperBound: getSiteModel(site).getCoverage().isUpperBound,
  }
}

/** Faces the equator, at the unshaded optimum tilt; flat where that optimum faces the pole. */
export function getDefaultOrientation({ lat, lon }) {
  const { orientation } = getUnshadedModel({ lat, lon }).getOptimum()
  const azimuthDeg = getEquatorAzimuth(lat)
  const isFacingPole = Math.abs(getAzimuthDifference(orientation.azimuthDeg, azimuthDeg)) > 90
  return { tiltDeg: isFacingPole ? 0 : orientation.tiltDeg, azimuthDeg }
}

/**
 * Energy, value and shade loss follow `site.clearSky`. The optimum, the gap to it, solar access,
 * TOF and TSRF always describe typical weather. Yearly energy and value are rounded.
 */
export function computeSiteReport(site) {
  const { roofFaces, clearSky } = site
  const model = getSiteModel(site)
  const unshadedModel = getUnshadedModel(site)
  const optimum = model.getOptimum()

  function rateOrientation(monthlyShadedKWh, monthlyOpenKWh, kWp) {
    const shadedKWh = sumValues(monthlyShadedKWh)
    const openKWh = sumValues(monthlyOpenKWh)
    const solarAccessPct = getRetainedPct(shadedKWh, openKWh)
    const tofPct = getRetainedPct(openKWh, kWp * unshadedModel.getOptimum().yieldKWh)
    const optimumGapPct = 100 - getRetainedPct(shadedKWh, kWp * optimum.yieldKWh)
    return {
      solarAccessPct,
      tofPct,
      tsrfPct: (solarAccessPct * tofPct) / 100,
      optimumGapPct,
      isAtOptimum: Math.round(optimumGapPct) === 0,
    }
  }

  const typicalFaces = computeFaceYields(model, roofFaces, false)
  const typicalOpenFaces = computeFaceYields(unshadedModel, roofFaces, false)
  const typicalKWh = sumFaceYields(typicalFaces)
  const typicalOpenKWh = sumFaceYields(typicalOpenFaces)
  const displayedFaces = clearSky ? computeFaceYields(model, roofFaces, true) : typicalFaces
  const monthlyKWh = sumFaceYields(displayedFaces)
  const monthlyUnshadedKWh = clearSky
    ? sumFaceYields(computeFaceYields(unshadedModel, roofFaces, true))
    : typicalOpenKWh
  const yearlyKWh = roundEstimate(sumValues(monthlyKWh))
  const totalKWp = getTotalKWp(roofFaces)
  const sunHoursPerDay = model.getSunHours().map((month) => month.hoursPerDay)

  return {
    monthlyKWh,
    monthlyUnshadedKWh,
    peakMonthlyKWh: totalKWp * unshadedModel.getPeakMonthlyYield(clearSky),
    yearlyKWh,
    yearlyValue: roundEstimate(yearlyKWh * getValuePerKWh(site)),
    likelyRangeKWh: getLikelyRange(yearlyKWh),
    shadeLossPct: 100 - getRetainedPct(sumValues(monthlyKWh), sumValues(monthlyUnshadedKWh)),
    monthlyShadeLossPct: monthlyKWh.map(
      (monthKWh, monthIndex) => 100 - getRetainedPct(monthKWh, monthlyUnshadedKWh[monthIndex]),
    ),
    totalKWp,
    faces: roofFaces.map((face, faceIndex) => ({
      yearlyKWh: roundEstimate(sumValues(displayedFaces[faceIndex])),
      ...rateOrientation(typicalFaces[faceIndex], typicalOpenFaces[faceIndex], face.kWp),
    })),
    optimum: optimum.orientation,
    ...rateOrientation(typicalKWh, typicalOpenKWh, totalKWp),
    monthlySolarAccessPct: typicalKWh.map((monthKWh, monthIndex) =>
      getRetainedPct(monthKWh, typicalOpenKWh[monthIndex]),
    ),
    sunHoursPerDay,
    sunHoursPerMonth: sunHoursPerDay.map((hours, monthIndex) => hours * DAYS_PER_MONTH[monthIndex]),
    monthlyIsPolarNight: model.getSunHours().map((month) => month.isPolarNight),
    ...model.getCoverage(),
  }
}
