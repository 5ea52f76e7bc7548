import { useMemo } from 'react'
import { usePalette } from '../hooks/usePalette'
import { createMoonDisc } from '../utils/drawing/moonDisc'
import DrawingView from './DrawingView'

/** The shape of `phase`, a result of getMoonPhase. It is decorative: name the phase beside it. */
export default function MoonIcon({ phase, size }) {
  const palette = usePalette()
  const { litSide } = phase
  // Rounded to 1%, so that scrubbing the time rarely redraws the disc.
  const illuminatedFraction = Math.round(100 * phase.illuminatedFraction) / 100
  const drawing = useMemo(
    () => createMoonDisc({ phase: { illuminatedFraction, litSide }, size, palette }),
    [illuminatedFraction, litSide, size, palette],
  )
  return <DrawingView drawing={drawing} />
}
