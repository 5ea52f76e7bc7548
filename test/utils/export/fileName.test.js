import * as fc from 'fast-check'
import { createFileName } from '../../../utils/export/fileName'
import { MARKUP_NAME } from '../../fixtures/reportDocuments'

test.each([
  ['Garage roof', 'Garage roof.pdf'],
  ['Dach Süd (2), Łódź', 'Dach Süd (2), Łódź.pdf'],
  ['屋根', '屋根.pdf'],
  [MARKUP_NAME, 'img src x onerror f() Mü Sö.pdf'],
  ['../../site 50% #2', 'site 50 2.pdf'],
  ['🌞', 'Sunsill.pdf'],
  ['CON', 'CON_.pdf'],
])('names the file of %j %j', (siteName, expectedName) => {
  expect(createFileName({ siteName, extension: 'pdf' })).toBe(expectedName)
})

test('gives a valid name for any site name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 40, size: 'max' }), (siteName) => {
      const name = createFileName({ siteName, suffix: 'photo 12', extension: 'png' })
      expect(name).toMatch(/^[^. ][^<>:"/\\|?*#%\p{Cc}\p{Cs}]*\.png$/u)
      expect(Buffer.byteLength(name)).toBeLessThan(256)
    }),
    { seed: 20270111, numRuns: 300 },
  )
})
