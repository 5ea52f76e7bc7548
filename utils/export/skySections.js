// Page 2: the sky diagram, the site's notes and the photos.

import { printColors } from '../../components/theme'
import { createRange } from '../arrays'
import { createOverlayScene, createPhotoOverlay, fitPhoto } from '../drawing/photoOverlay'
import { createSkyDiagram } from '../drawing/skyDiagram'
import { listSkyLegendItems } from '../drawing/skyLegend'
import { createSunHoursGrid, PARTIAL_SUN_OPACITY } from '../drawing/sunHoursGrid'
import {
  createColumn,
  createDrawingNode,
  createRow,
  createSection,
  createText,
  limitLineBreaks,
} from './documentNodes'
import { createLegendItem } from './yieldSections'

const DIAGRAM_SIZE = 370
const MAX_SUN_HOURS_HEIGHT = 400
const SUN_HOURS_LEGEND_HEIGHT = 40
const MAX_NOTES_LINE_COUNT = 8
const PHOTO_GAP = 10
const CAPTION_HEIGHT = 17

function createLegend(items) {
  return createRow({ columnGap: 14, rowGap: 4, flexWrap: 'wrap' }, items.map(createLegendItem))
}

export function createSkySection({ site, report, localDate, translate, formatter }) {
  const notes = limitLineBreaks(site.notes, MAX_NOTES_LINE_COUNT)
  const diagram = createSkyDiagram({
    site,
    localDate,
    size: DIAGRAM_SIZE,
    palette: printColors,
    formatter,
  })
  const coverage = formatter.formatPercent(report.coveragePct)
  // On paper, "Today" is the date of the report.
  const legendItems = listSkyLegendItems(site.obstruction, translate).map((item) =>
    item.colorKey === 'todayArc'
      ? { ...item, label: formatter.formatDate(localDate, 'dayMonth') }
      : item,
  )
  return createRow({ gap: 20, alignItems: 'center' }, [
    createDrawingNode(diagram),
    createColumn({ gap: 16, flex: 1 }, [
      createSection(translate('export.document.skyTitle'), [
        createText('caption', translate('export.document.skyExplanation', { coverage })),
        createLegend(legendItems),
      ]),
      notes &&
        createSection(translate('export.document.notesTitle'), [
          createText('body', notes, { fontSize: 10 }),
        ]),
    ]),
  ])
}

/** Fills the page of a site without photos. */
export function createSunHoursChart(
  { site, localDate, contentWidth, translate, formatter },
  maxHeight,
) {
  const size = {
    width: contentWidth,
    height: Math.min(MAX_SUN_HOURS_HEIGHT, maxHeight - SUN_HOURS_LEGEND_HEIGHT),
  }
  const legendItems = [
    { label: translate('report.light.sun'), colorKey: 'accent', style: 'fill' },
    {
      label: translate('report.light.partial'),
      colorKey: 'accent',
      style: 'fill',
      opacity: PARTIAL_SUN_OPACITY,
    },
    { label: translate('report.light.shade'), colorKey: 'raised', style: 'fill' },
  ]
  return createColumn({ gap: 6 }, [
    createDrawingNode(
      createSunHoursGrid({ site, localDate, ...size, palette: printColors, formatter }),
    ),
    createLegend(legendItems),
    createText('caption', translate('report.gridCaption')),
  ])
}

/** The number of columns that shows the photos largest, and the bounds of one photo. */
function findPhotoGrid(photos, width, height) {
  const grids = photos.map((_photo, index) => {
    const columnCount = index + 1
    const rowCount = Math.ceil(photos.length / columnCount)
    const bounds = {
      width: (width + PHOTO_GAP) / columnCount - PHOTO_GAP,
      height: Math.max(1, (height + PHOTO_GAP) / rowCount - PHOTO_GAP - CAPTION_HEIGHT),
    }
    const minWidth = Math.min(...photos.map((photo) => fitPhoto(photo, bounds).width))
    return { columnCount, rowCount, bounds, minWidth }
  })
  return grids.reduce((best, grid) => (grid.minWidth > best.minWidth ? grid : best))
}

export function createPhotoGrid({ site, localDate, contentWidth, translate, formatter }, height) {
  const { columnCount, rowCount, bounds } = findPhotoGrid(site.photos, contentWidth, height)
  const scene = createOverlayScene({ site, localDate, translate, formatter })
  const cells = site.photos.map((photo, photoIndex) => {
    const size = fitPhoto(photo, bounds)
    return createColumn({ gap: 3, width: size.width }, [
      {
        type: 'photo',
        photo,
        overlay: createPhotoOverlay({ scene, photo, size }),
        missingText: createText('caption', translate('report.photos.missing'), {
          textAlign: 'center',
        }),
        style: { ...size, borderRadius: 6, backgroundColor: printColors.control },
      },
      createText('caption', `${photoIndex + 1} · ${formatter.formatBearing(photo.azimuthDeg)}`),
    ])
  })
  return createColumn(
    { gap: PHOTO_GAP },
    createRange(rowCount).map((rowIndex) =>
      createRow(
        { gap: PHOTO_GAP },
        cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
      ),
    ),
  )
}
