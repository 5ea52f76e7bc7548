import { View } from 'react-native'
import { useTranslation } from '../hooks/useTranslation'
import AppText from './AppText'
import Button from './Button'

/** The content of a Sheet that asks before an action. `children` are further buttons. */
export default function ConfirmPrompt({
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}) {
  const translate = useTranslation()
  return (
    <View className="gap-2.5">
      <AppText tone="secondary" className="px-1 pb-2">
        {message}
      </AppText>
      {children}
      <Button variant={confirmVariant} label={confirmLabel} onPress={onConfirm} />
      <Button
        variant="secondary"
        label={cancelLabel ?? translate('general.cancel')}
        onPress={onCancel}
      />
    </View>
  )
}
