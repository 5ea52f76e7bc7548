import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'
import { selectScanDraft } from '../store/scanDraftSlice'
import { selectIsDraftLocked } from '../store/siteLocks'

/** Returns a function that reopens the unfinished scan, or null when there is none. */
export function useResumeScan() {
  const navigation = useNavigation()
  const hasDraft = useSelector((state) => selectScanDraft(state) !== null)
  const isLocked = useSelector(selectIsDraftLocked)
  if (!hasDraft) return null
  if (isLocked) return () => navigation.navigate('Upgrade')
  return () => navigation.navigate('Scan', { shouldResumeDraft: true })
}
