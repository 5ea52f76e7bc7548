import { limitDuration } from './timeout'

const LISTENER_TIMEOUT_MS = 1500

export function createCrashesService() {
  return {
    /**
     * React Native's own handler ends the process on a fatal error, so it runs after the promise
     * that `listener` returns has settled.
     */
    subscribe(listener) {
      const { ErrorUtils } = globalThis
      const previousHandler = ErrorUtils.getGlobalHandler()
      const notifyListener = async (error) => listener(error)
      ErrorUtils.setGlobalHandler(async (error, isFatal) => {
        await limitDuration(notifyListener(error), {
          operationName: 'The crash listener',
          timeoutMs: LISTENER_TIMEOUT_MS,
        }).catch(() => {})
        previousHandler(error, isFatal)
      })
      return () => ErrorUtils.setGlobalHandler(previousHandler)
    },
  }
}
