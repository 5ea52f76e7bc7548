import { useState } from 'react'
import { ScrollView, View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { useServices } from '../../hooks/useServices'
import { useTranslation } from '../../hooks/useTranslation'
import { createTimeZoneSearch, suggestTimeZones } from '../../utils/location/timeZoneSearch'
import AppText from '../AppText'
import Field from '../Field'
import Icon from '../Icon'
import ListRow from '../ListRow'

export default function TimeZoneList({ coordinates, timeZone, onSelect }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const { clock, locale } = useServices()
  const [query, setQuery] = useState('')
  const [searchTimeZones] = useState(createTimeZoneSearch)
  const zones = query.trim()
    ? searchTimeZones(query)
    : suggestTimeZones(coordinates, [timeZone, locale.getLocale().timeZone])

  return (
    <>
      <Field
        autoCorrect={false}
        label={translate('location.timeZoneSearch')}
        value={query}
        onChangeText={setQuery}
      />
      <ScrollView keyboardShouldPersistTaps="handled" className="-mx-3 h-[340px]">
        {zones.map((zone) => (
          <ListRow
            key={zone}
            title={formatter.formatTimeZone(zone, clock.getNow())}
            subtitle={zone === 'UTC' ? undefined : zone}
            value={formatter.formatTime(clock.getNow(), zone)}
            tone={zone === timeZone ? 'accent' : 'primary'}
            aria-selected={zone === timeZone}
            trailingIcon={null}
            onPress={() => onSelect(zone)}
          >
            <View className="w-5">
              {zone === timeZone && <Icon name="checkmark" tone="accent" />}
            </View>
          </ListRow>
        ))}
        {zones.length === 0 && (
          <AppText tone="secondary" className="p-4 text-center">
            {translate('location.timeZoneNoMatch')}
          </AppText>
        )}
      </ScrollView>
    </>
  )
}
