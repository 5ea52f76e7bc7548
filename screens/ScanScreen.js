import { useState } from 'react'
import { View } from 'react-native'
import { SystemBars } from 'react-native-edge-to-edge'
import LocationSheet from '../components/location/LocationSheet'
import CameraLayer from '../components/scan/CameraLayer'
import CameraScan from '../components/scan/CameraScan'
import DiagramScan from '../components/scan/DiagramScan'
import LeaveSheet from '../components/scan/LeaveSheet'
import LocationStep from '../components/scan/LocationStep'
import OtherDraftSheet from '../components/scan/OtherDraftSheet'
import ScanMenu from '../components/scan/ScanMenu'
import { colors, nightColors } from '../components/theme'
import { useScanSession } from '../hooks/scan/useScanSession'
import { PaletteContext } from '../hooks/usePalette'

export default function ScanScreen({ route }) {
  const session = useScanSession(route.params ?? {})
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const [isChangingLocation, setIsChangingLocation] = useState(false)
  const { isNightMode } = session.skyOptions
  const palette = isNightMode ? nightColors : colors
  const ScanView = session.fallbackReason ? DiagramScan : CameraScan

  function handleOpenMenu() {
    session.mode.setIsTracing(false)
    setIsMenuOpen(true)
  }

  function handleSubmitLocation(location) {
    session.setLocation(location)
    setIsChangingLocation(false)
  }

  return (
    <PaletteContext value={palette}>
      <View className="flex-1" style={{ backgroundColor: palette.background }}>
        {isNightMode && <SystemBars hidden />}
        {session.isCameraRunning && (
          <CameraLayer
            preview={session.preview}
            isNightMode={isNightMode}
            onError={session.cameraAccess.reportFailure}
          />
        )}
        {session.location && !session.isLoading ? (
          <ScanView
            session={session}
            onOpenMenu={handleOpenMenu}
            onChangeLocation={() => setIsChangingLocation(true)}
          />
        ) : (
          <LocationStep session={session} />
        )}
        {isMenuOpen && (
          <ScanMenu
            session={session}
            onChangeLocation={() => setIsChangingLocation(true)}
            onClose={() => setIsMenuOpen(false)}
          />
        )}
        <LocationSheet
          isVisible={isChangingLocation}
          initialLocation={session.location}
          onSubmit={handleSubmitLocation}
          onClose={() => setIsChangingLocation(false)}
        />
        <OtherDraftSheet isVisible={session.hasOtherDraft} onKeep={session.exit.close} />
        <LeaveSheet exit={session.exit} />
      </View>
    </PaletteContext>
  )
}
