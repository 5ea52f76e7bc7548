import { useTranslation } from '../../hooks/useTranslation'
import RowGroup from '../RowGroup'
import LightTimesRow from './LightTimesRow'
import MethodRow from './MethodRow'
import RouteRow from './RouteRow'
import SkyDiagramCard from './SkyDiagramCard'
import SunHoursCard from './SunHoursCard'

const DIAGRAM_SIZE = 250

export default function SunHoursTab({ site }) {
  const translate = useTranslation()
  return (
    <>
      <SunHoursCard site={site} />
      <SkyDiagramCard site={site} maxSize={DIAGRAM_SIZE} />
      <RowGroup>
        <LightTimesRow siteId={site.id} />
        <RouteRow
          route="WhatIf"
          params={{ siteId: site.id }}
          icon="cut-outline"
          title={translate('report.links.whatIf')}
          subtitle={translate('report.links.whatIfHint')}
        />
        <MethodRow />
      </RowGroup>
    </>
  )
}
