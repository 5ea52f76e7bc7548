import { useTranslation } from '../../hooks/useTranslation'
import Button from '../Button'
import ConfirmPrompt from '../ConfirmPrompt'
import Sheet from '../Sheet'

/** Asks before a scan with content is left without Done. `exit` is useScanExit's result. */
export default function LeaveSheet({ exit }) {
  const translate = useTranslation()
  return (
    <Sheet isVisible={exit.isConfirming} title={translate('scan.leave.title')} onClose={exit.stay}>
      <ConfirmPrompt
        message={translate('scan.leave.body')}
        confirmLabel={translate('scan.leave.discard')}
        cancelLabel={translate('scan.leave.stay')}
        onConfirm={exit.discard}
        onCancel={exit.stay}
      >
        <Button label={translate('scan.leave.keepDraft')} onPress={exit.keepDraft} />
      </ConfirmPrompt>
    </Sheet>
  )
}
