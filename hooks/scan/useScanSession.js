import { useState } from 'react'
import { getAzimuthDifference } from '../../utils/angles'
import { getMagneticField } from '../../utils/orientation/declination'
import { useCompassStatus } from '../useCompassStatus'
import { useIsScreenActive } from '../useIsScreenActive'
import { useKeepAwake } from '../useKeepAwake'
import { useServices } from '../useServices'
import { useTruePose } from '../useTruePose'
import { useCalibration } from './useCalibration'
import { useCameraAccess } from './useCameraAccess'
import { useCameraPreview } from './useCameraPreview'
import { useScanDraft } from './useScanDraft'
import { useScanExit } from './useScanExit'
import { useScanMessage } from './useScanMessage'
import { useScanMode } from './useScanMode'
import { useScanOrigin } from './useScanOrigin'
import { useScanPhotos } from './useScanPhotos'
import { useShadeMapping } from './useShadeMapping'
import { useSkyOptions } from './useSkyOptions'

function getFallbackReason(cameraStatus, hasMotionSensor) {
  if (cameraStatus === 'granted') return hasMotionSensor ? null : 'noMotion'
  return cameraStatus === 'checking' ? null : cameraStatus
}

/**
 * Wires the hooks of one scan together. `location` is null until there is a fix or typed
 * coordinates. `fallbackReason` (denied, blocked, failed or noMotion) replaces the camera view.
 */
export function useScanSession({ siteId, shouldResumeDraft, initialTool }) {
  const { clock } = useServices()
  const origin = useScanOrigin({ siteId, shouldResumeDraft })
  const { site, resumedDraft } = origin
  const [location, setLocation] = useState(origin.location)
  const isActive = useIsScreenActive()
  const cameraAccess = useCameraAccess(isActive)
  const preview = useCameraPreview()
  const message = useScanMessage()
  const skyOptions = useSkyOptions()
  const shade = useShadeMapping({
    siteObstruction: site?.obstruction,
    resumedObstruction: resumedDraft?.obstruction,
  })
  const calibration = useCalibration(resumedDraft)

  const hasCamera = cameraAccess.status === 'granted'
  const { headingOffsetDeg, isAligned } = calibration
  const { tracker, magneticField, hasMotionSensor } = useTruePose({
    location,
    isActive: isActive && hasCamera,
    headingOffsetDeg,
  })
  const fallbackReason = getFallbackReason(cameraAccess.status, hasMotionSensor)
  const isCameraRunning = isActive && hasCamera && hasMotionSensor
  const compass = useCompassStatus({ magneticField, isActive: isCameraRunning, isAligned })
  useKeepAwake(isCameraRunning)

  const draft = useScanDraft({
    origin,
    location,
    shade,
    headingAccuracyDeg: compass.accuracyDeg ?? resumedDraft?.headingAccuracyDeg ?? null,
    headingOffsetDeg,
  })
  const photos = useScanPhotos({ site, draft, tracker, preview, message })
  const exit = useScanExit({
    draft,
    hasContent: shade.hasMeasurements || photos.hasNewPhotos,
    wasOpenedFromSite: Boolean(siteId),
  })
  const mode = useScanMode({ initialTool, isInterrupted: !isActive || exit.isConfirming })

  /** Keeps what is already measured on the same scenery when the pose's correction changes. */
  function correctMeasurements(change) {
    shade.correct(change)
    photos.correct(change)
  }

  function correctCompass(change, source) {
    calibration.applyChange(change, source)
    correctMeasurements(change)
  }

  /** The declination is part of the camera's heading. Shade drawn on the diagram has none. */
  function changeLocation(nextLocation) {
    if (magneticField && !fallbackReason) {
      const { declinationDeg } = getMagneticField(nextLocation, clock.getNow())
      const headingDeg = getAzimuthDifference(declinationDeg, magneticField.declinationDeg)
      correctMeasurements({ headingDeg, pitchDeg: 0 })
    }
    setLocation(nextLocation)
  }

  return {
    location,
    setLocation: changeLocation,
    isLoading: cameraAccess.status === 'checking',
    isCameraRunning,
    hasOtherDraft: draft.hasOtherDraft,
    fallbackReason,
    cameraAccess,
    preview,
    tracker,
    compass,
    calibration,
    correctCompass,
    mode,
    skyOptions,
    shade,
    photos,
    message,
    exit,
  }
}
