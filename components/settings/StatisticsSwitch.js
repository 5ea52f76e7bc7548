import { useDispatch, useSelector } from 'react-redux'
import { useTranslation } from '../../hooks/useTranslation'
import { selectSettings, updateSettings } from '../../store/settingsSlice'
import SwitchRow from '../SwitchRow'

/** The one consent switch, on first launch and in Settings. */
export default function StatisticsSwitch() {
  const dispatch = useDispatch()
  const translate = useTranslation()
  const { statsConsent } = useSelector(selectSettings)
  return (
    <SwitchRow
      title={translate('settings.statistics.title')}
      subtitle={translate('settings.statistics.subtitle')}
      isOn={statsConsent}
      onChange={(isOn) => dispatch(updateSettings({ statsConsent: isOn }))}
    />
  )
}
