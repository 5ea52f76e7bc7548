import { readFile } from 'node:fs/promises'

// The functions given to page.evaluate run in the page. They avoid async and spread syntax, for
// which the test transform would insert helpers that the page does not have.

/** A sheet comes last in the document, so the last match is the one in front. */
function findVisible(locator) {
  return locator.filter({ visible: true }).last()
}

/** What a user does with the phone. A `label` is a visible text or an accessibility label. */
export function createUserControls(page) {
  const find = (label) =>
    findVisible(page.getByLabel(label, { exact: true }).or(page.getByText(label, { exact: true })))

  return {
    find,
    tap: (label, options) => find(label).click(options),
    longPress: (label) => find(label).click({ delay: 700 }),
    fill: (label, text) =>
      findVisible(page.getByRole('textbox', { name: label, exact: true })).fill(text),
    /** `text` is a substring or a regular expression. */
    waitForText: (text, options) => findVisible(page.getByText(text)).waitFor(options),
    readText: () => page.locator('body').innerText(),

    async drag(from, to, stepCount = 12) {
      await page.mouse.move(from.x, from.y)
      await page.mouse.down()
      await page.mouse.move(to.x, to.y, { steps: stepCount })
      await page.mouse.up()
    },

    /** Taps `label`, and answers the file picker with `file`: { name, text | bytes }. */
    async pickFile(label, { name, text, bytes }) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), find(label).click()])
      const buffer = Buffer.from(bytes ?? text)
      await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer })
    },

    /** Taps `label`, and resolves to the { name, bytes } of the file that it shares or saves. */
    async receiveFile(label) {
      const download = page.waitForEvent('download', { timeout: 60_000 })
      const [file] = await Promise.all([download.then(readDownload), find(label).click()])
      return file
    },
  }
}

export async function readDownload(download) {
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) }
}

/** Changes to the simulated world, and reads of the simulated hardware. */
export function createSimulatorControls(page) {
  return {
    /** `pose` is relative to true north, and can be partial. */
    setPose: (pose) => page.evaluate((value) => window.sunsillSimulator.world.setPose(value), pose),
    updateSettings: (changes) =>
      page.evaluate((value) => window.sunsillSimulator.world.updateSettings(value), changes),
    setActive: (isActive) =>
      page.evaluate(
        (value) => window.sunsillSimulator.services.appState.setActive(value),
        isActive,
      ),
    listStoredFiles: () =>
      page.evaluate(() => window.sunsillSimulator.services.files.listAllFiles()),
    readStoredText: (filePath) =>
      page.evaluate((value) => window.sunsillSimulator.services.files.readText(value), filePath),
    listEvents: () => page.evaluate(() => window.sunsillSimulator.services.analytics.events),
    waitForCamera: () => page.locator('[data-testid="camera-preview"][data-is-drawn]').waitFor(),
  }
}
