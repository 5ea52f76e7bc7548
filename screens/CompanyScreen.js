import { useDispatch, useSelector } from 'react-redux'
import Card from '../components/Card'
import ScrollScreen from '../components/ScrollScreen'
import TextField from '../components/TextField'
import { useTranslation } from '../hooks/useTranslation'
import { selectSettings, updateSettings } from '../store/settingsSlice'
import { LIMITS } from '../utils/input/limits'

export default function CompanyScreen() {
  const dispatch = useDispatch()
  const translate = useTranslation()
  const settings = useSelector(selectSettings)

  return (
    <ScrollScreen title={translate('settings.company.title')}>
      <Card className="gap-2.5">
        <TextField
          label={translate('settings.company.name')}
          value={settings.companyName}
          limits={LIMITS.companyName}
          autoCapitalize="words"
          onChange={(companyName) => dispatch(updateSettings({ companyName }))}
        />
        <TextField
          multiline
          label={translate('settings.company.contact')}
          hint={translate('settings.company.hint')}
          value={settings.companyContact}
          limits={LIMITS.companyContact}
          autoCorrect={false}
          onChange={(companyContact) => dispatch(updateSettings({ companyContact }))}
        />
      </Card>
    </ScrollScreen>
  )
}
