import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { usePhotoShare } from '../../hooks/usePhotoShare'
import { useToday } from '../../hooks/useToday'
import { useTranslation } from '../../hooks/useTranslation'
import { getLocalDate } from '../../utils/astronomy/localTime'
import { createOverlayScene } from '../../utils/drawing/photoOverlay'
import Card from '../Card'
import ConfirmPrompt from '../ConfirmPrompt'
import CaptureHost from '../export/CaptureHost'
import ExportFailure from '../export/ExportFailure'
import ScreenFooter from '../ScreenFooter'
import ScreenHeader from '../ScreenHeader'
import Sheet from '../Sheet'
import SkyLegend from '../SkyLegend'
import PhotoAction from './PhotoAction'
import PhotoPager from './PhotoPager'
import SharedPhoto from './SharedPhoto'
import ThumbnailStrip from './ThumbnailStrip'

// A photo shows only the arcs, so its legend is that of a fully mapped sky with nothing else in it.
const ARCS_ONLY_OBSTRUCTION = { horizon: [], ceiling: null, deciduous: null }

/** The viewer of a site that has photos. */
export default function PhotoViewer({ site, initialPhotoId, onDelete }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const localDate = useToday(site.timeZone)
  const share = usePhotoShare(site)
  const { photos } = site
  const [chosenIndex, setChosenIndex] = useState(() =>
    Math.max(
      0,
      photos.findIndex(({ id }) => id === initialPhotoId),
    ),
  )
  const [isOverlayOn, setIsOverlayOn] = useState(true)
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false)
  const [missingIds, setMissingIds] = useState([])
  const fullScene = useMemo(
    () => createOverlayScene({ site, localDate, translate, formatter }),
    [site, localDate, translate, formatter],
  )

  const scene = isOverlayOn ? fullScene : null
  const index = Math.min(chosenIndex, photos.length - 1)
  const photo = photos[index]
  const isMissing = missingIds.includes(photo.id)
  const isSharing = share.status === 'running'
  const hasLegend = isOverlayOn && !isMissing

  function handleSettled(photoId, isLoaded) {
    if (!isLoaded) setMissingIds((ids) => [...ids, photoId])
  }

  function handleDelete() {
    setIsConfirmingDelete(false)
    onDelete(photo.id)
  }

  return (
    <>
      <ScreenHeader
        title={translate('photo.title', { number: index + 1, total: photos.length })}
        subtitle={translate('photo.subtitle', {
          bearing: formatter.formatBearing(photo.azimuthDeg),
          date: formatter.formatDate(getLocalDate(new Date(photo.takenAt), site.timeZone)),
        })}
      />
      <PhotoPager
        photos={photos}
        index={index}
        scene={scene}
        missingIds={missingIds}
        onIndexChange={setChosenIndex}
        onSettled={handleSettled}
      />
      <View aria-hidden={!hasLegend} className="px-4 py-2.5" style={{ opacity: hasLegend ? 1 : 0 }}>
        <SkyLegend obstruction={ARCS_ONLY_OBSTRUCTION} />
      </View>
      {photos.length > 1 && (
        <ThumbnailStrip photos={photos} index={index} onSelect={setChosenIndex} />
      )}
      <ScreenFooter>
        {share.status === 'failed' && (
          <ExportFailure error={share.error} onRetry={() => share.run(index)} />
        )}
        <Card isPadded={false} className="flex-row">
          <PhotoAction
            role="switch"
            aria-checked={isOverlayOn}
            icon={isOverlayOn ? 'sunny' : 'sunny-outline'}
            tone={isOverlayOn ? 'accent' : 'primary'}
            label={translate('photo.overlay')}
            disabled={isMissing}
            onPress={() => setIsOverlayOn(!isOverlayOn)}
          />
          <PhotoAction
            icon="share-outline"
            label={translate('photo.share')}
            isBusy={isSharing}
            disabled={isMissing}
            onPress={() => share.run(index)}
          />
          <PhotoAction
            icon="trash-outline"
            label={translate('general.delete')}
            disabled={isSharing}
            onPress={() => setIsConfirmingDelete(true)}
          />
        </Card>
      </ScreenFooter>
      <Sheet
        isVisible={isConfirmingDelete}
        title={translate('photo.delete.title')}
        onClose={() => setIsConfirmingDelete(false)}
      >
        <ConfirmPrompt
          message={translate('photo.delete.message')}
          confirmLabel={translate('photo.delete.confirm')}
          onConfirm={handleDelete}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      </Sheet>
      <CaptureHost {...share.hostProps}>
        {({ width, onImageSettled }) => (
          <SharedPhoto
            photo={share.photo}
            scene={scene}
            width={width}
            onImageSettled={onImageSettled}
          />
        )}
      </CaptureHost>
    </>
  )
}
