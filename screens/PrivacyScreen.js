import Card from '../components/Card'
import IconHeading from '../components/IconHeading'
import RowGroup from '../components/RowGroup'
import ScrollScreen from '../components/ScrollScreen'
import StatisticsSwitch from '../components/settings/StatisticsSwitch'
import { useTranslation } from '../hooks/useTranslation'

const TOPIC_ICONS = {
  device: 'phone-portrait',
  backup: 'cloud-offline',
  ads: 'eye-off',
  statistics: 'stats-chart',
}

export default function PrivacyScreen() {
  const translate = useTranslation()
  return (
    <ScrollScreen title={translate('settings.privacy.title')}>
      <Card className="gap-5">
        {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
          <IconHeading
            key={topic}
            icon={icon}
            title={translate(`settings.privacy.${topic}Title`)}
            body={translate(`settings.privacy.${topic}Body`)}
          />
        ))}
      </Card>
      <RowGroup>
        <StatisticsSwitch />
      </RowGroup>
    </ScrollScreen>
  )
}
