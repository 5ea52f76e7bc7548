import { useCallback, useState } from 'react'
import { FlatList, View } from 'react-native'
import { useSelector } from 'react-redux'
import EmptyState from '../components/EmptyState'
import ScreenFooter from '../components/ScreenFooter'
import ScreenFrame from '../components/ScreenFrame'
import AdSlot from '../components/sites/AdSlot'
import NewScanButton from '../components/sites/NewScanButton'
import NoSites from '../components/sites/NoSites'
import SiteActionsSheet from '../components/sites/SiteActionsSheet'
import SiteRow from '../components/sites/SiteRow'
import SitesHeader from '../components/sites/SitesHeader'
import SitesOverview from '../components/sites/SitesOverview'
import { SCREEN_PADDING } from '../components/theme'
import { useBackButton } from '../hooks/useBackButton'
import { useSiteSearch } from '../hooks/useSiteSearch'
import { useTranslation } from '../hooks/useTranslation'
import { selectSites } from '../store/sitesSlice'

const LIST_STYLE = { flexGrow: 1, gap: 10, paddingHorizontal: SCREEN_PADDING }

export default function SitesScreen({ navigation }) {
  const translate = useTranslation()
  const sites = useSelector(selectSites)
  const [query, setQuery] = useState(null)
  const [actionsSite, setActionsSite] = useState(null)
  const isSearching = query !== null
  const matchingSites = useSiteSearch(sites, query ?? '')
  useBackButton(isSearching ? () => setQuery(null) : null)

  const openSite = useCallback(
    (site, isLocked) =>
      isLocked
        ? navigation.navigate('Upgrade')
        : navigation.navigate('SiteReport', { siteId: site.id }),
    [navigation],
  )
  // The empty state stays in the upper half, above the keyboard.
  const noMatches = (
    <View>
      <EmptyState
        icon="search"
        title={translate('sites.search.noMatchTitle')}
        body={translate('sites.search.noMatchBody')}
      />
    </View>
  )

  return (
    <ScreenFrame>
      <SitesHeader canSearch={sites.length > 0} query={query} onChangeQuery={setQuery} />
      <FlatList
        data={matchingSites}
        renderItem={({ item }) => (
          <SiteRow site={item} onOpen={openSite} onShowActions={setActionsSite} />
        )}
        ListHeaderComponent={isSearching ? null : <SitesOverview newestSite={sites[0]} />}
        ListEmptyComponent={isSearching ? noMatches : <NoSites />}
        contentContainerStyle={LIST_STYLE}
        initialNumToRender={6}
        maxToRenderPerBatch={3}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
      <ScreenFooter>
        <NewScanButton />
        <AdSlot />
      </ScreenFooter>
      {actionsSite && <SiteActionsSheet site={actionsSite} onClose={() => setActionsSite(null)} />}
    </ScreenFrame>
  )
}
