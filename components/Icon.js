import Ionicons from '@expo/vector-icons/Ionicons'
import { memo } from 'react'
import { usePalette } from '../hooks/usePalette'

/** A decorative Ionicons glyph; the control around it carries the label. */
function Icon({ name, size = 20, tone = 'primary' }) {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />
}

export default memo(Icon)
