// Reads a PDF from standard input and prints its pages as JSON. pdf.js is an ES module that Jest
// cannot load, so it runs in a process of its own.
import { buffer } from 'node:stream/consumers'
import { getDocument, OPS, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs'

async function readPage(page) {
  const { items } = await page.getTextContent()
  const { fnArray, argsArray } = await page.getOperatorList()
  const listArguments = (operator) =>
    argsArray.filter((_item, index) => fnArray[index] === operator)
  const [, , widthPt, heightPt] = page.view
  return {
    widthPt,
    heightPt,
    text: items
      .map((item) => item.str + (item.hasEOL ? ' ' : ''))
      .join('')
      .replace(/\s+/g, ' '),
    images: listArguments(OPS.paintImageXObject).map(([, width, height]) => ({ width, height })),
    strokeColors: listArguments(OPS.setStrokeRGBColor).map(
      (rgb) => `#${Buffer.from(rgb).toString('hex')}`,
    ),
  }
}

const data = new Uint8Array(await buffer(process.stdin))
const pdf = await getDocument({ data, verbosity: VerbosityLevel.ERRORS }).promise
const pages = []
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
  pages.push(await readPage(await pdf.getPage(pageNumber)))
}
process.stdout.write(JSON.stringify(pages))
