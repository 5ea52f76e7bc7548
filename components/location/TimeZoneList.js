import { useState } from 'react'
import { ScrollView } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { useServices } from '../../hooks/useServices'
import { useTranslation } from '../../hooks/useTranslation'
import { createTimeZoneSearch, suggestTimeZones } from '../../utils/location/timeZoneSearch'
import AppText from '../AppText'
import Field from '../Field'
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
      <ScrollView keyboardShouldPersistTaps="handled" className="h-[340px]">
        {zones.map((zone) => (
          <ListRow
            key={zone}
            title={formatter.formatTimeZone(zone, clock.getNow())}
            subtitle={zone}
            value={formatter.formatTime(clock.getNow(), zone)}
            tone={zone === timeZone ? 'accent' : 'primary'}
            aria-selected={zone === timeZone}
            trailingIcon={null}
            onPress={() => onSelect(zone)}
          />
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
