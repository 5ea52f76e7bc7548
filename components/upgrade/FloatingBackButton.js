import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTranslation } from '../../hooks/useTranslation'
import IconButton from '../IconButton'

/** At the position of a ScreenHeader's back button, but over the content and not above it. */
export default function FloatingBackButton({ onPress }) {
  const translate = useTranslation()
  return (
    <View className="absolute left-4 z-10 pt-2" style={{ top: useSafeAreaInsets().top }}>
      <IconButton icon="chevron-back" label={translate('general.back')} onPress={onPress} />
    </View>
  )
}
