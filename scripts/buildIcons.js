// Renders the app icon, the Android adaptive icons and the splash image from the app's emblem.

import path from 'node:path'
import { colors, emblemColors } from '../components/theme'
import { launchBrowser } from '../test/browser/support/chromium'
import { createSkyIllustration } from '../utils/drawing/skyIllustration'
import { renderSvgMarkup } from '../utils/drawing/svgMarkup'

const IMAGE_SIZE = 1024
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images')

/** Android tints a themed icon and reads only its alpha channel. */
const MONOCHROME_PALETTE = {
  ...Object.fromEntries(Object.keys(emblemColors).map((key) => [key, '#ffffff'])),
  blocked: 'none',
  skyZenith: 'transparent',
  skyHorizon: 'transparent',
}

// A launcher's mask is guaranteed to keep only the central 61% of an adaptive icon.
const IMAGES = [
  { name: 'icon', emblemShare: 0.84, palette: emblemColors, background: colors.background },
  { name: 'adaptive-icon', emblemShare: 0.58, palette: emblemColors },
  { name: 'monochrome-icon', emblemShare: 0.58, palette: MONOCHROME_PALETTE },
  { name: 'splash-icon', emblemShare: 0.98, palette: emblemColors },
]

async function buildIcons() {
  const browser = await launchBrowser()
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } })
  for (const { name, emblemShare, palette, background = 'none' } of IMAGES) {
    const size = Math.round(emblemShare * IMAGE_SIZE)
    const emblem = renderSvgMarkup(createSkyIllustration({ size, palette }))
    const style = `margin:0;height:100vh;display:grid;place-items:center;background:${background}`
    await page.setContent(`<body style="${style}">${emblem}</body>`)
    const imagePath = path.join(OUTPUT_DIRECTORY, `${name}.png`)
    await page.screenshot({ path: imagePath, omitBackground: background === 'none' })
  }
  await browser.close()
}

buildIcons()
