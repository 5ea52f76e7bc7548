import { useEffect, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context'
import App from '../../App'
import { createSimulator } from './createSimulator'
import './phone.css'

const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 }
const CLASSIC_INSETS = { top: 24, right: 0, bottom: 0, left: 0 }
const MAX_CLASSIC_HEIGHT = 700

function SimulatedSafeArea({ children }) {
  const { width, height } = useWindowDimensions()
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={height > MAX_CLASSIC_HEIGHT ? NOTCHED_INSETS : CLASSIC_INSETS}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  )
}

/**
 * The app on simulated services. The browser tests set `window.sunsillOptions`; they and the
 * control panel then drive `window.sunsillSimulator`.
 */
export default function SimulatedPhone() {
  const [services, setServices] = useState(null)

  useEffect(() => {
    createSimulator(window.sunsillOptions).then((simulator) => {
      window.sunsillSimulator = simulator
      window.parent.dispatchEvent(new CustomEvent('sunsillready', { detail: simulator }))
      setServices(simulator.services)
    })
  }, [])

  return services && <App services={services} SafeArea={SimulatedSafeArea} />
}
