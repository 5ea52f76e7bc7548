import { useTranslation } from '../../hooks/useTranslation'
import RouteRow from './RouteRow'

export default function LightTimesRow({ siteId }) {
  const translate = useTranslation()
  return (
    <RouteRow
      route="LightTimes"
      params={{ siteId }}
      icon="time-outline"
      title={translate('report.links.lightTimes')}
      subtitle={translate('report.links.lightTimesHint')}
    />
  )
}
