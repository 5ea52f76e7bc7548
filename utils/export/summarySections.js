// The top of page 1: who the report is from and for, the headline figures and their caveats.

import { printColors } from '../../components/theme'
import { sumValues } from '../arrays'
import { describeCoverage } from '../format/reportText'
import { createColumn, createRow, createText, limitLineBreaks } from './documentNodes'
import { shrinkText } from './heightEstimate'

const APP_NAME = 'Sunsill'
const DETAIL_GAP = 16
const MAX_HEIGHTS = { companyName: 30, contact: 36, name: 36, detail: 50 }
const LONG_FIGURE_LENGTH = 10

export function createLetterhead({ settings, localDate, contentWidth, translate, formatter }) {
  const companyName = limitLineBreaks(settings.companyName, 1)
  const contact = limitLineBreaks(settings.companyContact, 2)
  const width = 0.72 * contentWidth
  const alignRight = { textAlign: 'right' }
  return createColumn({ gap: 8 }, [
    createRow({ gap: 20 }, [
      createColumn({ width }, [
        shrinkText(createText('heading', companyName || APP_NAME), {
          width,
          maxHeight: MAX_HEIGHTS.companyName,
        }),
        contact &&
          shrinkText(createText('caption', contact), { width, maxHeight: MAX_HEIGHTS.contact }),
      ]),
      createColumn({ flex: 1 }, [
        createText('heading', translate('export.document.title'), alignRight),
        createText('caption', formatter.formatDate(localDate), alignRight),
      ]),
    ]),
    createColumn({ height: 3, backgroundColor: printColors.accent }, []),
  ])
}

export function createSiteHeading({
  site,
  shouldIncludeCoordinates,
  contentWidth,
  translate,
  formatter,
}) {
  const position = [
    formatter.formatCoordinates(site),
    site.elevationM !== null && formatter.formatMeters(site.elevationM),
  ]
  const details = [
    { name: 'customer', value: limitLineBreaks(site.customer, 1), flex: 1 },
    { name: 'address', value: limitLineBreaks(site.address, 3), flex: 1.5 },
    {
      name: 'position',
      value: shouldIncludeCoordinates && position.filter(Boolean).join(' · '),
      flex: 1,
    },
  ].filter(({ value }) => value)
  const flexSum = sumValues(details.map(({ flex }) => flex))
  const detailColumns = details.map(({ name, value, flex }) => {
    const width = ((contentWidth - DETAIL_GAP * (details.length - 1)) * flex) / flexSum
    return createColumn({ width }, [
      createText('caption', translate(`export.document.${name}`)),
      shrinkText(createText('body', value), { width, maxHeight: MAX_HEIGHTS.detail }),
    ])
  })
  const title = createText('title', limitLineBreaks(site.name, 1))
  return createColumn({ gap: 4 }, [
    shrinkText(title, { width: contentWidth, maxHeight: MAX_HEIGHTS.name }),
    details.length > 0 && createRow({ gap: DETAIL_GAP }, detailColumns),
  ])
}

/** An upper bound has no likely range: unscanned sky can hide any amount of shade. */
function describeWeather({ site, report, translate, formatter }) {
  if (report.isUpperBound) {
    return translate(site.clearSky ? 'report.clearSkyCaption' : 'report.typicalWeather')
  }
  const [low, high] = report.likelyRangeKWh.map(formatter.formatEstimate)
  const key = site.clearSky ? 'clearSkyRange' : 'typicalRange'
  return translate(`export.document.${key}`, { low, high })
}

/** Where the yield is an upper bound, the loss is a lower bound. */
function formatShadeLoss({ report: { isUpperBound, shadeLossPct }, formatter }) {
  const percent = formatter.formatPercent(shadeLossPct)
  if (!isUpperBound) return percent
  return Math.round(shadeLossPct) === 0 ? '–' : `≥\u00a0${percent}`
}

export function createSummary(context) {
  const { report, translate, formatter } = context
  const formatBound = (value) =>
    report.isUpperBound ? translate('export.document.upTo', { value }) : value
  const createFigure = (labelName, value, color = printColors.primary) =>
    createColumn({ flex: 1, gap: 2 }, [
      createText('caption', translate(`export.document.${labelName}`)),
      createText('figure', value, {
        color,
        ...(value.length > LONG_FIGURE_LENGTH && { fontSize: 14 }),
      }),
    ])
  const yearlyText = formatBound(formatter.formatEstimate(report.yearlyKWh))
  return createRow(
    {
      padding: 16,
      gap: 14,
      borderRadius: 12,
      alignItems: 'center',
      backgroundColor: printColors.card,
    },
    [
      createColumn({ flex: 2.5 }, [
        createRow({ columnGap: 6, alignItems: 'baseline', flexWrap: 'wrap' }, [
          createText('hero', yearlyText, report.isUpperBound && { fontSize: 28, lineHeight: 38 }),
          createText('body', translate('general.kWhPerYear'), { color: printColors.secondary }),
        ]),
        createText('caption', describeWeather(context)),
      ]),
      createFigure(
        'yearlyValue',
        formatBound(formatter.formatMoneyEstimate(report.yearlyValue)),
        printColors.good,
      ),
      createFigure('systemSize', formatter.formatKWp(report.totalKWp)),
      createFigure('lostToShade', formatShadeLoss(context)),
    ],
  )
}

/** Null when the skyline is mapped well enough to need no caveat. */
export function createCoverageNotice({ report, translate, formatter }) {
  const notice = describeCoverage(report, translate, formatter)
  if (!notice) return null
  const style = { color: printColors.warning }
  return createColumn({ padding: 9, borderRadius: 8, backgroundColor: printColors.warningTint }, [
    createText('strong', notice.title, style),
    createText('caption', notice.body, style),
  ])
}
