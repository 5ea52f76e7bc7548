import { useState } from 'react'
import { useTranslation } from '../hooks/useTranslation'
import { parseTextField } from '../utils/input/fieldValues'
import { LIMITS } from '../utils/input/limits'
import Button from './Button'
import Field from './Field'

/** The content of a Sheet that asks for a site's name. */
export default function RenameForm({ initialName, onSubmit }) {
  const translate = useTranslation()
  const [text, setText] = useState(initialName)
  const { value, errorCode } = parseTextField(text, LIMITS.name)

  function handleSubmit() {
    if (!errorCode) onSubmit(value)
  }

  return (
    <>
      <Field
        autoFocus
        selectTextOnFocus
        label={translate('sites.name')}
        value={text}
        error={errorCode && translate(`general.fieldError.${errorCode}`, LIMITS.name)}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <Button
        label={translate('general.save')}
        disabled={Boolean(errorCode)}
        onPress={handleSubmit}
      />
    </>
  )
}
