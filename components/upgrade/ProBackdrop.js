import { LinearGradient } from 'expo-linear-gradient'
import { colors } from '../theme'

const STYLE = { position: 'absolute', top: 0, right: 0, left: 0, height: '55%' }

/** A dusk sky behind the upper half of the screen, status bar included. */
export default function ProBackdrop() {
  return <LinearGradient colors={[colors.skyZenith, colors.background]} style={STYLE} />
}
