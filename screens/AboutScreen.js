import { View } from 'react-native'
import AppText from '../components/AppText'
import ListRow from '../components/ListRow'
import RowGroup from '../components/RowGroup'
import ScrollScreen from '../components/ScrollScreen'
import SkyIllustration from '../components/SkyIllustration'
import Wordmark from '../components/Wordmark'
import { useServices } from '../hooks/useServices'
import { useTranslation } from '../hooks/useTranslation'
import { getClimateProvenance } from '../utils/climate/climateGrid'
import { describeClimateSource } from '../utils/format/climateSource'

export default function AboutScreen({ navigation }) {
  const translate = useTranslation()
  const { appVersion } = useServices()
  const climateLines = [describeClimateSource(translate), ...getClimateProvenance().credits]

  return (
    <ScrollScreen title={translate('settings.about.title')}>
      <View className="items-center py-2">
        <SkyIllustration size={112} />
        <Wordmark className="pt-2" />
        <AppText variant="caption" tone="secondary">
          {translate('settings.about.version', { version: appVersion })}
        </AppText>
      </View>
      <RowGroup title={translate('settings.about.data')}>
        <ListRow title={translate('settings.about.climate')} subtitle={climateLines.join('\n\n')} />
        <ListRow
          title={translate('settings.about.magneticField')}
          subtitle={translate('settings.about.magneticFieldCredit')}
        />
        <ListRow
          title={translate('settings.about.timeZones')}
          subtitle={translate('settings.about.timeZonesCredit')}
        />
      </RowGroup>
      <RowGroup footnote={translate('settings.about.estimates')}>
        <ListRow
          icon="document-text-outline"
          title={translate('settings.about.licenses')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>
    </ScrollScreen>
  )
}
