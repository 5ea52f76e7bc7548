import { useSelector } from 'react-redux'
import { selectSiteById } from '../store/sitesSlice'

export function useSite(siteId) {
  return useSelector((state) => selectSiteById(state, siteId))
}
