// The regions whose standard paper is US Letter, as in the Unicode CLDR.
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ')
const A4 = { name: 'a4', widthPt: 595, heightPt: 842 }
const LETTER = { name: 'letter', widthPt: 612, heightPt: 792 }

export function getPaper(regionCode) {
  return LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4
}
