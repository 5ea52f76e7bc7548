import { createTranslate } from '../../../localization/i18n'
import { renderDocumentHtml } from '../../../utils/export/documentHtml'
import { listPhotoNodes } from '../../../utils/export/documentNodes'
import { describeClimateSource } from '../../../utils/format/climateSource'
import { createEmptyObstruction } from '../../../utils/shade/obstruction'
import {
  createDocumentFixture,
  createLongestContent,
  createPhotoFixtures,
  MARKUP_NAME,
} from '../../fixtures/reportDocuments'

function listTexts(nodes) {
  return nodes.flatMap((node) => node.text ?? listTexts(node.children ?? []))
}

function readText(options) {
  return listTexts(createDocumentFixture(options).pages).join('\n')
}

function renderHtml(options) {
  return renderDocumentHtml(createDocumentFixture(options), {
    language: 'en',
    photoBase64ById: new Map(),
  })
}

test('shows the company, customer, address and notes when they are set', () => {
  const site = { customer: 'Customer 12', address: '1 Sample Street', notes: 'Meter in the cellar' }
  const settings = { companyName: 'Sample Solar', companyContact: 'office@example.com' }
  expect(readText({ site, settings }).split('\n')).toEqual(
    expect.arrayContaining([...Object.values(site), ...Object.values(settings)]),
  )
})

test('has no label for a detail that is not set', () => {
  expect(readText()).not.toMatch(/Customer|Address|Notes/)
})

test('leaves out the position on request', () => {
  expect(readText()).toContain('40.000°')
  expect(renderHtml({ shouldIncludeCoordinates: false })).not.toMatch(/40\.000°|105\.000°|Position/)
})

test('names the source of the climate data', () => {
  expect(readText()).toContain(describeClimateSource(createTranslate('en')))
})

test('presents the yield of a partly mapped site as an upper bound', () => {
  const obstruction = createEmptyObstruction()
  obstruction.horizon.fill(10, 90, 150)
  expect(readText({ site: { obstruction } })).toMatch(
    /up to [\d,]+\n[^]*Shade partly mapped\n\d+% of the sun’s path/,
  )
})

test.each([false, true])('gives an upper bound no likely range (clearSky: %s)', (clearSky) => {
  const rangePattern = /[\d,]{3,} to [\d,]{3,}|likely within/
  const obstruction = createEmptyObstruction()
  expect(readText({ site: { clearSky } })).toMatch(rangePattern)
  expect(readText({ site: { clearSky, obstruction } })).not.toMatch(rangePattern)
})

test('shows the loss to an overhang as a lower bound when the skyline is unscanned', () => {
  const obstruction = { ...createEmptyObstruction(), ceiling: new Array(360).fill(30) }
  expect(readText({ site: { obstruction } })).toMatch(/Lost to shade\n≥\s\d\d%/)
})

test('claims no loss of 0% for a scan of only the sky that the sun never crosses', () => {
  const obstruction = createEmptyObstruction()
  obstruction.horizon.fill(0, 0, 40)
  expect(readText({ site: { obstruction } })).toContain('Lost to shade\n–')
})

test('has no caveat for a fully mapped site', () => {
  expect(readText()).not.toMatch(/up to|partly mapped/)
})

test('says when the figures assume a clear sky', () => {
  expect(readText({ site: { clearSky: true } })).toContain('Best case')
})

test('lists every roof face and their total', () => {
  expect(readText(createLongestContent('a ', 0))).toMatch(/Roof face 6\n[^]*Total\n+6,000\skWp/)
})

test('gives the image the content of the PDF, apart from the page furniture', () => {
  const site = { photos: createPhotoFixtures(2) }
  const removeFooters = (text) => text.replace(/\n(Page \d of 2|.*Made with Sunsill)/g, '')
  expect(removeFooters(readText({ site, isPaged: false }))).toBe(removeFooters(readText({ site })))
})

test('keeps the aspect ratio of portrait and landscape photos', () => {
  const [portrait, photo] = createPhotoFixtures(2)
  const photos = [portrait, { ...photo, width: 2048, height: 1024 }]
  const nodes = listPhotoNodes(createDocumentFixture({ site: { photos } }).pages)
  expect(nodes.map(({ style }) => style.width / style.height)).toEqual([
    expect.closeTo(0.75, 1),
    expect.closeTo(2, 1),
  ])
})

test('escapes every text of the user', () => {
  const site = {
    name: MARKUP_NAME,
    customer: MARKUP_NAME,
    address: MARKUP_NAME,
    notes: MARKUP_NAME,
  }
  const settings = { companyName: MARKUP_NAME, companyContact: MARKUP_NAME }
  expect(renderHtml({ site, settings })).not.toContain('<img')
})

test.each([
  ['the pole', { lat: 90, lon: 0, timeZone: 'UTC', elevationM: null }],
  [
    'a fully shaded site',
    { obstruction: { ...createEmptyObstruction(), horizon: new Array(360).fill(90) } },
  ],
  ['an unscanned site', { obstruction: createEmptyObstruction(), photos: createPhotoFixtures(1) }],
])('has only valid figures and texts for %s', (_name, site) => {
  expect(renderHtml({ site })).not.toMatch(/NaN|Infinity|undefined|null|\[missing/)
})
