import { useNavigation } from '@react-navigation/native'
import { ScrollView } from 'react-native'
import { useTranslation } from '../../hooks/useTranslation'
import RowGroup from '../RowGroup'
import PhotoTile from './PhotoTile'
import RouteRow from './RouteRow'

const STRIP_STYLE = { gap: 8, padding: 10 }

export default function PhotoStrip({ site }) {
  const navigation = useNavigation()
  const translate = useTranslation()
  const siteId = site.id

  return (
    <RowGroup title={translate('report.photos.title')}>
      {site.photos.length === 0 ? (
        <RouteRow
          route="Scan"
          params={{ siteId }}
          icon="camera-outline"
          title={translate('report.photos.emptyTitle')}
          subtitle={translate('report.photos.emptyBody')}
        />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={STRIP_STYLE}
        >
          {site.photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              number={index + 1}
              onPress={() => navigation.navigate('PhotoViewer', { siteId, photoId: photo.id })}
            />
          ))}
        </ScrollView>
      )}
    </RowGroup>
  )
}
