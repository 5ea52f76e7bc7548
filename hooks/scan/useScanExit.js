import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { useDispatch } from 'react-redux'
import { finishScan } from '../../store/scanActions'
import { useServices } from '../useServices'
import { useTranslation } from '../useTranslation'

/** The ways out of a scan. With `hasContent`, every way but `finish` asks first. */
export function useScanExit({ draft, hasContent, wasOpenedFromSite }) {
  const navigation = useNavigation()
  const dispatch = useDispatch()
  const translate = useTranslation()
  const { haptics } = useServices()
  const [pendingAction, setPendingAction] = useState(null)
  const isFinishedRef = useRef(false)

  function discardAndLeave(action) {
    draft.discard()
    navigation.dispatch(action)
  }

  // A draft whose content was all undone is removed without a question.
  usePreventRemove(hasContent || draft.isStarted, ({ data: { action } }) => {
    if (isFinishedRef.current) navigation.dispatch(action)
    else if (hasContent) setPendingAction(action)
    else discardAndLeave(action)
  })

  function finish() {
    if (isFinishedRef.current) return
    draft.save()
    const formatName = (number) => translate('scan.siteName', { number })
    const siteId = dispatch(finishScan({ formatName }))
    isFinishedRef.current = true
    haptics.playSuccess()
    if (wasOpenedFromSite) navigation.goBack()
    else navigation.replace('SiteReport', { siteId })
  }

  return {
    isConfirming: pendingAction !== null,
    finish,
    close: () => navigation.goBack(),
    stay: () => setPendingAction(null),
    keepDraft() {
      draft.save()
      setPendingAction(null)
      navigation.dispatch(pendingAction)
    },
    discard() {
      setPendingAction(null)
      discardAndLeave(pendingAction)
    },
  }
}
