import { execFileSync } from 'node:child_process'
import path from 'node:path'

/** The pages of a PDF as [{ widthPt, heightPt, text, images: [{ width, height }], strokeColors }]. */
export function readPdfPages(pdfBytes) {
  const scriptPath = path.join(__dirname, 'printPdfPages.mjs')
  return JSON.parse(execFileSync(process.execPath, [scriptPath], { input: pdfBytes }))
}
