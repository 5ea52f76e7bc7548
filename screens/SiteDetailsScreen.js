import Card from '../components/Card'
import ListRow from '../components/ListRow'
import RowGroup from '../components/RowGroup'
import ScrollScreen from '../components/ScrollScreen'
import TextField from '../components/TextField'
import { useEditSite } from '../hooks/useEditSite'
import { useSite } from '../hooks/useSite'
import { useTranslation } from '../hooks/useTranslation'
import { LIMITS } from '../utils/input/limits'

export default function SiteDetailsScreen({ navigation, route }) {
  const translate = useTranslation()
  const site = useSite(route.params.siteId)
  const saveChanges = useEditSite(site.id)
  const getFieldProps = (name) => ({
    label: translate(`details.${name}`),
    value: site[name],
    limits: LIMITS[name],
    onChange: (text) => saveChanges({ [name]: text }),
  })

  return (
    <ScrollScreen title={translate('details.title')} subtitle={site.name}>
      <Card className="gap-2.5">
        <TextField autoCapitalize="words" {...getFieldProps('customer')} />
        <TextField autoCapitalize="words" {...getFieldProps('address')} />
        <TextField multiline hint={translate('details.hint')} {...getFieldProps('notes')} />
      </Card>
      <RowGroup>
        <ListRow
          icon="briefcase-outline"
          title={translate('settings.company.title')}
          subtitle={translate('settings.company.subtitle')}
          onPress={() => navigation.navigate('Company')}
        />
      </RowGroup>
    </ScrollScreen>
  )
}
