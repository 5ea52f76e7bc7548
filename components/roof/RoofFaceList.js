import { useCallback } from 'react'
import { useEditSite } from '../../hooks/useEditSite'
import { useFormatter } from '../../hooks/useFormatter'
import { useRoofFacePreview } from '../../hooks/useRoofFacePreview'
import { useTranslation } from '../../hooks/useTranslation'
import { removeRoofFace } from '../../utils/yield/roofFaces'
import AppText from '../AppText'
import Card from '../Card'
import Headline from '../Headline'
import RoofFaceCard from './RoofFaceCard'

/** The site's total and a card per face. A drag re-renders only the total and that face's card. */
export default function RoofFaceList({ site, onMeasure }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const saveChanges = useEditSite(site.id)
  const { roofFaces, report, previewFace, editFace } = useRoofFacePreview(site)
  const removeFace = useCallback(
    (faceIndex) => saveChanges({ roofFaces: removeRoofFace(site.roofFaces, faceIndex) }),
    [saveChanges, site.roofFaces],
  )
  const totalParts = [
    translate('roof.total', { size: formatter.formatKWp(report.totalKWp) }),
    site.clearSky && translate('report.clearSky'),
  ]

  return (
    <>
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
          faceIndex={faceIndex}
          face={face}
          optimum={report.optimum}
          yearlyKWh={report.faces[faceIndex].yearlyKWh}
          onPreview={previewFace}
          onChange={editFace}
          onMeasure={onMeasure}
          onRemove={roofFaces.length > 1 ? removeFace : null}
        />
      ))}
    </>
  )
}
