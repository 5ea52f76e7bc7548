import { shareAsync } from 'expo-sharing'

/** Android reads `mimeType`. iOS reads `UTI`, and appends its extension when the file's differs. */
const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  text: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  data: { mimeType: 'application/octet-stream', UTI: 'public.data' },
}

export function createSharingService() {
  return {
    /** Resolves when the share sheet closes, also when the user has cancelled it. */
    async shareFile(uri, type) {
      if (!FILE_TYPES[type]) throw new Error(`shareFile: unknown type "${type}"`)
      await shareAsync(uri, FILE_TYPES[type])
    },
  }
}
