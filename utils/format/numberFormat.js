import { normalizeAzimuth } from '../angles'
import { roundEstimate } from '../yield/value'

const MINUS_SIGN = '\u2212'
const COMPASS_POINT_COUNT = 8

/** Numbers use the separators of the device's region, and the words of the app's language. */
export function createNumberFormat({ translate, locale, currency }) {
  const compassPoints = translate('general.compassPoints')

  /** Rounds to `maxFractionDigits`, and drops trailing zeros down to `minFractionDigits`. */
  function formatNumber(value, minFractionDigits = 0, maxFractionDigits = minFractionDigits) {
    const digits = Math.abs(value).toFixed(maxFractionDigits)
    const [integerDigits, fractionDigits = ''] = digits.split('.')
    const integer = integerDigits.replace(/\B(?=(\d{3})+$)/g, locale.groupSeparator)
    const fraction = fractionDigits.replace(/0+$/, '').padEnd(minFractionDigits, '0')
    const sign = value < 0 && Number(digits) > 0 ? MINUS_SIGN : ''
    return sign + integer + (fraction && locale.decimalSeparator + fraction)
  }

  /** The text of a number field: no grouping, so that it parses back to the same value. */
  function formatEditableNumber(value, minFractionDigits = 0) {
    const [integer, fractionDigits = ''] = String(value).split('.')
    const fraction = fractionDigits.padEnd(minFractionDigits, '0')
    return integer + (fraction && locale.decimalSeparator + fraction)
  }

  /** A modelled figure, with only the digits that it can claim. */
  function formatEstimate(value) {
    return formatNumber(roundEstimate(value))
  }

  function addCurrency(amount) {
    const key = /[a-z]$/i.test(currency) ? 'general.moneyWithLetters' : 'general.money'
    return translate(key, { amount, symbol: currency })
  }

  function formatDegrees(angleDeg, fractionDigits = 0) {
    return `${formatNumber(angleDeg, fractionDigits)}°`
  }

  function formatCompassPoint(azimuthDeg) {
    const index = Math.round((normalizeAzimuth(azimuthDeg) * COMPASS_POINT_COUNT) / 360)
    return compassPoints[index % COMPASS_POINT_COUNT]
  }

  function formatBearing(azimuthDeg) {
    const wholeDeg = normalizeAzimuth(Math.round(azimuthDeg))
    return `${formatDegrees(wholeDeg)}\u00a0${formatCompassPoint(wholeDeg)}`
  }

  /** An approximate fix gets one decimal, about 10 km, so that it does not pass for exact. */
  function formatCoordinates({ lat, lon, isApproximate }) {
    const formatAxis = (angleDeg, hemisphereAzimuthDeg) =>
      `${formatDegrees(Math.abs(angleDeg), isApproximate ? 1 : 3)}\u00a0${formatCompassPoint(hemisphereAzimuthDeg)}`
    const axes = [formatAxis(lat, lat < 0 ? 180 : 0), formatAxis(lon, lon < 0 ? 270 : 90)]
    const text = axes.join(locale.decimalSeparator === ',' ? '; ' : ', ')
    return isApproximate ? `≈\u00a0${text}` : text
  }

  return {
    currency,
    decimalSeparator: locale.decimalSeparator,
    formatNumber,
    formatEditableNumber,
    formatEstimate,
    formatMoney: (value) => addCurrency(formatNumber(value)),
    formatMoneyEstimate: (value) => addCurrency(formatEstimate(value)),
    formatPrice: (value) => addCurrency(formatNumber(value, 2, 4)),
    formatPercent: (valuePct) => translate('general.percent', { value: formatNumber(valuePct) }),
    formatKWp: (kWp) => `${formatNumber(kWp, 0, 3)}\u00a0kWp`,
    formatMeters: (lengthM) => `${formatNumber(lengthM)}\u00a0m`,
    formatHours: (hours, fractionDigits = 1) =>
      translate('general.hours', { hours: formatNumber(hours, fractionDigits) }),
    formatDegrees,
    formatCompassPoint,
    formatBearing,
    formatCoordinates,
  }
}
