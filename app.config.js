const { ios: permissionTexts } = require('./localization/en/permissions.json')
const { version } = require('./package.json')

const APPLICATION_ID = 'app.sunsill'
const BACKGROUND_COLOR = '#09090b'
const LANGUAGE_CODES = ['en', 'de', 'es', 'fr', 'it', 'pt', 'nl', 'pl', 'ro', 'hu']

/** Permissions that a library or the project template declares and the app never uses. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
]

module.exports = {
  name: 'Sunsill',
  slug: 'sunsill',
  scheme: 'sunsill',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(
    LANGUAGE_CODES.map((code) => [code, `./localization/${code}/permissions.json`]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Without this permission, expo-sensors delivers about 5 samples a second from Android 12.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGE_CODES }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: permissionTexts.NSMotionUsageDescription,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: permissionTexts.NSPhotoLibraryAddUsageDescription,
        photosPermission: false,
        granularPermissions: [],
      },
    ],
    ['expo-sensors', { motionPermission: permissionTexts.NSMotionUsageDescription }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    './plugins/withAndroidBackupExclusion',
    ['./plugins/withIosBackupExclusion', { directoryName: 'sunsill' }],
  ],
}
