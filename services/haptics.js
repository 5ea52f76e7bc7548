import * as Haptics from 'expo-haptics'

/** A phone without a vibrator rejects, which is of no consequence to the caller. */
function ignoreFailure(promise) {
  promise.catch(() => {})
}

export function createHapticsService() {
  return {
    playCapture: () => ignoreFailure(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
    playSuccess: () =>
      ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
    playSelection: () => ignoreFailure(Haptics.selectionAsync()),
  }
}
