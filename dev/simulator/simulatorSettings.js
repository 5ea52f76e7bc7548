const STORAGE_KEY = 'sunsill-simulator-settings'

export const LOCATIONS = {
  Munich: { lat: 48.137, lon: 11.575, elevationM: 519 },
  Lisbon: { lat: 38.722, lon: -9.139, elevationM: 45 },
  Tromsø: { lat: 69.649, lon: 18.955, elevationM: 10 },
  Seattle: { lat: 47.606, lon: -122.332, elevationM: 56 },
  Nairobi: { lat: -1.286, lon: 36.817, elevationM: 1680 },
  Sydney: { lat: -33.869, lon: 151.209, elevationM: 25 },
}

/** docs/simulator.md describes each setting. */
export const DEFAULT_SETTINGS = {
  platform: 'ios',
  now: null,
  panorama: 'waterfront',
  location: LOCATIONS.Munich,
  lastKnownFix: null,
  compassBiasDeg: 0,
  pitchBiasDeg: 0,
  noiseDeg: 0,
  headingAccuracy: 3,
  fieldStrengthFactor: 1,
  hasMotionSensor: true,
  cameraPermission: 'granted',
  locationPermission: 'granted',
  permissionAnswer: 'granted',
  isGalleryDenied: false,
  purchaseOutcome: 'purchased',
  hasProBanner: false,
  isDiskFull: false,
  failingMethods: [],
  pendingMethods: [],
}

export function loadSettings(initialSettings) {
  return {
    ...DEFAULT_SETTINGS,
    ...initialSettings,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
  }
}

export function saveSettings(settings) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(settings))
}
