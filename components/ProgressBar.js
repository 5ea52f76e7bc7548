import { View } from 'react-native'

/** `fraction` runs from 0 to 1. */
export default function ProgressBar({ label, fraction }) {
  const progressPct = Math.round(100 * fraction)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progressPct}
      className="h-2 overflow-hidden rounded-full bg-raised"
    >
      <View className="h-2 rounded-full bg-accent" style={{ width: `${progressPct}%` }} />
    </View>
  )
}
