import { fromByteArray } from 'base64-js'
import { createTranslate } from '../../localization/i18n'
import { LANGUAGES } from '../../localization/languages'
import { renderDocumentHtml } from '../../utils/export/documentHtml'
import { listPhotoNodes } from '../../utils/export/documentNodes'
import { createSampleJpeg } from '../fakes/sampleImages'
import {
  createDocumentFixture,
  createLongestContent,
  createPhotoFixtures,
  MARKUP_NAME,
} from '../fixtures/reportDocuments'
import { launchBrowser, renderPdf } from './support/chromium'
import { readPdfPages } from './support/pdfPages'

const PHOTO_BASE64 = fromByteArray(createSampleJpeg())
const WIDE_FONT_STYLE = '<style>p, text { font-family: Verdana, "DejaVu Sans" }</style>'
const GERMAN_SAMPLE = 'Wohnungsbaugenossenschaft Südwest '

let browser

beforeAll(async () => {
  browser = await launchBrowser()
})
afterAll(() => browser.close())

function renderHtml(reportDocument) {
  const entries = listPhotoNodes(reportDocument.pages).map(({ photo }) => [photo.id, PHOTO_BASE64])
  return renderDocumentHtml(reportDocument, { language: 'en', photoBase64ById: new Map(entries) })
}

async function printPages(options, extraStyle = '') {
  const reportDocument = createDocumentFixture(options)
  const { widthPt: width, heightPt: height } = reportDocument.paper
  const html = renderHtml(reportDocument) + extraStyle
  return readPdfPages(await renderPdf(browser, { html, width, height }))
}

/** How many pixels each page clips, in a wide font and on the shorter paper. */
async function measureClipping(options) {
  const page = await browser.newPage()
  await page.setContent(
    renderHtml(createDocumentFixture({ ...options, regionCode: 'US' })) + WIDE_FONT_STYLE,
  )
  const clippedPx = await page.$$eval('section', (sections) =>
    sections.map(
      (node) => node.scrollHeight - node.clientHeight + node.scrollWidth - node.clientWidth,
    ),
  )
  await page.close()
  return clippedPx
}

test.each([0, 2, 12])('has two pages with %d photos, all on the second', async (photoCount) => {
  const pages = await printPages({ site: { photos: createPhotoFixtures(photoCount) } })
  expect(pages.map((page) => page.images.length)).toEqual([0, photoCount])
  expect(pages[1].text).toContain('Sky diagram')
})

test.each([
  ['DE', 595, 842],
  ['US', 612, 792],
])(
  'fills two pages of the paper of %s with the longest texts',
  async (regionCode, widthPt, heightPt) => {
    const pages = await printPages(
      { ...createLongestContent(GERMAN_SAMPLE, 12), regionCode },
      WIDE_FONT_STYLE,
    )
    expect(pages).toMatchObject(
      ['Page 1 of 2', 'Page 2 of 2'].map((label) => ({
        widthPt: expect.closeTo(widthPt, -1),
        heightPt: expect.closeTo(heightPt, -1),
        text: expect.stringContaining(label),
      })),
    )
  },
)

test('prints markup in a name as plain text', async () => {
  const pages = await printPages({ site: { name: MARKUP_NAME } })
  expect(pages[0].text).toContain('<img src=x onerror=f()> "Mü" & Sö/')
})

test.each(Object.keys(LANGUAGES))(
  'clips nothing with the longest texts in %s',
  async (language) => {
    const content = createLongestContent(GERMAN_SAMPLE, 12)
    expect(await measureClipping({ ...content, translate: createTranslate(language) })).toEqual([
      0, 0,
    ])
  },
)

test.each([
  ['one unbroken word', 'W', 12],
  ['one unbroken word and no photos', 'W', 0],
  ['a line break after every letter', 'a\n', 1],
])('clips nothing when every text is %s', async (_name, sample, photoCount) => {
  expect(await measureClipping(createLongestContent(sample, photoCount))).toEqual([0, 0])
})

test('clips nothing with the longest texts in a language that is 40% longer than English', async () => {
  const translateEnglish = createTranslate('en')
  function translate(key, values) {
    const text = translateEnglish(key, values)
    const isSentence = /^(export|report|climate|sky)\./.test(key)
    return isSentence ? `${text} ${text.slice(0, 0.4 * text.length).toLowerCase()}` : text
  }
  expect(await measureClipping({ ...createLongestContent(GERMAN_SAMPLE, 12), translate })).toEqual([
    0, 0,
  ])
})
