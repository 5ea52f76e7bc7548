import Papa from 'papaparse'
import { createMonthlyCsv } from '../../../utils/export/monthlyCsv'
import { computeSiteReport } from '../../../utils/yield/siteReport'
import { MARKUP_NAME } from '../../fixtures/reportDocuments'
import { createSiteFixture } from '../../fixtures/sites'
import { createLocalization } from '../../support/localization'

function exportRows({ name = 'Garage roof', decimalSeparator = '.', delimiter = ',' } = {}) {
  const site = createSiteFixture({ name })
  const report = computeSiteReport(site)
  const text = createMonthlyCsv({
    site,
    report,
    ...createLocalization({ locale: { decimalSeparator } }),
  })
  return { report, rows: Papa.parse(text, { delimiter, header: true, skipEmptyLines: true }).data }
}

test('has one row per month with the figures of the report', () => {
  const { rows, report } = exportRows()
  expect(rows.map((row) => Number(row['Yield (kWh)']))).toEqual(
    report.monthlyKWh.map((monthKWh) => expect.closeTo(monthKWh, 1)),
  )
})

test('uses semicolons and decimal commas where the region does', () => {
  const { rows } = exportRows({ decimalSeparator: ',', delimiter: ';' })
  expect(rows[0]).toMatchObject({
    Month: 'January',
    'Yield (kWh)': expect.stringMatching(/^\d+,\d$/),
  })
})

test.each(['=1+1', '+49 roof', '-2', '@SUM(A1)', ' =A1', '=A1\nB'])(
  'keeps the name %j as text',
  (name) => {
    expect(exportRows({ name }).rows[0].Site).toBe(`'${name}`)
  },
)

test('keeps quotes and delimiters inside the name', () => {
  const name = `${MARKUP_NAME}, 2`
  expect(exportRows({ name }).rows[0].Site).toBe(name)
})
