import './global.css'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold'
import Ionicons from '@expo/vector-icons/Ionicons'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'
import { SystemBars } from 'react-native-edge-to-edge'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'
import CrashBoundary from './components/app/CrashBoundary'
import SitesSkeleton from './components/sites/SitesSkeleton'
import { colors } from './components/theme'
import { LocalizationContext, useLocalization } from './hooks/useLocalization'
import { ServicesContext } from './hooks/useServices'
import { useStartUp } from './hooks/useStartUp'
import Navigation from './screens/Navigation'
import { createAppStore } from './store/createStore'

const FONT_SOURCES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Outfit_600SemiBold,
  ...Ionicons.font,
}

function AppContent() {
  const [hasLoadedFonts, fontError] = useFonts(FONT_SOURCES)
  const canDrawText = hasLoadedFonts || Boolean(fontError)
  const hasLoadedData = useStartUp(canDrawText)
  const localization = useLocalization()
  if (!canDrawText) return null

  return (
    <LocalizationContext value={localization}>
      <CrashBoundary>{hasLoadedData ? <Navigation /> : <SitesSkeleton />}</CrashBoundary>
    </LocalizationContext>
  )
}

/** `services` are the entry point's device adapters; `SafeArea` provides the screen's insets. */
export default function App({ services, SafeArea = SafeAreaProvider }) {
  const [store] = useState(() => createAppStore(services))
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
          <SafeArea initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StatusBar style="light" />
              <SystemBars style={{ navigationBar: 'light' }} hidden={false} />
              <AppContent />
            </KeyboardProvider>
          </SafeArea>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  )
}
