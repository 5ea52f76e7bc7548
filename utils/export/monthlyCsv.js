import Papa from 'papaparse'

import { getValuePerKWh } from '../yield/value'

// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff'
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/

/**
 * One row per month. Delimiter and decimal separator follow the region, as its spreadsheets expect.
 * Text that a spreadsheet would run as a formula gets a leading apostrophe.
 */
export function createMonthlyCsv({ site, report, translate, formatter }) {
  const { decimalSeparator, currency } = formatter
  const formatCell = (value, fractionDigits) =>
    value.toFixed(fractionDigits).replace('.', decimalSeparator)
  const translateHeader = (name) => translate(`export.csv.${name}`, { currency })

  const rows = report.monthlyKWh.map((monthKWh, monthIndex) => ({
    site: site.name,
    month: formatter.formatMonth(monthIndex),
    yield: formatCell(monthKWh, 1),
    unshadedYield: formatCell(report.monthlyUnshadedKWh[monthIndex], 1),
    value: formatCell(monthKWh * getValuePerKWh(site), 2),
    solarAccess: formatCell(report.monthlySolarAccessPct[monthIndex], 1),
    sunHoursPerDay: formatCell(report.sunHoursPerDay[monthIndex], 1),
    sunHoursPerMonth: formatCell(report.sunHoursPerMonth[monthIndex], 0),
    weather: translate(site.clearSky ? 'report.clearSky' : 'report.typicalWeather'),
    unscannedSunPath: formatCell(report.unscannedSunPathPct, 0),
  }))
  const table = [Object.keys(rows[0]).map(translateHeader), ...rows.map(Object.values)]
  const delimiter = decimalSeparator === ',' ? ';' : ','
  return `${BYTE_ORDER_MARK}${Papa.unparse(table, { delimiter, escapeFormulae: FORMULA_PATTERN })}\r\n`
}
