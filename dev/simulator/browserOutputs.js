import { toByteArray } from 'base64-js'
import { strFromU8, strToU8 } from 'fflate'
import { captureRef } from 'react-native-view-shot'
import { createFakeFilePicker } from '../../test/fakes/fakeFilePicker'
import { createTemporaryFile } from '../../test/fakes/memoryFiles'

function downloadFile(uri, bytes) {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([bytes]))
  link.download = uri.split('/').pop()
  link.click()
}

function openPrintDialog(html) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true })
  frame.onload = () => {
    frame.contentWindow.onafterprint = () => frame.remove()
    frame.contentWindow.print()
  }
  document.body.append(frame)
}

function chooseFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' })
    input.onchange = () => resolve(input.files[0])
    input.oncancel = () => resolve(null)
    input.click()
  })
}

/**
 * Print, view capture, sharing, gallery and file picker. A page cannot write a PDF: `renderPdf`
 * (from the browser tests) does, and without it, sharing a PDF opens the browser's print dialog.
 */
export function createBrowserOutputs({ world, disk, cacheFiles, renderPdf }) {
  const filePicker = createFakeFilePicker(cacheFiles)
  return {
    print: {
      async createPdf(page) {
        const bytes = renderPdf ? toByteArray(await renderPdf(page)) : strToU8(page.html)
        return createTemporaryFile(disk, 'pdf', bytes)
      },
    },
    viewCapture: {
      async capturePng(viewRef, { pixelWidth: width, pixelHeight: height }) {
        const base64 = await captureRef(viewRef, { format: 'png', result: 'base64', width, height })
        return createTemporaryFile(disk, 'png', toByteArray(base64))
      },
    },
    sharing: {
      async shareFile(uri, type) {
        if (type === 'pdf' && !renderPdf) openPrintDialog(strFromU8(disk.readFile(uri)))
        else downloadFile(uri, disk.readFile(uri))
      },
    },
    gallery: {
      async saveImage(uri) {
        if (world.getSettings().isGalleryDenied) return 'denied'
        downloadFile(uri, disk.readFile(uri))
        return 'saved'
      },
    },
    filePicker: {
      async pickFile() {
        const file = await chooseFile()
        if (!file) return null
        filePicker.setNextFile({ name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) })
        return filePicker.pickFile()
      },
    },
  }
}
