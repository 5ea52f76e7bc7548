import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { useTranslation } from '../../hooks/useTranslation'
import AppText from '../AppText'
import Icon from '../Icon'
import PressableScale from '../PressableScale'

/** The app's own advertisement, which the production AdSlot shows. */
export default function ProBanner() {
  const navigation = useNavigation()
  const translate = useTranslation()
  return (
    <PressableScale
      aria-label={translate('sites.ad.text')}
      pressedScale={0.98}
      className="min-h-12 flex-row items-center gap-2.5 rounded-control bg-card px-3.5 py-2"
      onPress={() => navigation.navigate('Upgrade')}
    >
      <View className="rounded border border-raised px-1">
        <AppText variant="micro" tone="secondary">
          {translate('sites.ad.label')}
        </AppText>
      </View>
      <AppText variant="caption" className="flex-1">
        {translate('sites.ad.text')}
      </AppText>
      <Icon name="chevron-forward" size={16} tone="secondary" />
    </PressableScale>
  )
}
