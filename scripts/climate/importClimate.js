// Replaces the climate asset with NASA POWER's monthly climatology. docs/climate.md lists the options.

import fs from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'
import { MS_PER_MINUTE } from '../../utils/calendar'
import { CLIMATE_ASSET_PATH, encodeClimateAsset, writeJsonAtomically } from './climateAsset'
import { downloadGrid } from './power/downloadGrid'
import { createPowerClient } from './power/powerClient'

const OPTION_DEFAULTS = {
  'base-url': 'https://power.larc.nasa.gov',
  output: CLIMATE_ASSET_PATH,
  'cache-directory': path.resolve(__dirname, '../../node_modules/.cache/sunsill-climate'),
  'request-interval-ms': '1000',
  'retry-delay-ms': '2000',
}
const REGIONS_PER_PROGRESS_LINE = 12

function parseDurationMs(values, optionName) {
  if (!/^\d+$/.test(values[optionName])) {
    throw new Error(`--${optionName} must be a non-negative integer, got "${values[optionName]}"`)
  }
  return Number(values[optionName])
}

function readOptions() {
  const options = Object.fromEntries(
    Object.entries(OPTION_DEFAULTS).map(([name, value]) => [
      name,
      { type: 'string', default: value },
    ]),
  )
  const { values } = parseArgs({ options })
  const baseUrl = values['base-url']
  if (!/^https?:/.test(baseUrl) || !URL.canParse(baseUrl)) {
    throw new Error(`--base-url must be an HTTP or HTTPS URL, got "${baseUrl}"`)
  }
  return {
    baseUrl,
    outputPath: values.output,
    // One subdirectory per host keeps a mock server's responses out of a real import.
    cacheDirectory: path.join(values['cache-directory'], encodeURIComponent(new URL(baseUrl).host)),
    requestIntervalMs: parseDurationMs(values, 'request-interval-ms'),
    retryDelayMs: parseDurationMs(values, 'retry-delay-ms'),
  }
}

function createProgressPrinter() {
  const startMs = Date.now()
  return ({ downloadedCount, remainingCount, totalCount }) => {
    if (downloadedCount > 1 && remainingCount % REGIONS_PER_PROGRESS_LINE !== 0) return
    const remainingMs = ((Date.now() - startMs) / downloadedCount) * remainingCount
    const remainingMinutes = Math.ceil(remainingMs / MS_PER_MINUTE)
    console.log(
      `${totalCount - remainingCount} of ${totalCount} regions, about ${remainingMinutes} min left`,
    )
  }
}

async function importClimate() {
  const { outputPath, cacheDirectory, ...clientOptions } = readOptions()
  const client = createPowerClient({
    ...clientOptions,
    onRetry: ({ cause, delayMs }) => console.log(`Retrying in ${delayMs} ms: ${cause}`),
  })
  const grid = await downloadGrid({ client, cacheDirectory, onProgress: createProgressPrinter() })
  writeJsonAtomically(outputPath, encodeClimateAsset(grid))
  fs.rmSync(cacheDirectory, { recursive: true })

  console.log(`Wrote ${outputPath}: ${grid.provenance.source}, ${grid.provenance.period}`)
  console.log(`Peak memory: ${Math.ceil((process.resourceUsage().maxRSS * 1024) / 1e6)} MB`)
}

importClimate().catch((error) => {
  console.error(`Import failed: ${error.message}`)
  console.error('The climate asset is unchanged. The next run resumes from the cached regions.')
  process.exitCode = 1
})
