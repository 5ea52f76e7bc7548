import { tapKeys } from '../navigation'

const options = {
  isFirstLaunch: true,
  locationPermission: 'undetermined',
  cameraPermission: 'undetermined',
  permissionAnswer: 'denied',
}
const STEP_NAMES = ['welcome', 'location', 'location-denied', 'camera', 'camera-denied']
const STEP_KEYS = ['firstLaunch.start', 'general.continue', 'general.continue', 'general.continue']

export const states = STEP_NAMES.map((name, stepIndex) => ({
  name: `first-launch-${name}`,
  options,
  prepare: (phone) => tapKeys(phone, STEP_KEYS.slice(0, stepIndex)),
}))
