import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet } from 'react-native'
import Card from './Card'
import { colors } from './theme'

const GRADIENT_COLORS = [colors.skyZenith, colors.card]
const GRADIENT_START = { x: 0.35, y: 0 }
const GRADIENT_END = { x: 0.6, y: 0.9 }

/** A Card whose top fades into the colour of the sky. */
export default function GradientCard({ children, ...props }) {
  return (
    <Card {...props}>
      <LinearGradient
        colors={GRADIENT_COLORS}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Card>
  )
}
