// Exports the Hermes bundle of each platform and checks its size and its sources.

import fs from 'node:fs'
import path from 'node:path'
import { readJsonFile } from '../evaluate/reporting'
import { listBundleProblems } from './bundleRules'
import {
  PLATFORMS,
  reportProblems,
  ROOT_DIRECTORY,
  runExpo,
  withTemporaryDirectory,
} from './expoProject'

// React Native ships no Hermes compiler for Linux on Arm; the JavaScript bundle is checked there.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64'

withTemporaryDirectory((outputDirectory) => {
  runExpo(
    [
      ...['export', '--source-maps', '--output-dir', outputDirectory],
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ],
    ROOT_DIRECTORY,
  )

  const { fileMetadata } = readJsonFile(outputDirectory, 'metadata.json')
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle)
    const sizeBytes = fs.statSync(bundlePath).size
    const { sources } = readJsonFile(`${bundlePath}.map`)
    reportProblems(
      `${platform} bundle (${path.extname(bundlePath)}, ${(sizeBytes / 1e6).toFixed(2)} MB, ${sources.length} sources)`,
      listBundleProblems({ sources, sizeBytes }),
    )
  }
})
