import { View } from 'react-native'
import { usePalette } from '../hooks/usePalette'
import { CARD_PADDING } from './theme'

/** The surface of grouped content. `isPadded={false}` lets rows or a gradient reach the edge. */
export default function Card({ isPadded = true, className = '', style, ...props }) {
  const palette = usePalette()
  return (
    <View
      className={`overflow-hidden rounded-card border ${className}`}
      style={[
        { backgroundColor: palette.card, borderColor: palette.hairline },
        isPadded && { padding: CARD_PADDING },
        style,
      ]}
      {...props}
    />
  )
}
