import { createEmitter } from '../../test/fakes/emitter'
import { clamp, normalizeAzimuth } from '../../utils/angles'
import { loadSettings, saveSettings } from './simulatorSettings'

const DEFAULT_POSE = { azimuthDeg: 180, elevationDeg: 18, rollDeg: 0 }

/** What is true around the simulated phone: its pose (true north), the time and the settings. */
export function createWorld({ pose: initialPose, ...initialSettings }) {
  const changes = createEmitter()
  let settings = loadSettings(initialSettings)
  let pose = { ...DEFAULT_POSE, ...initialPose }
  let clockStartMs = Date.now()

  function setPose(poseChanges) {
    pose = { ...pose, ...poseChanges }
    changes.emit({})
  }

  return {
    /** The listener receives the changed settings; none when only the pose has changed. */
    subscribe: changes.subscribe,
    getPose: () => pose,
    setPose,
    turnPhone({ azimuthDeg = 0, elevationDeg = 0 }) {
      setPose({
        azimuthDeg: normalizeAzimuth(pose.azimuthDeg + azimuthDeg),
        elevationDeg: clamp(pose.elevationDeg + elevationDeg, -90, 90),
      })
    },
    getSettings: () => settings,
    updateSettings(settingChanges) {
      if ('now' in settingChanges) clockStartMs = Date.now()
      settings = { ...settings, ...settingChanges }
      saveSettings(settings)
      changes.emit(settingChanges)
    },
    /** The clock runs on from `settings.now`, or is the computer's when that is null. */
    getNow() {
      const offsetMs = settings.now ? Date.parse(settings.now) - clockStartMs : 0
      return new Date(Date.now() + offsetMs)
    },
  }
}
