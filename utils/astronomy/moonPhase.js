import * as SunCalc from 'suncalc'

const SYNODIC_MONTH_DAYS = 29.53
/** A principal phase keeps its name for this long before and after its exact instant. */
const PRINCIPAL_PHASE_MARGIN_DAYS = 0.75
const PRINCIPAL_PHASES = ['newMoon', 'firstQuarter', 'fullMoon', 'lastQuarter']
const INTERMEDIATE_PHASES = ['waxingCrescent', 'waxingGibbous', 'waningGibbous', 'waningCrescent']

/** `cycleFraction` is the moon's elongation in turns: 0 is new and 0.5 is full. */
function getPhaseName(cycleFraction) {
  const nearestQuarter = Math.round(cycleFraction * 4)
  const distanceDays = Math.abs(cycleFraction - nearestQuarter / 4) * SYNODIC_MONTH_DAYS
  return distanceDays <= PRINCIPAL_PHASE_MARGIN_DAYS
    ? PRINCIPAL_PHASES[nearestQuarter % 4]
    : INTERMEDIATE_PHASES[Math.floor(cycleFraction * 4)]
}

/** A waxing moon is lit on the right north of the equator, and on the left south of it. */
export function getMoonPhase(date, { lat }) {
  const { fraction, phase, waxing } = SunCalc.getMoonIllumination(date)
  const isNorthern = lat >= 0
  return {
    name: getPhaseName(phase),
    illuminatedFraction: fraction,
    isWaxing: waxing,
    litSide: waxing === isNorthern ? 'right' : 'left',
  }
}
