import { useMemo } from 'react'
import { createSkyIllustration } from '../utils/drawing/skyIllustration'
import DrawingView from './DrawingView'
import { emblemColors } from './theme'

export default function SkyIllustration({ size }) {
  const drawing = useMemo(() => createSkyIllustration({ size, palette: emblemColors }), [size])
  return <DrawingView drawing={drawing} />
}
