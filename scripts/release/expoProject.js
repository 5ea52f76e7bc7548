import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..')
export const PLATFORMS = ['ios', 'android']

export function runExpo(commandArguments, projectDirectory) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    stdio: ['ignore', 'inherit', 'inherit'],
  })
}

/** `command` is `resolve` for Expo modules, or `react-native-config` for other native libraries. */
export function readAutolinking(command, platform, projectDirectory) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'],
    { cwd: projectDirectory },
  )
  return JSON.parse(output)
}

export async function withTemporaryDirectory(callback) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'sunsill-release-'))
  try {
    return await callback(directory)
  } finally {
    fs.rmSync(directory, { recursive: true, force: true })
  }
}

/** Prints the outcome of a check. Any problem sets a failing exit code. */
export function reportProblems(checkName, problems) {
  if (problems.length === 0) {
    console.log(`${checkName}: passed`)
    return
  }
  console.error([`${checkName}: failed`, ...problems].join('\n  - '))
  process.exitCode = 1
}
