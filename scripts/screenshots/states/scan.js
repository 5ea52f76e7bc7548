import { createWaterfrontHorizon } from '../../../dev/demoSkylines'
import { createPhotoFixture } from '../../../test/fixtures/sites'
import { createRange } from '../../../utils/arrays'
import { tapKey, tapKeys } from '../navigation'

const MUNICH = { lat: 48.137, lon: 11.575, elevationM: 519, timeZone: 'Europe/Berlin' }
const NIGHT = { now: '2027-02-16T21:30:00Z', panorama: 'night' }
const MOON_POSE = { azimuthDeg: 235, elevationDeg: 52, rollDeg: 0 }
const SUN_POSE = { azimuthDeg: 170, elevationDeg: 20, rollDeg: 0 }

function createDraft(photoCount = 0) {
  return {
    siteId: 'draft',
    location: MUNICH,
    obstruction: { horizon: createWaterfrontHorizon(), ceiling: null, deciduous: null },
    photos: createRange(photoCount).map((index) =>
      createPhotoFixture({ id: `photo-${index}`, siteId: 'draft' }),
    ),
    headingAccuracyDeg: 20,
  }
}

/** A state that opens the scan, taps the controls named by `keys`, then runs `finish`. */
function createState(name, options, keys = [], finish) {
  return {
    name: `scan-${name}`,
    options: { pose: SUN_POSE, ...options },
    async prepare(phone) {
      await tapKeys(phone, [options.scanDraft ? 'sites.draft.resume' : 'sites.newScan', ...keys])
      await finish?.(phone)
    },
  }
}

function waitForKey(key) {
  return (phone) => phone.waitForText(phone.translate(key))
}

async function turnThrough(phone, poses, durationMs) {
  for (const [azimuthDeg, elevationDeg] of poses) {
    await phone.setPose({ azimuthDeg, elevationDeg })
    await phone.page.waitForTimeout(durationMs)
  }
}

const MAP_SHADE = 'scan.toolbar.mapShade'
const MENU = 'scan.menu.open'
const WITH_DRAFT = { scanDraft: createDraft() }

export const states = [
  createState('finding-location', { pendingMethods: ['location.getCurrentFix'] }),
  createState(
    'last-known-fix',
    { location: null, lastKnownFix: { lat: 48.2, lon: 11.6 } },
    [],
    waitForKey('location.status.unavailable.title'),
  ),
  createState(
    'typed-coordinates',
    { locationPermission: 'blocked' },
    ['location.enterCoordinates'],
    (phone) => phone.fill(phone.translate('location.coordinates'), '33.87 S 151.21 E'),
  ),
  createState('viewing', WITH_DRAFT, [], (phone) => phone.waitForCamera()),
  createState(
    'sunrise',
    { pose: { azimuthDeg: 113, elevationDeg: 2, rollDeg: 0 } },
    [],
    waitForKey('general.done'),
  ),
  createState(
    'automatic',
    { pose: { azimuthDeg: 100, elevationDeg: 18, rollDeg: 0 } },
    [MAP_SHADE],
    async (phone) => {
      await turnThrough(
        phone,
        [
          [100, 18],
          [130, 18],
          [150, 18],
        ],
        2500,
      )
      await phone.updateSettings({ pendingMethods: ['camera.captureFrame'] })
      await phone.setPose({ azimuthDeg: 168 })
    },
  ),
  createState(
    'trace',
    { pose: { azimuthDeg: 138, elevationDeg: 23, rollDeg: 0 } },
    [MAP_SHADE, 'scan.map.tools.trace', 'scan.map.startTracing'],
    (phone) =>
      turnThrough(
        phone,
        [
          [150, 28],
          [168, 31],
        ],
        400,
      ),
  ),
  createState('edit', WITH_DRAFT, [MAP_SHADE, 'scan.map.tools.edit']),
  createState(
    'overhang',
    { panorama: 'courtyard', pose: { azimuthDeg: 160, elevationDeg: 38, rollDeg: 0 } },
    [MENU, 'scan.menu.overhang.title', 'scan.map.tools.edit'],
    (phone) => {
      const { width, height } = phone.page.viewportSize()
      return phone.drag({ x: 1, y: 0.56 * height }, { x: width - 1, y: 0.3 * height }, 20)
    },
  ),
  createState(
    'too-dark',
    { ...NIGHT, pose: MOON_POSE },
    [MAP_SHADE],
    waitForKey('scan.map.rejections.tooDark.title'),
  ),
  createState(
    'poor-compass',
    { headingAccuracy: 1 },
    [],
    waitForKey('scan.notices.calibration.title'),
  ),
  createState(
    'interference',
    { fieldStrengthFactor: 1.6 },
    [],
    waitForKey('scan.notices.interference.title'),
  ),
  createState('nudge', {}, [], async (phone) => {
    await tapKey(phone, 'scan.compass.status.good', { bound: '20°' })
    await tapKeys(phone, ['scan.compass.nudgeRight', 'scan.compass.nudgeRight'])
  }),
  createState('aligning', {}, ['scan.toolbar.align']),
  createState(
    'moon',
    { now: '2027-02-16T15:00:00Z', pose: { azimuthDeg: 92, elevationDeg: 30, rollDeg: 0 } },
    ['scan.toolbar.moon'],
  ),
  createState('night', { ...NIGHT, pose: MOON_POSE }, [MENU, 'scan.menu.nightMode'], (phone) =>
    phone.tap(phone.translate('scan.menu.close'), { position: { x: 10, y: 10 } }),
  ),
  createState('menu', { scanDraft: createDraft(2) }, [MENU]),
  createState('twelve-photos', { scanDraft: createDraft(12) }, [], (phone) =>
    tapKey(phone, 'scan.toolbar.shutter', { photoCount: 12, maxCount: 12 }),
  ),
  createState('camera-denied', { cameraPermission: 'blocked' }, [], waitForKey('general.done')),
  createState(
    'no-motion-sensor',
    { ...WITH_DRAFT, hasMotionSensor: false },
    [],
    waitForKey('scan.fallback.reasons.noMotion'),
  ),
  createState('leave', WITH_DRAFT, ['scan.close']),
]
