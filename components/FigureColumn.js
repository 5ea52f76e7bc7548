import { View } from 'react-native'
import AppText from './AppText'

/** One of several figures side by side, with its label below. */
export default function FigureColumn({ figure, label, variant = 'figure', tone }) {
  return (
    <View accessible aria-label={`${figure} ${label}`} className="shrink grow items-center">
      <AppText variant={variant} tone={tone} className="text-center">
        {figure}
      </AppText>
      <AppText variant="caption" tone="secondary" className="text-center">
        {label}
      </AppText>
    </View>
  )
}
