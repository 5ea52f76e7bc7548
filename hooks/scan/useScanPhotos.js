import { useDispatch, useSelector } from 'react-redux'
import { addScanPhoto, removeScanPhoto, updateScanDraft } from '../../store/scanActions'
import { selectScanDraft } from '../../store/scanDraftSlice'
import { MAX_PHOTO_COUNT } from '../../utils/input/limits'
import { correctDirection } from '../../utils/orientation/calibration'
import { createViewport } from '../../utils/orientation/fieldOfView'
import { getPhotoPose } from '../../utils/orientation/photoPose'
import { useAsyncTask } from '../useAsyncTask'
import { useServices } from '../useServices'

/** The shutter. `count` includes the photos that the site of a rescan already has. */
export function useScanPhotos({ site, draft, tracker, preview, message }) {
  const dispatch = useDispatch()
  const { camera, haptics } = useServices()
  const newPhotos = useSelector((state) => draft.isStarted && selectScanDraft(state)?.photos) || []
  const count = (site?.photos.length ?? 0) + newPhotos.length

  const captureTask = useAsyncTask(async () => {
    if (count >= MAX_PHOTO_COUNT) return message.show('photoLimit')
    const pose = tracker.getPose()
    if (!pose || !preview.isReady) return message.show('photoFailed')
    haptics.playCapture()
    draft.save()
    try {
      const { uri, ...size } = await camera.capturePhoto()
      const viewport = createViewport(size, preview.focalLength35Mm)
      await dispatch(addScanPhoto({ uri, ...getPhotoPose(pose, size), ...viewport }))
      return count + 1 === MAX_PHOTO_COUNT ? message.show('photoLimit') : message.clear()
    } catch {
      return message.show('photoFailed')
    }
  })

  function correct(change) {
    if (newPhotos.length === 0) return
    const photos = newPhotos.map((photo) => ({ ...photo, ...correctDirection(photo, change) }))
    dispatch(updateScanDraft({ photos }))
  }

  return {
    count,
    correct,
    hasNewPhotos: newPhotos.length > 0,
    isCapturing: captureTask.status === 'running',
    capture: () => captureTask.run(),
    removeLast: () => dispatch(removeScanPhoto(newPhotos[newPhotos.length - 1].id)),
  }
}
