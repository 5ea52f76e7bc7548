import { useSelector } from 'react-redux'
import ListRow from '../components/ListRow'
import RowGroup from '../components/RowGroup'
import ScrollScreen from '../components/ScrollScreen'
import DefaultsFields from '../components/settings/DefaultsFields'
import StatisticsSwitch from '../components/settings/StatisticsSwitch'
import { useLanguage } from '../hooks/useLanguage'
import { useTranslation } from '../hooks/useTranslation'
import { LANGUAGES } from '../localization/languages'
import { selectIsPro } from '../store/entitlementSlice'

export default function SettingsScreen({ navigation }) {
  const translate = useTranslation()
  const language = useLanguage()
  const isPro = useSelector(selectIsPro)

  return (
    <ScrollScreen title={translate('settings.title')}>
      <RowGroup>
        <ListRow
          icon="sunny"
          tone="accent"
          title="Sunsill Pro"
          subtitle={translate(isPro ? 'settings.pro.active' : 'settings.pro.offer')}
          onPress={() => navigation.navigate('Upgrade')}
        />
      </RowGroup>
      <DefaultsFields />
      <RowGroup title={translate('settings.general')}>
        <ListRow
          icon="language-outline"
          title={translate('settings.language.title')}
          value={LANGUAGES[language].name}
          onPress={() => navigation.navigate('Language')}
        />
        <ListRow
          icon="briefcase-outline"
          title={translate('settings.company.title')}
          subtitle={translate('settings.company.subtitle')}
          onPress={() => navigation.navigate('Company')}
        />
        <ListRow
          icon="archive-outline"
          title={translate('settings.backup')}
          onPress={() => navigation.navigate('Backup')}
        />
      </RowGroup>
      <RowGroup>
        <StatisticsSwitch />
        <ListRow
          icon="shield-checkmark-outline"
          title={translate('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="pulse-outline"
          title={translate('diagnostics.title')}
          onPress={() => navigation.navigate('Diagnostics')}
        />
        <ListRow
          icon="information-circle-outline"
          title={translate('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </ScrollScreen>
  )
}
