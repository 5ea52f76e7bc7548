import { View } from 'react-native'
import { usePalette } from '../hooks/usePalette'
import AppText from './AppText'

/** A short status label. `tone` is accent, good, warning, danger or secondary. */
export default function Badge({ label, tone = 'accent' }) {
  const palette = usePalette()
  return (
    <View
      className="self-start rounded-lg px-2.5 py-1"
      style={{ backgroundColor: palette[`${tone}Tint`] ?? palette.control }}
    >
      <AppText variant="label" tone={tone} style={{ fontSize: 12.5, lineHeight: 17 }}>
        {label}
      </AppText>
    </View>
  )
}
