import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import { getCoveragePct } from '../../utils/shade/obstruction'
import RowGroup from '../RowGroup'
import LightTimesRow from './LightTimesRow'
import PhotoStrip from './PhotoStrip'
import RouteRow from './RouteRow'
import SkyDiagramCard from './SkyDiagramCard'

export default function SkyTab({ site }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const siteId = site.id
  const percent = formatter.formatPercent(getCoveragePct(site.obstruction.horizon))

  return (
    <>
      <SkyDiagramCard site={site} />
      <PhotoStrip site={site} />
      <RowGroup>
        <RouteRow
          route="Scan"
          params={{ siteId }}
          icon="scan-outline"
          tone="accent"
          title={translate('report.rescan')}
          subtitle={translate('report.skylineMapped', { percent })}
        />
        <LightTimesRow siteId={siteId} />
      </RowGroup>
      <RowGroup title={translate('report.links.shadeGroup')}>
        <RouteRow
          route="ShadeEditor"
          params={{ siteId, tool: 'skyline' }}
          icon="brush-outline"
          title={translate('report.links.skyline')}
        />
        <RouteRow
          route="ShadeEditor"
          params={{ siteId, tool: 'overhang' }}
          icon="umbrella-outline"
          title={translate('report.links.overhang')}
          subtitle={translate('report.links.overhangHint')}
        />
        <RouteRow
          route="ShadeEditor"
          params={{ siteId, tool: 'trees' }}
          icon="leaf-outline"
          title={translate('report.links.trees')}
        />
        <RouteRow
          route="HorizonFiles"
          params={{ siteId }}
          icon="swap-vertical-outline"
          title={translate('report.links.horizonFiles')}
          subtitle={translate('report.links.horizonFilesHint')}
        />
      </RowGroup>
    </>
  )
}
