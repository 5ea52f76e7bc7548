// The complete permission lists of a release. docs/building.md gives the reason for each entry.

export const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
]
export const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
]

/** expo-dev-client adds this key, with a build phase that removes it from release builds. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription'
const IOS_EXPOSURE_KEYS = ['UIBackgroundModes', 'UIFileSharingEnabled']

function compareLists(label, actualNames, expectedNames) {
  return [
    ...actualNames
      .filter((name) => !expectedNames.includes(name))
      .map((name) => `${label} has the unexpected entry ${name}`),
    ...expectedNames
      .filter((name) => !actualNames.includes(name))
      .map((name) => `${label} lacks ${name}`),
  ]
}

export function listAndroidProblems({ permissions, isBackupAllowed, backupExclusions }) {
  return [
    ...compareLists('The merged manifest', permissions, ANDROID_PERMISSIONS),
    isBackupAllowed && 'android:allowBackup is not "false"',
    ...['cloud-backup', 'device-transfer']
      .filter((section) => !backupExclusions[section]?.includes('file'))
      .map((section) => `dataExtractionRules does not exclude the file domain from ${section}`),
  ].filter(Boolean)
}

export function listIosProblems({ infoPlistKeys, appDelegateSource, localizedKeys }) {
  const privilegeKeys = infoPlistKeys.filter(
    (key) =>
      IOS_EXPOSURE_KEYS.includes(key) ||
      (key.endsWith('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY),
  )
  return [
    ...compareLists('Info.plist', privilegeKeys, IOS_USAGE_KEYS),
    ...Object.entries(localizedKeys).flatMap(([code, keys]) =>
      compareLists(`${code}.lproj/InfoPlist.strings`, keys, IOS_USAGE_KEYS),
    ),
    !/"sunsill"[^]*isExcludedFromBackup = true/.test(appDelegateSource) &&
      'AppDelegate.swift does not exclude Documents/sunsill from backup',
  ].filter(Boolean)
}
