import { useDeferredValue, useMemo } from 'react'
import { createSearch } from '../utils/input/searchText'

function getSiteText({ name, customer, address, notes }) {
  return [name, customer, address, notes].join('\n')
}

/** The sites whose name, customer, address or notes match `query`. */
export function useSiteSearch(sites, query) {
  const deferredQuery = useDeferredValue(query)
  const search = useMemo(() => createSearch(sites, getSiteText), [sites])
  return useMemo(() => search(deferredQuery), [search, deferredQuery])
}
