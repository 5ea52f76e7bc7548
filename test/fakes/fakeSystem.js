import { createEmitter } from './emitter'

export function createFakeHaptics() {
  const playedEffects = []
  return {
    playedEffects,
    playCapture: () => void playedEffects.push('capture'),
    playSuccess: () => void playedEffects.push('success'),
    playSelection: () => void playedEffects.push('selection'),
  }
}

export function createFakeClipboard() {
  const copiedTexts = []
  return { copiedTexts, copyText: async (text) => void copiedTexts.push(text) }
}

export function createFakeKeepAwake() {
  const locks = new Set()
  return {
    activate() {
      const lock = {}
      locks.add(lock)
      return () => void locks.delete(lock)
    },
    isActive: () => locks.size > 0,
  }
}

export function createFakeCrashes() {
  const crashes = createEmitter()
  return { subscribe: crashes.subscribe, emitCrash: crashes.emit }
}

export function createFakeAdSlot() {
  let banner = null
  const adSlot = {
    loadCount: 0,
    async load() {
      adSlot.loadCount += 1
      return banner
    },
    /** `component` is the banner, or null when no ad is available. */
    setBanner(component) {
      banner = component
    },
  }
  return adSlot
}

let idCount = 0

/** Sequential UUIDs, unique across all fakes of a test file, so that a relaunch reuses none. */
export function createSequentialId() {
  idCount += 1
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`
}
