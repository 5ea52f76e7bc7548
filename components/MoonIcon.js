import { usePalette } from '../hooks/usePalette'
import { createMoonDisc } from '../utils/drawing/moonDisc'
import DrawingView from './DrawingView'

/** The shape of `phase`, a result of getMoonPhase. It is decorative: name the phase beside it. */
export default function MoonIcon({ phase, size }) {
  return <DrawingView drawing={createMoonDisc({ phase, size, palette: usePalette() })} />
}
