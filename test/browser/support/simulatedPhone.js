import { DEFAULT_SETTINGS } from '../../../dev/simulator/simulatorSettings'
import { createTranslate } from '../../../localization/i18n'
import { resolveLanguage } from '../../../localization/languages'
import { launchBrowser, renderPdf } from './chromium'
import { createSimulatorControls, createUserControls, readDownload } from './phoneControls'

const LOAD_TIMEOUT_MS = 110_000
const ACTION_TIMEOUT_MS = 20_000
const SAVE_DURATION_MS = 300
const SETTING_NAMES = [...Object.keys(DEFAULT_SETTINGS), 'pose']
/** English without a region would be American. This is the locale of the Jest fakes. */
const EUROPEAN_ENGLISH = {
  regionCode: 'DE',
  currencyCode: 'EUR',
  currencySymbol: '€',
  uses24HourClock: true,
  firstWeekday: 1,
}

function splitOptions(options) {
  const entries = Object.entries(options)
  const isSetting = ([name]) => SETTING_NAMES.includes(name)
  return {
    settings: { now: '2027-02-20T10:30:00Z', ...Object.fromEntries(entries.filter(isSetting)) },
    data: Object.fromEntries(entries.filter((entry) => !isSetting(entry))),
  }
}

/** Scales text as the system font size does: icons and drawings keep their size. */
function createFontScaleCss(fontScale) {
  return `body { text-size-adjust: ${fontScale * 100}% !important }
    svg, [style*='font-family: ionicons' i] { text-size-adjust: 100% !important }`
}

/** Opens the app on a new simulated phone. docs/simulator.md lists the options. */
export async function openSimulatedPhone({
  browser: sharedBrowser,
  viewport = { width: 390, height: 844 },
  pixelRatio = 1,
  fontScale = 1,
  language = 'en',
  region,
  timeZone = 'Europe/Berlin',
  locale,
  hasReducedMotion = false,
  ...options
} = {}) {
  const browser = sharedBrowser ?? (await launchBrowser())
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: pixelRatio,
    // text-size-adjust applies only under mobile emulation.
    isMobile: true,
    locale: region ? `${language}-${region}` : language,
    timezoneId: timeZone,
    reducedMotion: hasReducedMotion ? 'reduce' : 'no-preference',
  })
  const close = () => (sharedBrowser ? context.close() : browser.close())
  const page = await context.newPage()
  page.setDefaultTimeout(ACTION_TIMEOUT_MS)

  const errors = []
  const downloads = []
  page.on('pageerror', (error) => errors.push(error.message))
  page.on('console', (message) => {
    const isIconRequest = message.location().url.endsWith('/favicon.ico')
    if (message.type() === 'error' && !isIconRequest) errors.push(message.text())
  })
  page.on('download', (download) => downloads.push({ read: () => readDownload(download) }))

  // A development server would otherwise reload the page whenever a source file changes.
  await page.routeWebSocket(/.*/, () => {})
  await page.exposeFunction('renderPdf', async (document) =>
    (await renderPdf(browser, document)).toString('base64'),
  )
  const simulatorOptions = JSON.stringify({
    ...splitOptions(options),
    locale: { ...(language === 'en' && !region && EUROPEAN_ENGLISH), ...locale },
  })
  await page.addInitScript(
    `window.sunsillOptions = { ...${simulatorOptions}, renderPdf: (page) => window.renderPdf(page) }`,
  )

  async function loadApp() {
    const [bundle] = await Promise.all([
      page.waitForResponse((response) => response.request().resourceType() === 'script', {
        timeout: LOAD_TIMEOUT_MS,
      }),
      page.goto(process.env.SUNSILL_URL, { timeout: LOAD_TIMEOUT_MS }),
    ])
    if (bundle.status() >= 400) {
      const { message } = await (await page.request.get(bundle.url())).json()
      throw new Error(`The bundle did not build: ${message}`)
    }
    if (fontScale !== 1) await page.addStyleTag({ content: createFontScaleCss(fontScale) })
    try {
      await page.locator('#root [role]').first().waitFor({ state: 'attached', timeout: 45_000 })
    } catch (cause) {
      throw new Error(`The app did not render. Page errors: ${errors.join('\n')}`, { cause })
    }
  }

  const simulatorControls = createSimulatorControls(page)
  await loadApp().catch(async (error) => {
    await close()
    throw error
  })

  return {
    page,
    translate: createTranslate(resolveLanguage(null, [language])),
    errors,
    downloads,
    close,
    ...createUserControls(page),
    ...simulatorControls,
    /** Sends the app to the background and launches it again on the same storage. */
    async reload() {
      await simulatorControls.setActive(false)
      await page.waitForTimeout(SAVE_DURATION_MS)
      await page.evaluate(() => window.sunsillSimulator.services.disk.flush())
      await loadApp()
    },
  }
}
