import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import AppText from '../AppText'
import Icon from '../Icon'
import IconButton from '../IconButton'
import PressableScale from '../PressableScale'
import ScreenHeader from '../ScreenHeader'
import SiteEditSheet from './SiteEditSheet'

export default function ReportHeader({ site }) {
  const navigation = useNavigation()
  const translate = useTranslation()
  const formatter = useFormatter()
  const [isEditing, setIsEditing] = useState(false)
  const coordinates = formatter.formatCoordinates(site)
  const locationText =
    site.elevationM === null
      ? coordinates
      : `${coordinates} · ${formatter.formatMeters(site.elevationM)}`
  const exportButton = (
    <IconButton
      icon="share-outline"
      label={translate('report.export')}
      onPress={() => navigation.navigate('Export', { siteId: site.id })}
    />
  )

  return (
    <>
      <ScreenHeader actions={exportButton}>
        <PressableScale
          aria-label={`${site.name}, ${locationText}`}
          accessibilityHint={translate('report.editSite')}
          pressedScale={0.98}
          className="min-h-11 justify-center"
          onPress={() => setIsEditing(true)}
        >
          <View className="flex-row items-center gap-1.5">
            <AppText variant="title" numberOfLines={2} className="shrink">
              {site.name}
            </AppText>
            <Icon name="create-outline" size={16} tone="secondary" />
          </View>
          <AppText variant="caption" tone="secondary">
            {locationText}
          </AppText>
        </PressableScale>
      </ScreenHeader>
      {isEditing && (
        <SiteEditSheet
          site={site}
          locationText={locationText}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  )
}
