import { View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { useRoofFaceEditor } from '../../hooks/useRoofFaceEditor'
import { useTranslation } from '../../hooks/useTranslation'
import AppText from '../AppText'
import Card from '../Card'
import FaceSelector from './FaceSelector'
import OptimumCard from './OptimumCard'
import OrientationSliders from './OrientationSliders'
import SystemFields from './SystemFields'
import WeatherToggle from './WeatherToggle'
import YieldChart from './YieldChart'
import YieldHeadline from './YieldHeadline'
import YieldLinks from './YieldLinks'

/** `site` does not change during a drag, so the memoized parts that take it are not re-rendered. */
export default function YieldTab({ site }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const { report, face, faceIndex, selectFace, previewFace, editFace } = useRoofFaceEditor(site)
  const faceCount = site.roofFaces.length
  const faceReport = report.faces[faceIndex]

  return (
    <>
      <Card className="gap-2">
        <YieldHeadline report={report} isClearSky={site.clearSky} />
        <YieldChart report={report} />
        <WeatherToggle site={site} />
      </Card>
      <Card>
        {faceCount > 1 && (
          <View className="gap-2 pb-3">
            <FaceSelector faceCount={faceCount} faceIndex={faceIndex} onSelect={selectFace} />
            <AppText variant="caption" tone="secondary" className="text-center">
              {translate('report.faceYield', {
                energy: formatter.formatEstimate(faceReport.yearlyKWh),
              })}
            </AppText>
          </View>
        )}
        <OrientationSliders
          face={face}
          optimum={report.optimum}
          onPreview={previewFace}
          onChange={editFace}
        />
        <SystemFields site={site} faceIndex={faceIndex} onEditFace={editFace} />
      </Card>
      <OptimumCard
        key={faceIndex}
        gapText={formatter.formatPercent(faceReport.optimumGapPct)}
        isAtOptimum={faceReport.isAtOptimum}
        savedFace={site.roofFaces[faceIndex]}
        optimum={report.optimum}
        onEditFace={editFace}
      />
      <YieldLinks site={site} faceIndex={faceIndex} />
    </>
  )
}
