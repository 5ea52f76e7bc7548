import { Children } from 'react'
import { View } from 'react-native'
import { usePalette } from '../hooks/usePalette'
import AppText from './AppText'
import Card from './Card'

/** A card of rows with hairlines between them, an optional title above and a footnote below. */
export default function RowGroup({ title, footnote, children }) {
  const palette = usePalette()
  return (
    <View className="gap-2">
      {title && (
        <AppText role="heading" variant="label" tone="secondary" className="px-1 pt-2">
          {title}
        </AppText>
      )}
      <Card isPadded={false}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key}>
            {index > 0 && (
              <View className="mx-4 h-px" style={{ backgroundColor: palette.hairline }} />
            )}
            {row}
          </View>
        ))}
      </Card>
      {footnote && (
        <AppText variant="caption" tone="secondary" className="px-1">
          {footnote}
        </AppText>
      )}
    </View>
  )
}
