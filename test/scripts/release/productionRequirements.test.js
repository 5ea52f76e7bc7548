import fs from 'node:fs'
import path from 'node:path'
import { PLATFORMS, withTemporaryDirectory } from '../../../scripts/release/expoProject'
import { listProductionProblems } from '../../../scripts/release/productionRequirements'

const BILLING_MODULE_FILES = {
  'modules/store-billing/expo-module.config.json': JSON.stringify({
    platforms: ['apple', 'android'],
    apple: { modules: ['StoreBillingModule'] },
    android: { modules: ['expo.modules.storebilling.StoreBillingModule'] },
  }),
  'modules/store-billing/ios/StoreBilling.podspec': '',
  'modules/store-billing/android/build.gradle': '',
}

/** Runs the check, with Expo's own autolinking, on a project that consists of `files`. */
function listProjectProblems(files, climateKind) {
  return withTemporaryDirectory((projectDirectory) => {
    for (const [filePath, text] of Object.entries({ 'package.json': '{}', ...files })) {
      fs.mkdirSync(path.join(projectDirectory, path.dirname(filePath)), { recursive: true })
      fs.writeFileSync(path.join(projectDirectory, filePath), text)
    }
    return listProductionProblems({ projectDirectory, platforms: PLATFORMS, climateKind })
  })
}

test('production builds with StoreBilling and the satellite grid', async () => {
  expect(await listProjectProblems(BILLING_MODULE_FILES, 'satellite')).toEqual([])
})

test('production refuses to build without StoreBilling', async () => {
  expect(await listProjectProblems({}, 'satellite')).toEqual([
    expect.stringContaining('No native module StoreBilling is autolinked for ios'),
    expect.stringContaining('No native module StoreBilling is autolinked for android'),
  ])
})

test('production refuses to build with the modelled grid, and names the command', async () => {
  expect(await listProjectProblems(BILLING_MODULE_FILES, 'modelled')).toEqual([
    expect.stringContaining('npm run import:climate'),
  ])
})
