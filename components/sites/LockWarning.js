import { useNavigation } from '@react-navigation/native'
import { useTranslation } from '../../hooks/useTranslation'
import { FREE_SITE_COUNT } from '../../store/siteLocks'
import Button from '../Button'
import ConfirmPrompt from '../ConfirmPrompt'

/** Tells a free user which site one more site will lock. */
export default function LockWarning({ siteName, confirmLabel, onConfirm, onClose }) {
  const navigation = useNavigation()
  const translate = useTranslation()

  function handleUpgrade() {
    onClose()
    navigation.navigate('Upgrade')
  }

  return (
    <ConfirmPrompt
      message={translate('sites.lockWarning.body', { name: siteName, siteCount: FREE_SITE_COUNT })}
      confirmLabel={confirmLabel}
      confirmVariant="secondary"
      onConfirm={onConfirm}
      onCancel={onClose}
    >
      <Button label={translate('sites.ad.text')} onPress={handleUpgrade} />
    </ConfirmPrompt>
  )
}
