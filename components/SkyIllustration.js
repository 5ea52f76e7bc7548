import { useMemo } from 'react'
import { createSkyIllustration } from '../utils/drawing/skyIllustration'
import DrawingView from './DrawingView'
import { colors } from './theme'

/** The silhouettes are lighter than in a report, where a card lies behind them. */
const PALETTE = { ...colors, ground: colors.control }

export default function SkyIllustration({ size }) {
  const drawing = useMemo(() => createSkyIllustration({ size, palette: PALETTE }), [size])
  return <DrawingView drawing={drawing} />
}
