import { useMemo } from 'react'
import { createSkyIllustration, EMBLEM_COLORS } from '../utils/drawing/skyIllustration'
import DrawingView from './DrawingView'
import { colors } from './theme'

const PALETTE = { ...colors, ...EMBLEM_COLORS }

export default function SkyIllustration({ size }) {
  const drawing = useMemo(() => createSkyIllustration({ size, palette: PALETTE }), [size])
  return <DrawingView drawing={drawing} />
}
