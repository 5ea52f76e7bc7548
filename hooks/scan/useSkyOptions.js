import { useState } from 'react'

/** The moon toggle and night mode. Night mode is for watching the moon, so it turns the moon on. */
export function useSkyOptions() {
  const [isMoonVisible, setIsMoonVisible] = useState(false)
  const [isNightMode, setIsNightMode] = useState(false)
  return {
    isMoonVisible,
    isNightMode,
    toggleMoon: () => setIsMoonVisible(!isMoonVisible),
    setNightMode(isOn) {
      setIsNightMode(isOn)
      if (isOn) setIsMoonVisible(true)
    },
  }
}
