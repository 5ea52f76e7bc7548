import { Zoomable } from '@likashefqet/react-native-image-zoom'
import { useEffect, useMemo, useRef } from 'react'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import { createPhotoOverlay, fitPhoto } from '../../utils/drawing/photoOverlay'
import EmptyState from '../EmptyState'
import OverlaidPhoto from './OverlaidPhoto'

const MAX_SCALE = 5
const DOUBLE_TAP_SCALE = 2.5
const CENTERED_STYLE = { alignItems: 'center', justifyContent: 'center' }

/** One page of the viewer. `scene` is null when the overlay is off. */
export default function ZoomablePhoto({
  photo,
  number,
  scene,
  bounds,
  isCurrent,
  isMissing,
  onZoomChange,
  onSettled,
}) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const size = useMemo(() => fitPhoto(photo, bounds), [photo, bounds])
  const overlay = useMemo(
    () => scene && createPhotoOverlay({ scene, photo, size }),
    [scene, photo, size],
  )
  const bearing = formatter.formatBearing(photo.azimuthDeg)
  const zoomableRef = useRef(null)

  // A photo can be left while zoomed, through a thumbnail or by deleting it.
  useEffect(() => {
    if (isCurrent) onZoomChange(false)
    else zoomableRef.current?.reset()
  }, [isCurrent, onZoomChange])

  if (isMissing) {
    return (
      <EmptyState
        icon="image-outline"
        title={translate('photo.missing.title')}
        body={translate('photo.missing.body')}
      />
    )
  }
  return (
    <Zoomable
      ref={zoomableRef}
      isDoubleTapEnabled
      maxScale={MAX_SCALE}
      doubleTapScale={DOUBLE_TAP_SCALE}
      style={CENTERED_STYLE}
      onPinchStart={() => onZoomChange(true)}
      onDoubleTap={(zoomType) => onZoomChange(zoomType === 'ZOOM_IN')}
      onResetAnimationEnd={(isFinished) => isFinished && isCurrent && onZoomChange(false)}
    >
      <OverlaidPhoto
        accessible
        accessibilityLabel={translate('photo.description', { number, bearing })}
        accessibilityHint={translate('photo.zoomHint')}
        allowDownscaling={false}
        photo={photo}
        overlay={overlay}
        style={size}
        onSettled={onSettled}
      />
    </Zoomable>
  )
}
