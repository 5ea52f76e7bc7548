import { memo } from 'react'
import { useEditSite } from '../../hooks/useEditSite'
import { useTranslation } from '../../hooks/useTranslation'
import SegmentedControl from '../SegmentedControl'

function WeatherToggle({ site }) {
  const saveChanges = useEditSite(site.id)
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
      onChange={(clearSky) => saveChanges({ clearSky })}
    />
  )
}

export default memo(WeatherToggle)
