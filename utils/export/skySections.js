// Page 2: the sky diagram, the site's notes and the photos.

import { printColors } from '../../components/theme'
import { createRange } from '../arrays'
import { createOverlayScene, createPhotoOverlay, fitPhoto } from '../drawing/photoOverlay'
import { createSkyDiagram } from '../drawing/skyDiagram'
import { listSkyLegendItems } from '../drawing/skyLegend'
import {
  createColumn,
  createDrawingNode,
  createRow,
  createSection,
  createText,
  limitLineBreaks,
} from './documentNodes'
import { createLegendItem } from './yieldSections'

const DIAGRAM_SIZES = { withPhotos: 350, withNotes: 480, alone: 600 }
const MAX_NOTES_LINE_COUNT = 8
const PHOTO_GAP = 10
const CAPTION_HEIGHT = 17

/** On paper "Today" is the date of the report. */
function createLegend({ site, localDate, translate, formatter }) {
  const items = listSkyLegendItems(site.obstruction, translate).map((item) =>
    item.colorKey === 'todayArc'
      ? { ...item, label: formatter.formatDate(localDate, 'dayMonth') }
      : item,
  )
  const itemsPerRow = site.photos.length > 0 ? 3 : items.length
  return createColumn(
    { gap: 4 },
    createRange(Math.ceil(items.length / itemsPerRow)).map((rowIndex) =>
      createRow(
        { columnGap: 14, flexWrap: 'wrap' },
        items.slice(rowIndex * itemsPerRow, (rowIndex + 1) * itemsPerRow).map(createLegendItem),
      ),
    ),
  )
}

/** The diagram stands beside its text when photos follow, and fills the page otherwise. */
export function createSkySection(context) {
  const { site, report, localDate, translate, formatter } = context
  const notes = limitLineBreaks(site.notes, MAX_NOTES_LINE_COUNT)
  const hasPhotos = site.photos.length > 0
  const size = DIAGRAM_SIZES[hasPhotos ? 'withPhotos' : notes ? 'withNotes' : 'alone']
  const diagram = createDrawingNode(
    createSkyDiagram({ site, localDate, size, palette: printColors, formatter }),
  )
  const coverage = formatter.formatPercent(report.coveragePct)
  const explanation = createColumn({ gap: 16, ...(hasPhotos && { flex: 1 }) }, [
    createSection(translate('export.document.skyTitle'), [
      createText('caption', translate('export.document.skyExplanation', { coverage })),
      createLegend(context),
    ]),
    notes &&
      createSection(translate('export.document.notesTitle'), [
        createText('body', notes, { fontSize: 10 }),
      ]),
  ])
  return hasPhotos
    ? createRow({ gap: 20, alignItems: 'center' }, [diagram, explanation])
    : createColumn({ gap: 16 }, [createRow({ justifyContent: 'center' }, [diagram]), explanation])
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
  const scene = createOverlayScene({ site, localDate, formatter })
  const cells = site.photos.map((photo, photoIndex) => {
    const size = fitPhoto(photo, bounds)
    return createColumn({ gap: 3, width: size.width }, [
      {
        type: 'photo',
        photo,
        overlay: createPhotoOverlay({ scene, photo, size }),
        missingText: createText('caption', translate('photo.missing.title'), {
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
