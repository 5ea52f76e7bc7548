import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { BackHandler } from 'react-native'

/** While `onBack` is not null, Android's back button calls it instead of leaving the screen. */
export function useBackButton(onBack) {
  useFocusEffect(
    useCallback(() => {
      if (!onBack) return undefined
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack()
        return true
      })
      return () => subscription.remove()
    }, [onBack]),
  )
}
