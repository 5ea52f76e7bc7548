import AppText from '../components/AppText'
import Button from '../components/Button'
import RoofFaceList from '../components/roof/RoofFaceList'
import ScrollScreen from '../components/ScrollScreen'
import { useEditSite } from '../hooks/useEditSite'
import { useSite } from '../hooks/useSite'
import { useTranslation } from '../hooks/useTranslation'
import { MAX_ROOF_FACE_COUNT } from '../utils/input/limits'
import { addRoofFace } from '../utils/yield/roofFaces'

export default function RoofFacesScreen({ navigation, route }) {
  const translate = useTranslation()
  const site = useSite(route.params.siteId)
  const saveChanges = useEditSite(site.id)
  const { roofFaces } = site

  return (
    <ScrollScreen title={translate('roof.title')} subtitle={site.name}>
      <RoofFaceList
        site={site}
        onMeasure={(faceIndex) =>
          navigation.navigate('MeasureRoof', { siteId: site.id, faceIndex })
        }
      />
      {roofFaces.length < MAX_ROOF_FACE_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label={translate('roof.add')}
          onPress={() => saveChanges({ roofFaces: addRoofFace(roofFaces) })}
        />
      )}
      <AppText variant="caption" tone="secondary" className="px-1">
        {roofFaces.length < MAX_ROOF_FACE_COUNT
          ? translate('roof.explanation')
          : translate('roof.limit', { max: MAX_ROOF_FACE_COUNT })}
      </AppText>
    </ScrollScreen>
  )
}
