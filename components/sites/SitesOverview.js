import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { useSelector } from 'react-redux'
import { useResumeScan } from '../../hooks/useResumeScan'
import { useTranslation } from '../../hooks/useTranslation'
import { FREE_SITE_COUNT, selectSiteLockedByDraft } from '../../store/siteLocks'
import Notice from '../Notice'
import SaveFailedNotice from '../SaveFailedNotice'
import TodayCard from './TodayCard'
import UnreadableSitesNotice from './UnreadableSitesNotice'

/** What stands above the list: notices that need the user, then today's light. */
export default function SitesOverview({ newestSite }) {
  const navigation = useNavigation()
  const translate = useTranslation()
  const resumeScan = useResumeScan()
  const siteToLock = useSelector(selectSiteLockedByDraft)
  const draftParagraphs = [
    translate('sites.draft.body'),
    siteToLock &&
      translate('sites.lockWarning.body', { name: siteToLock.name, siteCount: FREE_SITE_COUNT }),
  ]

  return (
    <View className="gap-2.5">
      <SaveFailedNotice />
      {resumeScan && (
        <Notice
          kind="warning"
          icon="scan"
          title={translate('sites.draft.title')}
          body={draftParagraphs.filter(Boolean).join('\n')}
          actionLabel={translate('sites.draft.resume')}
          onAction={resumeScan}
        />
      )}
      <UnreadableSitesNotice />
      <TodayCard
        site={newestSite}
        onPress={() => navigation.navigate('LightTimes', { siteId: newestSite?.id })}
      />
    </View>
  )
}
