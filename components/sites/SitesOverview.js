import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { useSelector } from 'react-redux'
import { useResumeScan } from '../../hooks/useResumeScan'
import { useTranslation } from '../../hooks/useTranslation'
import { selectUnreadableSiteIds } from '../../store/sitesSlice'
import Notice from '../Notice'
import SaveFailedNotice from '../SaveFailedNotice'
import TodayCard from './TodayCard'

/** What stands above the list: notices that need the user, then today's light. */
export default function SitesOverview({ newestSite }) {
  const navigation = useNavigation()
  const translate = useTranslation()
  const resumeScan = useResumeScan()
  const unreadableCount = useSelector(selectUnreadableSiteIds).length

  return (
    <View className="gap-2.5">
      <SaveFailedNotice />
      {resumeScan && (
        <Notice
          kind="warning"
          icon="scan"
          title={translate('sites.draft.title')}
          body={translate('sites.draft.body')}
          actionLabel={translate('sites.draft.resume')}
          onAction={resumeScan}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          kind="warning"
          title={translate('sites.unreadable.title', { count: unreadableCount })}
          body={translate('sites.unreadable.body')}
          actionLabel={translate('sites.unreadable.action')}
          onAction={() => navigation.navigate('Backup')}
        />
      )}
      <TodayCard
        site={newestSite}
        onPress={() => navigation.navigate('LightTimes', { siteId: newestSite?.id })}
      />
    </View>
  )
}
