import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { selectSettings, updateSettings } from '../../store/settingsSlice'
import { getAzimuthDifference } from '../../utils/angles'
import { isAlignedAccuracy } from '../../utils/orientation/compassAccuracy'

/**
 * The user's compass corrections. The heading offset, which includes the nudge, lasts for this scan
 * and its draft, because it belongs to the spot. The pitch belongs to the phone and is a setting.
 */
export function useCalibration(resumedDraft) {
  const dispatch = useDispatch()
  const { pitchCorrectionDeg } = useSelector(selectSettings)
  const [heading, setHeading] = useState({
    headingOffsetDeg: resumedDraft?.headingOffsetDeg ?? 0,
    nudgeDeg: 0,
    isAligned: isAlignedAccuracy(resumedDraft?.headingAccuracyDeg),
  })

  /** `source` is nudge or alignment. An alignment absorbs the nudge. */
  function applyChange({ headingDeg, pitchDeg }, source) {
    const isAlignment = source === 'alignment'
    setHeading((current) => ({
      headingOffsetDeg: getAzimuthDifference(current.headingOffsetDeg + headingDeg, 0),
      nudgeDeg: isAlignment ? 0 : current.nudgeDeg + headingDeg,
      isAligned: isAlignment || current.isAligned,
    }))
    if (isAlignment) dispatch(updateSettings({ pitchCorrectionDeg: pitchCorrectionDeg + pitchDeg }))
  }

  return { ...heading, pitchCorrectionDeg, applyChange }
}
