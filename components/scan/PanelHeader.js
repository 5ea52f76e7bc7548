import { View } from 'react-native'
import { useTranslation } from '../../hooks/useTranslation'
import AppText from '../AppText'
import IconButton from '../IconButton'

/** The title, explanation and close button of a panel that replaces the toolbar. */
export default function PanelHeader({ title, body, onClose }) {
  const translate = useTranslation()
  return (
    <View className="flex-row items-start gap-3 pl-1">
      <View className="flex-1 gap-0.5 pt-1">
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={1.3}>
          {body}
        </AppText>
      </View>
      <IconButton
        icon="close"
        surface="hairline"
        label={translate('general.close')}
        onPress={onClose}
      />
    </View>
  )
}
