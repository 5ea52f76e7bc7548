import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'
import { selectScanDraft } from '../store/scanDraftSlice'

/** Returns a function that reopens the unfinished scan, or null when there is none. */
export function useResumeScan() {
  const navigation = useNavigation()
  const hasDraft = useSelector((state) => selectScanDraft(state) !== null)
  return hasDraft ? () => navigation.navigate('Scan', { shouldResumeDraft: true }) : null
}
