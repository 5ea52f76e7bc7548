import { createEmitter } from './emitter'
import { createFakePermission } from './fakePermission'

export const MUNICH = { lat: 48.137, lon: 11.575, elevationM: 519 }

export function createFakeLocation(clock) {
  const permission = createFakePermission()
  const headingAccuracy = createEmitter()
  let currentFix = MUNICH
  let lastKnownFix = null

  async function readFix(fix) {
    const resolvedFix = await fix
    if (!resolvedFix || (await permission.getPermission()) !== 'granted') return null
    const timestampMs = clock.getNow().getTime()
    return { elevationM: null, isApproximate: false, timestampMs, ...resolvedFix }
  }

  return {
    ...permission,
    getCurrentFix: () => readFix(currentFix),
    getLastKnownFix: () => readFix(lastKnownFix),
    subscribeHeadingAccuracy: headingAccuracy.subscribe,

    emitHeadingAccuracy: headingAccuracy.emit,
    /** `fix` is a partial fix, null for a timeout, or a promise of either for a slow receiver. */
    setFix(fix) {
      currentFix = fix
    },
    setLastKnownFix(fix) {
      lastKnownFix = fix
    },
  }
}
