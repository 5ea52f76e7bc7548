import { View } from 'react-native'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import { useServices } from '../../hooks/useServices'
import { useTranslation } from '../../hooks/useTranslation'
import AppText from '../AppText'
import Button from '../Button'
import Card from '../Card'

export default function ReceiptCard({ receiptCode }) {
  const translate = useTranslation()
  const { clipboard } = useServices()
  const copy = useAsyncTask(() => clipboard.copyText(receiptCode))
  const isCopied = copy.status === 'succeeded'

  return (
    <Card className="gap-3">
      <View className="gap-1">
        <AppText variant="caption" tone="secondary">
          {translate('upgrade.active.code')}
        </AppText>
        <AppText selectable variant="title">
          {receiptCode}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {translate('upgrade.active.codeHint')}
        </AppText>
      </View>
      <Button
        isCompact
        variant={isCopied ? 'good' : 'secondary'}
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={translate(isCopied ? 'upgrade.active.copied' : 'upgrade.active.copy')}
        onPress={copy.run}
      />
    </Card>
  )
}
