import { useDispatch } from 'react-redux'
import { useTranslation } from '../../hooks/useTranslation'
import { discardScanDraft } from '../../store/scanActions'
import ConfirmPrompt from '../ConfirmPrompt'
import Sheet from '../Sheet'

/** There is one draft at a time. This asks before a rescan replaces that of another site. */
export default function OtherDraftSheet({ isVisible, onKeep }) {
  const dispatch = useDispatch()
  const translate = useTranslation()
  return (
    <Sheet isVisible={isVisible} title={translate('scan.otherDraft.title')} onClose={onKeep}>
      <ConfirmPrompt
        message={translate('scan.otherDraft.body')}
        confirmLabel={translate('scan.otherDraft.discard')}
        cancelLabel={translate('scan.otherDraft.keep')}
        onConfirm={() => dispatch(discardScanDraft())}
        onCancel={onKeep}
      />
    </Sheet>
  )
}
