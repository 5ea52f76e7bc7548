import { usePalette } from '../hooks/usePalette'
import Icon from './Icon'
import PressableScale from './PressableScale'

/** A round 44-point button. `surface` is a palette key: toolbar over the camera, control on a card. */
export default function IconButton({ icon, label, surface = 'card', tone = 'primary', ...props }) {
  const palette = usePalette()
  return (
    <PressableScale
      aria-label={label}
      pressedScale={0.9}
      className="h-11 w-11 items-center justify-center rounded-full"
      style={{ backgroundColor: palette[surface] }}
      {...props}
    >
      <Icon name={icon} size={22} tone={tone} />
    </PressableScale>
  )
}
