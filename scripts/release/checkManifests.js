// Generates both native projects in a temporary copy and checks permissions and backup settings.

import fs from 'node:fs'
import path from 'node:path'
import appConfig from '../../app.config'
import { reportProblems, ROOT_DIRECTORY, runExpo, withTemporaryDirectory } from './expoProject'
import { listAndroidProblems, listIosProblems } from './manifestRules'
import { readAndroidSettings, readIosSettings } from './nativeProjects'

const PREBUILD_INPUTS = [
  'app.config.js',
  'package.json',
  'assets/images',
  'localization',
  'plugins',
]

withTemporaryDirectory(async (projectDirectory) => {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    })
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  )
  runExpo(['prebuild', '--no-install'], projectDirectory)

  reportProblems(
    'Android manifest',
    listAndroidProblems(await readAndroidSettings(projectDirectory)),
  )
  reportProblems('iOS project', listIosProblems(await readIosSettings(projectDirectory, appConfig)))
})
