import { useState } from 'react'
import { createFileName } from '../utils/export/fileName'
import { useAsyncTask } from './useAsyncTask'
import { useFileExport } from './useFileExport'
import { useOffscreenCapture } from './useOffscreenCapture'
import { useTranslation } from './useTranslation'

const PIXEL_WIDTH = 1536

/**
 * An async task whose `run(photoIndex)` shares a photo as a PNG. `photo` is the one to render in
 * the CaptureHost of `hostProps`; it stays the same when the user swipes on.
 */
export function usePhotoShare(site) {
  const translate = useTranslation()
  const { shareFile } = useFileExport()
  const { capturePng, hostProps } = useOffscreenCapture()
  const [photo, setPhoto] = useState(null)

  const task = useAsyncTask(async (photoIndex) => {
    setPhoto(site.photos[photoIndex])
    const uri = await capturePng({ pixelWidth: PIXEL_WIDTH, imageCount: 1 })
    const suffix = translate('photo.fileSuffix', { number: photoIndex + 1 })
    await shareFile(
      { name: createFileName({ siteName: site.name, suffix, extension: 'png' }), uri },
      'png',
    )
  })

  return { ...task, photo, hostProps }
}
