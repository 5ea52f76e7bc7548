import { useCallback, useEffect, useState } from 'react'
import { useServices } from '../useServices'

/** Whether the preview can capture, and its lens: `focalLength35Mm` is null until it is known. */
export function useCameraPreview() {
  const { camera } = useServices()
  const [isReady, setIsReady] = useState(false)
  const [focalLength35Mm, setFocalLength35Mm] = useState(null)

  useEffect(() => {
    if (!isReady || focalLength35Mm) return
    // Without EXIF data, createViewport assumes a typical lens.
    camera.readFocalLength35Mm().then(setFocalLength35Mm, () => setFocalLength35Mm(null))
  }, [camera, isReady, focalLength35Mm])

  const handleReady = useCallback(() => setIsReady(true), [])
  const handleStop = useCallback(() => setIsReady(false), [])
  return { isReady, focalLength35Mm, handleReady, handleStop }
}
