import { listBundleProblems } from '../../../scripts/release/bundleRules'
import {
  ANDROID_PERMISSIONS,
  IOS_USAGE_KEYS,
  listAndroidProblems,
  listIosProblems,
} from '../../../scripts/release/manifestRules'
import { mergePermissions } from '../../../scripts/release/nativeProjects'

describe('bundle', () => {
  const bundle = {
    sources: ['/App.js', '/node_modules/library/dev/index.js'],
    sizeBytes: 10_000_000,
  }

  test('a bundle of app and library sources passes', () => {
    expect(listBundleProblems(bundle)).toEqual([])
  })

  test.each([
    [{ sources: ['/App.js', '/dev/index.js'] }, 'contains /dev/index.js'],
    [{ sources: ['/App.js', '/test/fakes/clock.js'] }, 'contains /test/fakes'],
    [{ sources: ['/App.js', '/scripts/buildIcons.js'] }, 'contains /scripts/buildIcons.js'],
    [{ sources: [] }, 'does not list /App.js'],
    [{ sizeBytes: 10_000_001 }, 'over the limit'],
  ])('%j fails', (changes, message) => {
    expect(listBundleProblems({ ...bundle, ...changes })).toEqual([
      expect.stringContaining(message),
    ])
  })
})

describe('Android manifest', () => {
  const settings = {
    permissions: ANDROID_PERMISSIONS,
    isBackupAllowed: false,
    backupExclusions: { 'cloud-backup': ['file'], 'device-transfer': ['file'] },
  }

  function createPermission(name, attributes) {
    return { $: { 'android:name': `android.permission.${name}`, ...attributes } }
  }

  test('library permissions are merged unless the app removes them', () => {
    const appManifest = {
      'uses-permission': [
        createPermission('CAMERA'),
        createPermission('RECORD_AUDIO', { 'tools:node': 'remove' }),
      ],
    }
    const libraryManifest = {
      'uses-permission': [createPermission('RECORD_AUDIO'), createPermission('VIBRATE')],
    }

    expect(mergePermissions(appManifest, [libraryManifest, {}])).toEqual(['CAMERA', 'VIBRATE'])
  })

  test.each([
    ['unexpected entry RECORD_AUDIO', { permissions: [...ANDROID_PERMISSIONS, 'RECORD_AUDIO'] }],
    ['lacks CAMERA', { permissions: ANDROID_PERMISSIONS.filter((name) => name !== 'CAMERA') }],
    ['allowBackup', { isBackupAllowed: true }],
    ['from device-transfer', { backupExclusions: { 'cloud-backup': ['file'] } }],
  ])('the check reports "%s"', (message, changes) => {
    expect(listAndroidProblems({ ...settings, ...changes })).toEqual([
      expect.stringContaining(message),
    ])
  })
})

describe('iOS project', () => {
  const settings = {
    infoPlistKeys: ['CFBundleName', ...IOS_USAGE_KEYS],
    appDelegateSource: 'appendingPathComponent("sunsill")\nvalues.isExcludedFromBackup = true',
    localizedKeys: { de: IOS_USAGE_KEYS },
  }

  test.each([
    [
      'unexpected entry NSMicrophoneUsageDescription',
      { infoPlistKeys: [...IOS_USAGE_KEYS, 'NSMicrophoneUsageDescription'] },
    ],
    [
      'unexpected entry UIBackgroundModes',
      { infoPlistKeys: [...IOS_USAGE_KEYS, 'UIBackgroundModes'] },
    ],
    ['de.lproj/InfoPlist.strings lacks', { localizedKeys: { de: IOS_USAGE_KEYS.slice(1) } }],
    ['does not exclude Documents/sunsill', { appDelegateSource: '' }],
  ])('the check reports "%s"', (message, changes) => {
    expect(listIosProblems({ ...settings, ...changes })).toEqual([expect.stringContaining(message)])
  })
})
