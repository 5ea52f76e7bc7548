// Reads the settings that matter for privacy from generated native projects.

import fs from 'node:fs'
import path from 'node:path'
import { XML } from 'expo/config-plugins'
import { readAutolinking, ROOT_DIRECTORY } from './expoProject'

const MAIN_MANIFEST_PATH = 'src/main/AndroidManifest.xml'

function listPermissionElements(manifest) {
  return ['uses-permission', 'uses-permission-sdk-23']
    .flatMap((tagName) => manifest[tagName] ?? [])
    .map((element) => ({
      name: element.$['android:name'].replace('android.permission.', ''),
      isRemoval: element.$['tools:node'] === 'remove',
    }))
}

/** Gradle merges every library's permissions into the app's, except those that the app removes. */
export function mergePermissions(appManifest, libraryManifests) {
  const appElements = listPermissionElements(appManifest)
  const removedNames = appElements.filter(({ isRemoval }) => isRemoval).map(({ name }) => name)
  const names = [...appElements, ...libraryManifests.flatMap(listPermissionElements)]
    .filter(({ name, isRemoval }) => !isRemoval && !removedNames.includes(name))
    .map(({ name }) => name)
  return [...new Set(names)].sort()
}

function listLibraryManifestPaths() {
  const { modules } = readAutolinking('resolve', 'android', ROOT_DIRECTORY)
  const { dependencies, reactNativePath } = readAutolinking(
    'react-native-config',
    'android',
    ROOT_DIRECTORY,
  )
  const sourceDirectories = [
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
    path.join(reactNativePath, 'ReactAndroid'),
  ]
  return sourceDirectories
    .map((directory) => path.join(directory, MAIN_MANIFEST_PATH))
    .filter((manifestPath) => fs.existsSync(manifestPath))
}

async function readManifest(manifestPath) {
  return (await XML.readXMLAsync({ path: manifestPath })).manifest
}

/** The excluded storage domains of each section of the rules that `resourceName` refers to. */
async function readBackupExclusions(appDirectory, resourceName) {
  if (!resourceName) return {}
  const rulesPath = path.join(appDirectory, 'src/main/res', `${resourceName.slice(1)}.xml`)
  const sections = (await XML.readXMLAsync({ path: rulesPath }))['data-extraction-rules']
  return Object.fromEntries(
    Object.entries(sections).map(([name, [section]]) => [
      name,
      (section.exclude ?? []).map((element) => element.$.domain),
    ]),
  )
}

export async function readAndroidSettings(projectDirectory) {
  const appDirectory = path.join(projectDirectory, 'android/app')
  const manifest = await readManifest(path.join(appDirectory, MAIN_MANIFEST_PATH))
  const libraryManifests = await Promise.all(listLibraryManifestPaths().map(readManifest))
  const attributes = manifest.application[0].$
  return {
    permissions: mergePermissions(manifest, libraryManifests),
    isBackupAllowed: attributes['android:allowBackup'] !== 'false',
    backupExclusions: await readBackupExclusions(
      appDirectory,
      attributes['android:dataExtractionRules'],
    ),
  }
}

export async function readIosSettings(projectDirectory, { name, locales }) {
  const appDirectory = path.join(projectDirectory, 'ios', name)
  const readText = (relativePath) => fs.readFileSync(path.join(appDirectory, relativePath), 'utf8')
  const { plist } = await XML.readXMLAsync({ path: path.join(appDirectory, 'Info.plist') })
  return {
    infoPlistKeys: plist.dict[0].key,
    appDelegateSource: readText('AppDelegate.swift'),
    localizedKeys: Object.fromEntries(
      Object.keys(locales).map((code) => [
        code,
        readText(`Supporting/${code}.lproj/InfoPlist.strings`).match(/NS\w+UsageDescription/g) ??
          [],
      ]),
    ),
  }
}
