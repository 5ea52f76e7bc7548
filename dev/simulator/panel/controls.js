import { PANORAMAS } from '../panoramas'
import { LOCATIONS } from '../simulatorSettings'

const PERMISSIONS = {
  Granted: 'granted',
  'Not asked yet': 'undetermined',
  Denied: 'denied',
  Blocked: 'blocked',
}

/** Each control edits the setting `name`. `options` maps a label to a value. */
export const CONTROL_GROUPS = {
  Surroundings: [
    {
      name: 'panorama',
      label: 'Panorama',
      options: Object.fromEntries(
        Object.keys(PANORAMAS).map((name) => [name[0].toUpperCase() + name.slice(1), name]),
      ),
    },
    { name: 'location', label: 'Location', options: { ...LOCATIONS, 'No GPS fix': null } },
    { name: 'now', label: 'Date', shouldRestart: true },
  ],
  Sensors: [
    { name: 'compassBiasDeg', label: 'Compass bias', range: { min: -40, max: 40, step: 1 } },
    { name: 'pitchBiasDeg', label: 'Pitch bias', range: { min: -5, max: 5, step: 0.5 } },
    { name: 'noiseDeg', label: 'Noise', range: { min: 0, max: 2, step: 0.1 } },
    { name: 'headingAccuracy', label: 'Compass accuracy', options: { Good: 3, Fair: 2, Poor: 0 } },
    { name: 'fieldStrengthFactor', label: 'Metal nearby', options: { No: 1, Yes: 1.8 } },
    { name: 'hasMotionSensor', label: 'Motion sensor', options: { Present: true, Missing: false } },
  ],
  Phone: [
    {
      name: 'platform',
      label: 'Platform',
      options: { iOS: 'ios', Android: 'android' },
      shouldRestart: true,
    },
    { name: 'cameraPermission', label: 'Camera access', options: PERMISSIONS },
    { name: 'locationPermission', label: 'Location access', options: PERMISSIONS },
    { name: 'isDiskFull', label: 'Storage', options: { Free: false, Full: true } },
    {
      name: 'purchaseOutcome',
      label: 'Purchase',
      options: {
        Succeeds: 'purchased',
        Cancelled: 'cancelled',
        Pending: 'pending',
        Fails: 'failed',
        'Store unavailable': 'unavailable',
      },
    },
  ],
}

export const DATA_PRESETS = {
  'Demo sites': { hasDemoSites: true },
  'With photos': { hasDemoSites: true, photoCount: 3 },
  '200 sites, Pro': { hasDemoSites: true, generatedSiteCount: 196, isPro: true },
  'Fresh install': { isFirstLaunch: true },
}
