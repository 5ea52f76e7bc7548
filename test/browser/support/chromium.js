import { chromium } from 'playwright-core'
import which from 'which'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable']

/**
 * This list replaces Playwright's. The address bar's popups are web pages, which would triple the
 * processor time of opening a phone; the other features use the network or delay input.
 */
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'InitialWebUI',
  'WebUIReloadButton',
  'PreloadTopChromeWebUI',
  'AimEnabled',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
]

function findExecutable() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`)
  }
  return executablePath
}

export function launchBrowser() {
  return chromium.launch({
    executablePath: findExecutable(),
    args: [
      '--disable-background-networking',
      '--disable-gpu',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  })
}

/** Prints `html` as the phone's print service does. `width` and `height` are in points. */
export async function renderPdf(browser, { html, width, height }) {
  const page = await browser.newPage()
  try {
    await page.setContent(html)
    const size = { width: `${width / 72}in`, height: `${height / 72}in` }
    return await page.pdf({ ...size, printBackground: true })
  } finally {
    await page.close()
  }
}
