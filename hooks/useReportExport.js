import { useDispatch } from 'react-redux'
import { trackEvent } from '../store/statistics'
import { renderDocumentHtml } from '../utils/export/documentHtml'
import { listPhotoNodes } from '../utils/export/documentNodes'
import { runExportStep } from '../utils/export/exportError'
import { createFileName } from '../utils/export/fileName'
import { useAsyncTask } from './useAsyncTask'
import { useFileExport } from './useFileExport'
import { useLanguage } from './useLanguage'
import { useServices } from './useServices'

// About 220 dpi on paper. Twelve photos at full size could exhaust the print service's memory.
const PHOTO_PIXEL_RATIO = 2.3

/** One photo at a time, to bound memory. A photo whose file is missing gets no entry. */
async function readPhotos(reportDocument, { files, images }) {
  const photoBase64ById = new Map()
  for (const { photo, style } of listPhotoNodes(reportDocument.pages)) {
    if (!(await files.exists(photo.path))) continue
    const scale = Math.min(1, (PHOTO_PIXEL_RATIO * style.width) / photo.width)
    const size = {
      width: Math.round(photo.width * scale),
      height: Math.round(photo.height * scale),
    }
    photoBase64ById.set(photo.id, await images.readResizedBase64(files.getUri(photo.path), size))
  }
  return photoBase64ById
}

/**
 * An async task whose `run({ format, destination })` exports the document: 'pdf' or 'png', to
 * 'share' or 'gallery'. `captureImage()` resolves to the URI of the document's PNG.
 */
export function useReportExport(reportDocument, captureImage) {
  const services = useServices()
  const language = useLanguage()
  const dispatch = useDispatch()
  const { shareFile, saveImage } = useFileExport()

  async function createPdf() {
    const photoBase64ById = await runExportStep('photos', () =>
      readPhotos(reportDocument, services),
    )
    const html = renderDocumentHtml(reportDocument, { language, photoBase64ById })
    const { widthPt, heightPt } = reportDocument.paper
    return runExportStep('print', () =>
      services.print.createPdf({ html, width: widthPt, height: heightPt }),
    )
  }

  return useAsyncTask(async ({ format, destination }) => {
    const file = {
      name: createFileName({ siteName: reportDocument.title, extension: format }),
      uri: await (format === 'pdf' ? createPdf() : captureImage()),
    }
    const outcome = await (destination === 'gallery' ? saveImage(file) : shareFile(file, format))
    if (outcome !== 'denied') dispatch(trackEvent('export_finished', { format }))
    return outcome
  })
}
