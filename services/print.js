import { printToFileAsync } from 'expo-print'
import { limitDuration } from './timeout'

const PRINT_TIMEOUT_MS = 60_000

export function createPrintService() {
  return {
    /** `width` and `height` are in points. textZoom keeps Android's font size out of the layout. */
    async createPdf({ html, width, height }) {
      const options = { html, width: Math.round(width), height: Math.round(height), textZoom: 100 }
      const { uri } = await limitDuration(printToFileAsync(options), {
        operationName: 'printToFileAsync',
        timeoutMs: PRINT_TIMEOUT_MS,
      })
      // iOS resolves with an exception object when the renderer produced no data.
      if (!uri) throw new Error('printToFileAsync returned no uri')
      return uri
    },
  }
}
