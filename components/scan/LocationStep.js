import { ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import LocationPrompt from '../location/LocationPrompt'
import PassThroughView from './PassThroughView'
import ScanTopBar from './ScanTopBar'

const MARGIN = 12

/** Shown until there is a location. Nothing is drawn or saved before that. */
export default function LocationStep({ session }) {
  const insets = useSafeAreaInsets()
  return (
    <PassThroughView className="flex-1 justify-between">
      <ScanTopBar onClose={session.exit.close} />
      {/* The location dialog waits for the camera's: Android shows one at a time. */}
      {!session.isLoading && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ flexGrow: 0 }}
          contentContainerStyle={{
            padding: MARGIN,
            paddingBottom: Math.max(insets.bottom, MARGIN),
          }}
        >
          <LocationPrompt onSelect={session.setLocation} />
        </ScrollView>
      )}
    </PassThroughView>
  )
}
