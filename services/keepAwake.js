import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

export function createKeepAwakeService() {
  let lockCount = 0
  return {
    /** Each lock has its own tag. Android rejects both calls while it has no activity. */
    activate() {
      lockCount += 1
      const tag = `sunsill-${lockCount}`
      const activation = activateKeepAwakeAsync(tag)
      activation.catch(() => {})
      return () => {
        activation.then(() => deactivateKeepAwake(tag)).catch(() => {})
      }
    },
  }
}
