import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { usePalette } from '../../hooks/usePalette'

const MARGIN = 12

/** The floating toolbar at the bottom of the scan. `surface` is a palette key. */
export default function ScanPanel({ surface = 'toolbar', onLayout, children }) {
  const palette = usePalette()
  const insets = useSafeAreaInsets()
  return (
    <View
      style={{ paddingHorizontal: MARGIN, paddingBottom: Math.max(insets.bottom, MARGIN) }}
      onLayout={onLayout}
    >
      <View
        className="gap-2 rounded-3xl border p-3"
        style={{ backgroundColor: palette[surface], borderColor: palette.hairline }}
      >
        {children}
      </View>
    </View>
  )
}
