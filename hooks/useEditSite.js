import { useCallback } from 'react'
import { useDispatch } from 'react-redux'
import { editSite } from '../store/siteActions'

/** Returns `saveChanges(changes)` for one site. */
export function useEditSite(siteId) {
  const dispatch = useDispatch()
  return useCallback((changes) => dispatch(editSite(siteId, changes)), [dispatch, siteId])
}
