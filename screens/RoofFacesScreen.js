import AppText from '../components/AppText'
import Button from '../components/Button'
import Card from '../components/Card'
import Headline from '../components/Headline'
import RoofFaceCard from '../components/roof/RoofFaceCard'
import ScrollScreen from '../components/ScrollScreen'
import { useEditSite } from '../hooks/useEditSite'
import { useFormatter } from '../hooks/useFormatter'
import { useSite } from '../hooks/useSite'
import { useTranslation } from '../hooks/useTranslation'
import { MAX_ROOF_FACE_COUNT } from '../utils/input/limits'
import { addRoofFace, changeRoofFace, removeRoofFace } from '../utils/yield/roofFaces'
import { computeSiteReport } from '../utils/yield/siteReport'

export default function RoofFacesScreen({ navigation, route }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const site = useSite(route.params.siteId)
  const saveChanges = useEditSite(site.id)
  const report = computeSiteReport(site)
  const { roofFaces } = site
  const saveFaces = (nextFaces) => saveChanges({ roofFaces: nextFaces })
  const totalParts = [
    translate('roof.total', { size: formatter.formatKWp(report.totalKWp) }),
    site.clearSky && translate('report.clearSky'),
  ]

  return (
    <ScrollScreen title={translate('roof.title')} subtitle={site.name}>
      <Card className="gap-2">
        {report.isUpperBound && (
          <AppText variant="caption" tone="secondary" className="-mb-2">
            {translate('report.upTo')}
          </AppText>
        )}
        <Headline
          testID="total-kwh"
          figure={formatter.formatNumber(report.yearlyKWh)}
          unit={translate('general.kWhPerYear')}
          caption={totalParts.filter(Boolean).join(' · ')}
        />
      </Card>
      {roofFaces.map((face, faceIndex) => (
        <RoofFaceCard
          // A removal shifts the indexes, so the key includes the count to reset the fields.
          key={`${faceIndex}/${roofFaces.length}`}
          number={faceIndex + 1}
          face={face}
          optimum={report.optimum}
          yearlyKWh={report.faces[faceIndex].yearlyKWh}
          onChange={(changes) => saveFaces(changeRoofFace(roofFaces, faceIndex, changes))}
          onMeasure={() => navigation.navigate('MeasureRoof', { siteId: site.id, faceIndex })}
          onRemove={roofFaces.length > 1 && (() => saveFaces(removeRoofFace(roofFaces, faceIndex)))}
        />
      ))}
      {roofFaces.length < MAX_ROOF_FACE_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label={translate('roof.add')}
          onPress={() => saveFaces(addRoofFace(roofFaces))}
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
