// The rest of page 1: the monthly chart and table, the roof faces and the assumptions.

import { printColors } from '../../components/theme'
import { sumValues } from '../arrays'
import { DAYS_PER_YEAR } from '../calendar'
import { getClimateProvenance } from '../climate/climateGrid'
import { createLegendSwatch } from '../drawing/skyLegend'
import { createChartLayout, createYieldChart } from '../drawing/yieldChart'
import { describeClimateSource } from '../format/climateSource'
import { PERFORMANCE_RATIO } from '../yield/monthlyYield'
import { LIKELY_RANGE_PCT } from '../yield/value'
import {
  createColumn,
  createDrawingNode,
  createRow,
  createSection,
  createText,
  HAIRLINE_ABOVE,
} from './documentNodes'

const LABEL_WIDTH = 132
const YEAR_WIDTH = 62
const LONG_CELL_LENGTH = 5
const TABLE_ROW_STYLE = {
  ...HAIRLINE_ABOVE,
  paddingTop: 2.5,
  paddingBottom: 2.5,
  alignItems: 'center',
}
const METRIC_NAMES = ['solarAccess', 'tof', 'tsrf']

export function createLegendItem(item) {
  return createRow({ gap: 6, alignItems: 'center' }, [
    createColumn({ opacity: item.opacity ?? 1 }, [
      createDrawingNode(createLegendSwatch(item, printColors)),
    ]),
    createText('caption', item.label, { flexShrink: 1 }),
  ])
}

function createChartHeading(translate) {
  return createRow({ gap: 14, alignItems: 'center' }, [
    createText('heading', translate('export.document.monthlyTitle'), { flex: 1 }),
    ...[
      { label: translate('export.document.yield'), colorKey: 'accent', style: 'fill' },
      { label: translate('export.document.lostToShade'), colorKey: 'raised', style: 'fill' },
    ].map(createLegendItem),
  ])
}

/** The bars stand above the table's columns, so the chart's month labels head the table. */
function createChartRow({ report, contentWidth, translate, formatter }, height) {
  const { left } = createChartLayout({ ...report, width: contentWidth, height, formatter })
  const width = contentWidth - LABEL_WIDTH - YEAR_WIDTH + left
  const chart = createYieldChart({ report, width, height, palette: printColors, formatter })
  return createRow({ height, justifyContent: 'flex-end' }, [
    createDrawingNode(chart),
    createText('caption', translate('export.document.year'), {
      width: YEAR_WIDTH,
      alignSelf: 'flex-end',
      textAlign: 'right',
      fontSize: 11,
    }),
  ])
}

function listMonthlyRows({ report, formatter }) {
  const { formatNumber, formatEstimate, formatPercent } = formatter
  const lostKWh = report.monthlyKWh.map((monthKWh, monthIndex) =>
    Math.max(0, report.monthlyUnshadedKWh[monthIndex] - monthKWh),
  )
  const meanSunHours = sumValues(report.sunHoursPerMonth) / DAYS_PER_YEAR
  return Object.entries({
    yield: [
      ...report.monthlyKWh.map((value) => formatNumber(value)),
      formatEstimate(report.yearlyKWh),
    ],
    shadeLoss: [...lostKWh.map((value) => formatNumber(value)), formatEstimate(sumValues(lostKWh))],
    solarAccess: [...report.monthlySolarAccessPct, report.solarAccessPct].map((value) =>
      formatPercent(value),
    ),
    sunHours: [...report.sunHoursPerDay, meanSunHours].map((value) => formatNumber(value, 1)),
  })
}

export function createMonthlySection(context, chartHeight) {
  const { translate } = context
  const rows = listMonthlyRows(context).map(([name, cells], rowIndex) => {
    const monthCells = cells.slice(0, -1)
    const fontSize = monthCells.some((cell) => cell.length > LONG_CELL_LENGTH) ? 8.5 : 10.5
    const variant = rowIndex === 0 ? 'strong' : 'body'
    return createRow(TABLE_ROW_STYLE, [
      createText('caption', translate(`export.document.rows.${name}`), { width: LABEL_WIDTH }),
      ...monthCells.map((cell) =>
        createText(variant, cell, { flex: 1, textAlign: 'center', fontSize }),
      ),
      createText('strong', cells.at(-1), { width: YEAR_WIDTH, textAlign: 'right', fontSize }),
    ])
  })
  return createColumn({ gap: 6 }, [
    createChartHeading(translate),
    createColumn({}, [createChartRow(context, chartHeight), ...rows]),
    getClimateProvenance().kind === 'modelled' &&
      createText('caption', translate('climate.estimatedMonths')),
  ])
}

export function createRoofSection({ site, report, translate, formatter }) {
  const createTableRow = (variant, [label, ...cells], style = TABLE_ROW_STYLE) => {
    const size = variant !== 'caption' && { fontSize: 10.5 }
    return createRow(style, [
      createText(variant, label, { width: LABEL_WIDTH - 32, ...size }),
      ...cells.map((cell) => createText(variant, cell, { flex: 1, textAlign: 'right', ...size })),
    ])
  }
  const formatResults = (kWp, results) => [
    formatter.formatKWp(kWp),
    formatter.formatEstimate(results.yearlyKWh),
    ...METRIC_NAMES.map((name) => formatter.formatPercent(results[`${name}Pct`])),
  ]
  const headers = [
    'general.tilt',
    'general.facing',
    'export.document.systemSize',
    'general.kWhPerYear',
  ]
    .concat(METRIC_NAMES.map((name) => `export.document.metrics.${name}.name`))
    .map((key) => translate(key))
  const faceRows = site.roofFaces.map((face, faceIndex) =>
    createTableRow('body', [
      translate('export.document.roofFace', { number: faceIndex + 1 }),
      formatter.formatDegrees(face.tiltDeg),
      formatter.formatBearing(face.azimuthDeg),
      ...formatResults(face.kWp, report.faces[faceIndex]),
    ]),
  )
  const totalCells = [
    translate('export.document.total'),
    '',
    '',
    ...formatResults(report.totalKWp, report),
  ]
  const optimum = {
    tilt: formatter.formatDegrees(report.optimum.tiltDeg),
    facing: formatter.formatBearing(report.optimum.azimuthDeg),
    gap: formatter.formatPercent(report.optimumGapPct),
  }
  return createSection(translate('export.document.roofTitle'), [
    createColumn({}, [
      createTableRow('caption', ['', ...headers], { paddingBottom: 3, alignItems: 'flex-end' }),
      ...faceRows,
      faceRows.length > 1 && createTableRow('strong', totalCells),
    ]),
    createText(
      'body',
      translate(`export.document.${report.isAtOptimum ? 'atOptimum' : 'belowOptimum'}`, optimum),
      { fontSize: 10.5 },
    ),
    createColumn(
      {},
      METRIC_NAMES.map((name) =>
        createText('caption', translate(`export.document.metrics.${name}.meaning`)),
      ),
    ),
  ])
}

export function createAssumptionsSection({ site, report, translate, formatter }) {
  const sentences = [
    describeClimateSource(translate),
    translate('export.document.lossAssumption', {
      ratio: formatter.formatPercent(100 * PERFORMANCE_RATIO),
    }),
    translate(
      `export.document.${site.selfUsePct === null ? 'priceAssumption' : 'selfUseAssumption'}`,
      {
        price: formatter.formatPrice(site.pricePerKWh),
        selfUse: formatter.formatPercent(site.selfUsePct ?? 100),
        exportPrice: formatter.formatPrice(site.exportPricePerKWh ?? 0),
      },
    ),
    !report.isUpperBound &&
      translate('export.document.rangeAssumption', {
        range: formatter.formatPercent(LIKELY_RANGE_PCT),
      }),
  ]
  return createSection(translate('export.document.assumptionsTitle'), [
    createText('caption', sentences.filter(Boolean).join(' ')),
  ])
}
