import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** A screen reader speaks `text` when it appears or changes. role="alert" does not on a phone. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text)
  }, [text])
}
