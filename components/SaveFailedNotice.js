import { useDispatch, useSelector } from 'react-redux'
import { useTranslation } from '../hooks/useTranslation'
import { retrySave } from '../store/autosave'
import { selectHasSaveFailed } from '../store/saveStatusSlice'
import Notice from './Notice'

/** Renders nothing until a write fails. Every screen that changes stored data includes it. */
export default function SaveFailedNotice() {
  const dispatch = useDispatch()
  const translate = useTranslation()
  if (!useSelector(selectHasSaveFailed)) return null
  return (
    <Notice
      kind="danger"
      title={translate('general.saveFailed.title')}
      body={translate('general.saveFailed.body')}
      actionLabel={translate('general.retry')}
      onAction={() => dispatch(retrySave())}
    />
  )
}
