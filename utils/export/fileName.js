// Everything that a file system, a URI or a mail client treats specially: ASCII punctuation apart
// from "()+,-._", control and direction characters, symbols and emoji.
const UNSAFE_PATTERN = /[^\w()+,.\u00c0-\u1fff\u3040-\ud7ff-]+/g
const WINDOWS_RESERVED_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=$|\.)/i
const FALLBACK_NAME = 'Sunsill'

/** A file name that is valid on iOS, Android and Windows: "Garage roof PVGIS.txt". */
export function createFileName({ siteName, suffix = '', extension }) {
  const cleanText = (text) => text.replace(UNSAFE_PATTERN, ' ').replace(/^[ .-]+|[ .]+$/g, '')
  const baseName = [cleanText(siteName) || FALLBACK_NAME, cleanText(suffix)].join(' ').trim()
  return `${baseName.replace(WINDOWS_RESERVED_PATTERN, '$1_')}.${extension}`
}
