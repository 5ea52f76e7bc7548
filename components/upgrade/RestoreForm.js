import { useState } from 'react'
import { useDispatch } from 'react-redux'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import { useTranslation } from '../../hooks/useTranslation'
import { restorePro } from '../../store/purchase'
import Button from '../Button'
import Field from '../Field'

export default function RestoreForm() {
  const dispatch = useDispatch()
  const translate = useTranslation()
  const [receiptCode, setReceiptCode] = useState('')
  const restoration = useAsyncTask(() => dispatch(restorePro(receiptCode)))
  const isRunning = restoration.status === 'running'
  const isEmpty = receiptCode.trim() === ''
  const isRefused = restoration.result === 'invalid' || restoration.result === 'failed'

  function handleChangeText(text) {
    setReceiptCode(text)
    if (!isRunning) restoration.reset()
  }

  function handleSubmit() {
    if (!isEmpty) restoration.run()
  }

  return (
    <>
      <Field
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        label={translate('upgrade.restore.code')}
        hint={translate('upgrade.restore.hint')}
        error={isRefused && translate(`upgrade.restore.${restoration.result}`)}
        value={receiptCode}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <Button
        label={translate('upgrade.restore.submit')}
        isBusy={isRunning}
        disabled={isEmpty}
        onPress={handleSubmit}
      />
    </>
  )
}
