import { printColors } from '../../components/theme'
import { clamp } from '../angles'
import { computeSiteReport } from '../yield/siteReport'
import {
  createColumn,
  createRow,
  createSection,
  createText,
  HAIRLINE_ABOVE,
  limitLineBreaks,
} from './documentNodes'
import { estimateHeight } from './heightEstimate'
import { createPhotoGrid, createSkySection, createSunHoursChart } from './skySections'
import {
  createCoverageNotice,
  createLetterhead,
  createSiteHeading,
  createSummary,
} from './summarySections'
import { createAssumptionsSection, createMonthlySection, createRoofSection } from './yieldSections'

const PIXELS_PER_POINT = 96 / 72
const PAGE_COUNT = 2
const PAGE_PADDING = 42
// A page as tall as its paper can spill onto a blank sheet, so it ends inside the bottom margin.
const BOTTOM_CLEARANCE = 24
const PADDING_BOTTOM = 10
const SECTION_GAPS = [26, 20, 14, 8]
const SKY_PAGE_GAP = 16
const MIN_CHART_HEIGHT = 70
const PREFERRED_CHART_HEIGHT = 190
const MAX_CHART_HEIGHT = 260

function createFooter({ site, isPaged, translate }, pageNumber) {
  const pageLabel = translate('export.document.page', { number: pageNumber, total: PAGE_COUNT })
  return createRow(
    {
      ...HAIRLINE_ABOVE,
      paddingTop: 6,
      paddingBottom: isPaged ? 0 : BOTTOM_CLEARANCE,
      gap: 20,
      marginTop: 'auto',
    },
    [
      createText(
        'caption',
        translate('export.document.footer', { name: limitLineBreaks(site.name, 1) }),
        { flex: 6 },
      ),
      isPaged && createText('caption', pageLabel, { flex: 1, textAlign: 'right' }),
    ],
  )
}

function createPage(gap, sections) {
  const style = {
    padding: PAGE_PADDING,
    paddingBottom: PADDING_BOTTOM,
    backgroundColor: printColors.background,
  }
  return createColumn({ ...style, gap, flexGrow: 1 }, sections)
}

/** Long texts take their room from the gaps between sections first, then from the chart. */
function createYieldPage(context, getFreeHeight) {
  const sectionsAbove = [
    createLetterhead,
    createSiteHeading,
    createSummary,
    createCoverageNotice,
  ].map((createPart) => createPart(context))
  const sectionsBelow = [
    createRoofSection(context),
    createAssumptionsSection(context),
    context.isPaged && createFooter(context, 1),
  ]
  const layOutPage = (gap, chartHeight) =>
    createPage(gap, [
      ...sectionsAbove,
      createMonthlySection(context, chartHeight),
      ...sectionsBelow,
    ])

  const tightGap = SECTION_GAPS.at(-1)
  const tightPage = layOutPage(tightGap, MIN_CHART_HEIGHT)
  const tightChartHeight = MIN_CHART_HEIGHT + getFreeHeight(tightPage)
  const getChartHeight = (gap) =>
    tightChartHeight - (gap - tightGap) * (tightPage.children.length - 1)
  const gap =
    SECTION_GAPS.find((size) => getChartHeight(size) >= PREFERRED_CHART_HEIGHT) ?? tightGap
  return layOutPage(gap, clamp(Math.floor(getChartHeight(gap)), MIN_CHART_HEIGHT, MAX_CHART_HEIGHT))
}

function createSkyPage(context, getFreeHeight) {
  const { site, translate } = context
  const skySection = createSkySection(context)
  const [titleName, createContent] =
    site.photos.length > 0
      ? ['photosTitle', createPhotoGrid]
      : ['sunHoursTitle', createSunHoursChart]
  const layOutPage = (content) =>
    createPage(SKY_PAGE_GAP, [
      skySection,
      createSection(translate(`export.document.${titleName}`), [content]),
      createFooter(context, 2),
    ])
  return layOutPage(createContent(context, getFreeHeight(layOutPage(createColumn({}, [])))))
}

/**
 * The exported report as { title, paper, width, pageHeight, pages }, in CSS pixels; see documentNodes.js.
 * `isPaged` is false for the image, whose two parts follow each other without page numbers.
 */
export function createReportDocument({ paper, ...options }) {
  const width = Math.floor(paper.widthPt * PIXELS_PER_POINT)
  const pageHeight = Math.floor(paper.heightPt * PIXELS_PER_POINT) - BOTTOM_CLEARANCE
  const context = {
    ...options,
    report: computeSiteReport(options.site),
    contentWidth: width - 2 * PAGE_PADDING,
  }
  const getFreeHeight = (page) => pageHeight - estimateHeight(page, width)
  const pages = [createYieldPage(context, getFreeHeight), createSkyPage(context, getFreeHeight)]
  return { title: options.site.name, paper, width, pageHeight, pages }
}
