import { memo } from 'react'
import { useDispatch } from 'react-redux'
import { useTranslation } from '../../hooks/useTranslation'
import { editSite } from '../../store/siteActions'
import SegmentedControl from '../SegmentedControl'

function WeatherToggle({ site }) {
  const dispatch = useDispatch()
  const translate = useTranslation()
  return (
    <SegmentedControl
      label={translate('report.weather')}
      surface="background"
      options={[
        { value: false, label: translate('report.typicalWeather') },
        { value: true, label: translate('report.clearSky') },
      ]}
      value={site.clearSky}
      onChange={(clearSky) => dispatch(editSite(site.id, { clearSky }))}
    />
  )
}

export default memo(WeatherToggle)
