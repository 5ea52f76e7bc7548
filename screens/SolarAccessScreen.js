import Card from '../components/Card'
import Headline from '../components/Headline'
import ListRow from '../components/ListRow'
import Notice from '../components/Notice'
import MonthlyShareBars from '../components/roof/MonthlyShareBars'
import RowGroup from '../components/RowGroup'
import ScrollScreen from '../components/ScrollScreen'
import ValueRow from '../components/ValueRow'
import { useFormatter } from '../hooks/useFormatter'
import { useSite } from '../hooks/useSite'
import { useTranslation } from '../hooks/useTranslation'
import { describeCoverage } from '../utils/format/reportText'
import { computeSiteReport } from '../utils/yield/siteReport'

export default function SolarAccessScreen({ route }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const site = useSite(route.params.siteId)
  const report = computeSiteReport(site)
  const coverageNotice = describeCoverage(report, translate, formatter)

  return (
    <ScrollScreen title={translate('details.solarAccess.title')} subtitle={site.name}>
      {coverageNotice && <Notice kind="warning" {...coverageNotice} />}
      <Card className="gap-4">
        <Headline
          figure={formatter.formatPercent(report.solarAccessPct)}
          unit={translate('details.solarAccess.unit')}
          caption={translate('details.solarAccess.explanation')}
        />
        <MonthlyShareBars monthlyPct={report.monthlySolarAccessPct} />
      </Card>
      <RowGroup>
        <ValueRow
          title={translate('details.solarAccess.tof')}
          subtitle={translate('details.solarAccess.tofExplanation')}
          value={formatter.formatPercent(report.tofPct)}
        />
        <ValueRow
          title={translate('details.solarAccess.tsrf')}
          subtitle={translate('details.solarAccess.tsrfExplanation')}
          value={formatter.formatPercent(report.tsrfPct)}
        />
      </RowGroup>
      {report.faces.length > 1 && (
        <RowGroup title={translate('details.solarAccess.byFace')}>
          {report.faces.map((face, faceIndex) => (
            <ListRow
              key={faceIndex}
              title={[
                translate('report.faceNumber', { number: faceIndex + 1 }),
                formatter.formatBearing(site.roofFaces[faceIndex].azimuthDeg),
              ].join(' · ')}
              subtitle={translate('details.solarAccess.faceFigures', {
                solarAccess: formatter.formatPercent(face.solarAccessPct),
                tof: formatter.formatPercent(face.tofPct),
                tsrf: formatter.formatPercent(face.tsrfPct),
              })}
            />
          ))}
        </RowGroup>
      )}
    </ScrollScreen>
  )
}
