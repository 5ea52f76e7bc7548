import { View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { usePalette } from '../../hooks/usePalette'
import { useTranslation } from '../../hooks/useTranslation'
import ListRow from '../ListRow'

export default function LastKnownRow({ lastKnown: { location, age }, onSelect }) {
  const translate = useTranslation()
  const ageText = translate(`location.age.${age.unit}`, { count: age.count })
  return (
    <View className="rounded-2xl" style={{ backgroundColor: usePalette().control }}>
      <ListRow
        icon="time-outline"
        title={translate('location.useLastKnown')}
        subtitle={`${useFormatter().formatCoordinates(location)}\n${ageText}`}
        onPress={() => onSelect(location)}
      />
    </View>
  )
}
