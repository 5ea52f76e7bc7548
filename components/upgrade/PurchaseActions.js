import { View } from 'react-native'
import { useProOffer } from '../../hooks/useProOffer'
import { useTranslation } from '../../hooks/useTranslation'
import Button from '../Button'
import Notice from '../Notice'

const NOTICE_KINDS = { cancelled: 'info', pending: 'warning', failed: 'danger' }

export default function PurchaseActions({ onRestore }) {
  const translate = useTranslation()
  const { price, isUnavailable, reloadPrice, buy, isBuying, outcome } = useProOffer()

  function getMainButtonProps() {
    if (isUnavailable) return { label: translate('general.retry'), onPress: reloadPrice }
    if (!price)
      return { label: translate('upgrade.loadingPrice'), isBusy: true, variant: 'secondary' }
    if (isBuying) return { label: translate('upgrade.buying'), isBusy: true }
    return { label: translate('upgrade.buy', { price }), onPress: buy }
  }

  return (
    <>
      {isUnavailable && (
        <Notice
          kind="danger"
          icon="cloud-offline"
          title={translate('upgrade.unavailable.title')}
          body={translate('upgrade.unavailable.body')}
        />
      )}
      {outcome in NOTICE_KINDS && (
        <Notice
          kind={NOTICE_KINDS[outcome]}
          title={translate(`upgrade.outcome.${outcome}.title`)}
          body={translate(`upgrade.outcome.${outcome}.body`)}
        />
      )}
      <View className="gap-1">
        <Button {...getMainButtonProps()} />
        <Button
          isCompact
          variant="plain"
          label={translate('upgrade.restore.title')}
          disabled={isBuying}
          onPress={onRestore}
        />
      </View>
    </>
  )
}
