import { createPhotoOverlay, fitPhoto } from '../../utils/drawing/photoOverlay'
import { scaleDrawing } from '../../utils/export/documentScaling'
import OverlaidPhoto from './OverlaidPhoto'

// Lines and labels keep the proportions that they have on a phone's screen.
const OVERLAY_BOUNDS = { width: 420, height: Infinity }

/** A photo as it is captured for sharing, `width` points wide. */
export default function SharedPhoto({ photo, scene, width, onImageSettled }) {
  const size = fitPhoto(photo, OVERLAY_BOUNDS)
  const scale = width / size.width
  return (
    <OverlaidPhoto
      photo={photo}
      overlay={scene && scaleDrawing(createPhotoOverlay({ scene, photo, size }), scale)}
      style={{ width, height: size.height * scale }}
      onSettled={onImageSettled}
    />
  )
}
