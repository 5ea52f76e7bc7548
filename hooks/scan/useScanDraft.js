import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { discardScanDraft, startScanDraft, updateScanDraft } from '../../store/scanActions'
import { selectScanDraft } from '../../store/scanDraftSlice'

const SAVE_INTERVAL_MS = 400

/**
 * Copies the scan to the store's draft, at most once per interval. The draft starts with
 * the first measurement, so that merely looking at the sky neither leaves nor replaces one.
 */
export function useScanDraft({ origin, location, shade, headingAccuracyDeg, headingOffsetDeg }) {
  const dispatch = useDispatch()
  const [isStarted, setIsStarted] = useState(origin.resumedDraft !== null)
  const hasOtherDraft = useSelector((state) => !isStarted && selectScanDraft(state) !== null)
  const timeoutIdRef = useRef(null)
  const obstruction = shade.measuredObstruction

  function cancelSave() {
    clearTimeout(timeoutIdRef.current)
    timeoutIdRef.current = null
  }

  function save() {
    cancelSave()
    setIsStarted(true)
    if (!isStarted) dispatch(startScanDraft({ siteId: origin.site?.id, location }))
    dispatch(updateScanDraft({ location, obstruction, headingAccuracyDeg, headingOffsetDeg }))
  }

  function discard() {
    cancelSave()
    if (isStarted) dispatch(discardScanDraft())
  }

  const saveLatest = useEffectEvent(save)
  const shouldSave = isStarted || shade.hasMeasurements
  useEffect(() => {
    if (shouldSave) timeoutIdRef.current ??= setTimeout(() => saveLatest(), SAVE_INTERVAL_MS)
  }, [shouldSave, location, obstruction, headingAccuracyDeg, headingOffsetDeg])
  useEffect(() => cancelSave, [])

  return { isStarted, hasOtherDraft, save, discard }
}
