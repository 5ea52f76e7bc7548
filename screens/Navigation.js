import { DarkTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useRef } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { colors } from '../components/theme'
import { selectSettings } from '../store/settingsSlice'
import { trackEvent } from '../store/statistics'

const Stack = createNativeStackNavigator()
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } }
const SCREEN_OPTIONS = {
  headerShown: false,
  // Covered screens stop rendering, except the one that a swipe back would reveal.
  freezeOnBlur: true,
  // From iOS 26 a rightward drag anywhere goes back, which would take over sliders and drawing.
  fullScreenGestureEnabled: false,
}

// A screen's module is evaluated when the screen first opens. The first route of a table is its home.
const FIRST_LAUNCH_ROUTES = {
  FirstLaunch: () => require('./FirstLaunchScreen').default,
}
const MAIN_ROUTES = {
  Sites: () => require('./SitesScreen').default,
  Scan: () => require('./ScanScreen').default,
  SiteReport: () => require('./SiteReportScreen').default,
  PhotoViewer: () => require('./PhotoViewerScreen').default,
  LightTimes: () => require('./LightTimesScreen').default,
  Export: () => require('./ExportScreen').default,
  RoofFaces: () => require('./RoofFacesScreen').default,
  MeasureRoof: () => require('./MeasureRoofScreen').default,
  Quote: () => require('./QuoteScreen').default,
  SiteDetails: () => require('./SiteDetailsScreen').default,
  SolarAccess: () => require('./SolarAccessScreen').default,
  HorizonFiles: () => require('./HorizonFilesScreen').default,
  ShadeEditor: () => require('./ShadeEditorScreen').default,
  WhatIf: () => require('./WhatIfScreen').default,
  Upgrade: () => require('./UpgradeScreen').default,
  Settings: () => require('./SettingsScreen').default,
  Language: () => require('./LanguageScreen').default,
  Company: () => require('./CompanyScreen').default,
  Backup: () => require('./BackupScreen').default,
  Privacy: () => require('./PrivacyScreen').default,
  About: () => require('./AboutScreen').default,
  Licenses: () => require('./LicensesScreen').default,
  Diagnostics: () => require('./DiagnosticsScreen').default,
}

export default function Navigation() {
  const dispatch = useDispatch()
  const navigationRef = useNavigationContainerRef()
  const trackedRouteKeyRef = useRef(null)
  const hasCompletedFirstLaunch = useSelector(
    (state) => selectSettings(state).hasCompletedFirstLaunch,
  )
  const routes = hasCompletedFirstLaunch ? MAIN_ROUTES : FIRST_LAUNCH_ROUTES

  function trackScreenView() {
    const { key, name } = navigationRef.getCurrentRoute()
    if (key !== trackedRouteKeyRef.current) dispatch(trackEvent('screen_viewed', { screen: name }))
    trackedRouteKeyRef.current = key
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      onReady={trackScreenView}
      onStateChange={trackScreenView}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(routes).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
