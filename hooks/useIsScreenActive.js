import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useServices } from './useServices'

/** Whether the screen is focused and the app is in the foreground: when sensors may run. */
export function useIsScreenActive() {
  const { appState } = useServices()
  const isFocused = useIsFocused()
  const [isAppActive, setIsAppActive] = useState(true)
  useEffect(() => appState.subscribe(setIsAppActive), [appState])
  return isFocused && isAppActive
}
