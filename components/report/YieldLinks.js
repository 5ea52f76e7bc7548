import { memo } from 'react'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import { computeSiteReport } from '../../utils/yield/siteReport'
import RowGroup from '../RowGroup'
import MethodRow from './MethodRow'
import RouteRow from './RouteRow'

function YieldLinks({ site, faceIndex }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const params = { siteId: site.id }
  const faceCount = site.roofFaces.length
  return (
    <>
      <RowGroup title={translate('report.links.roofGroup')}>
        <RouteRow
          route="RoofFaces"
          params={params}
          icon="home-outline"
          title={translate('report.links.roofFaces')}
          subtitle={translate('report.links.roofFacesHint')}
          value={faceCount > 1 ? formatter.formatNumber(faceCount) : undefined}
        />
        <RouteRow
          route="MeasureRoof"
          params={{ ...params, faceIndex }}
          icon="phone-portrait-outline"
          title={translate('report.links.measureRoof')}
          subtitle={translate('report.links.measureRoofHint')}
        />
        <RouteRow
          route="Quote"
          params={params}
          icon="receipt-outline"
          title={translate('report.links.quote')}
          subtitle={translate('report.links.quoteHint')}
        />
      </RowGroup>
      <RowGroup title={translate('report.links.detailsGroup')}>
        <RouteRow
          route="SolarAccess"
          params={params}
          icon="speedometer-outline"
          title={translate('report.links.solarAccess')}
          value={formatter.formatPercent(computeSiteReport(site).solarAccessPct)}
        />
        <RouteRow
          route="SiteDetails"
          params={params}
          icon="person-outline"
          title={translate('report.links.siteDetails')}
          subtitle={site.customer}
        />
        <MethodRow />
      </RowGroup>
    </>
  )
}

export default memo(YieldLinks)
