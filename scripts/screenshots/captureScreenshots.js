// Usage: npm run capture:screenshots -- [--only <name prefix>,...] [--size 390x844,...]
//   [--language de] [--font-scale 1.3] [--pixel-ratio 2] [--jobs 2]
import { readdirSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'
import { MIN_TOUCH_SIZE } from '../../components/theme'
import { launchBrowser } from '../../test/browser/support/chromium'
import { openSimulatedPhone } from '../../test/browser/support/simulatedPhone'
import { startWebServer } from '../../test/browser/support/webServer'
import { createRange } from '../../utils/arrays'
import { listVariants } from './variants'

const STATES_DIRECTORY = path.join(__dirname, 'states')
const OUTPUT_DIRECTORY = 'screenshots'
const ANIMATION_DURATION_MS = 800
const FLAG_NAMES = ['only', 'size', 'language', 'font-scale', 'pixel-ratio', 'jobs']

function reportFailure(name, error) {
  console.error(`FAILED ${name}\n    ${error.message.split('\n').slice(0, 6).join('\n    ')}`)
  process.exitCode = 1
}

function loadStates(prefixes) {
  return readdirSync(STATES_DIRECTORY)
    .flatMap((fileName) => {
      try {
        return require(path.join(STATES_DIRECTORY, fileName)).states ?? []
      } catch (error) {
        reportFailure(fileName, error)
        return []
      }
    })
    .filter(({ name }) => prefixes.some((prefix) => name.startsWith(prefix)))
}

/** A state that fails is captured too, because the picture shows where it stopped. */
async function captureState({ state, variant }, commonOptions) {
  const outputPath = path.join(OUTPUT_DIRECTORY, variant.directoryName, `${state.name}.png`)
  let phone
  try {
    phone = await openSimulatedPhone({ ...commonOptions, ...variant.options, ...state.options })
    const { page } = phone
    await Promise.resolve(state.prepare?.(phone)).catch((error) => reportFailure(outputPath, error))
    await page.waitForTimeout(ANIMATION_DURATION_MS)
    await page.screenshot({ path: outputPath })
    await page.addScriptTag({ path: path.join(__dirname, 'pageAudit.js') })
    const findings = [
      ...new Set(phone.errors.map((message) => `page error: ${message.slice(0, 300)}`)),
      ...(await page.evaluate((size) => window.auditPage(size), MIN_TOUCH_SIZE)),
    ]
    console.log([outputPath, ...findings].join('\n    '))
  } catch (error) {
    reportFailure(outputPath, error)
  } finally {
    await phone?.close()
  }
}

async function captureScreenshots() {
  const { values: flags } = parseArgs({
    options: Object.fromEntries(FLAG_NAMES.map((name) => [name, { type: 'string' }])),
  })
  const states = loadStates((flags.only ?? '').split(','))
  if (states.length === 0) throw new Error(`No state's name starts with "${flags.only}"`)
  const queue = listVariants(flags).flatMap((variant) =>
    states.map((state) => ({ state, variant })),
  )

  const stopWebServer = await startWebServer()
  const browser = await launchBrowser()
  const commonOptions = {
    browser,
    hasProBanner: true,
    pixelRatio: Number(flags['pixel-ratio'] ?? 1),
  }
  await Promise.all(
    createRange(Number(flags.jobs ?? 1)).map(async () => {
      while (queue.length > 0) await captureState(queue.shift(), commonOptions)
    }),
  )
  await browser.close()
  await stopWebServer()
}

captureScreenshots().catch((error) => {
  console.error(error.message)
  process.exit(1)
})
