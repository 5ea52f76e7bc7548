import { memo } from 'react'
import { View } from 'react-native'
import { usePalette } from '../../hooks/usePalette'
import AppText from '../AppText'

/** A colour swatch and its label. `swatch` and `tone` are palette keys. */
function LegendItem({ label, swatch, opacity = 1, tone = 'secondary' }) {
  const palette = usePalette()
  return (
    <View className="flex-row items-center gap-1.5">
      <View
        className="h-2.5 w-2.5 rounded-sm"
        style={{ backgroundColor: palette[swatch], opacity }}
      />
      <AppText variant="caption" tone={tone} className="shrink">
        {label}
      </AppText>
    </View>
  )
}

export default memo(LegendItem)
