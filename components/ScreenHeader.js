import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { useTranslation } from '../hooks/useTranslation'
import AppText from './AppText'
import IconButton from './IconButton'

/** Back button, title and subtitle (or `children` in their position), then `actions`. */
export default function ScreenHeader({ title, subtitle, actions, children }) {
  const navigation = useNavigation()
  const translate = useTranslation()
  return (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-2">
      <IconButton
        icon="chevron-back"
        label={translate('general.back')}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1">
        {children ?? (
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  )
}
