import { useTranslation } from '../../hooks/useTranslation'
import { describeExportError } from '../../utils/export/exportError'
import Notice from '../Notice'

export default function ExportFailure({ error, onRetry }) {
  const translate = useTranslation()
  return (
    <Notice
      kind="danger"
      title={translate('export.failed')}
      body={describeExportError(error, translate)}
      actionLabel={translate('general.retry')}
      onAction={onRetry}
    />
  )
}
