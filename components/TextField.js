import { useFieldDraft } from '../hooks/useFieldDraft'
import { useTranslation } from '../hooks/useTranslation'
import { parseTextField } from '../utils/input/fieldValues'
import Field from './Field'

/** Calls `onChange` with trimmed text that satisfies `limits`, an entry of LIMITS. */
export default function TextField({ value, limits, onChange, ...fieldProps }) {
  const translate = useTranslation()
  const { draftText, errorCode, handleChangeText, handleBlur } = useFieldDraft({
    value,
    parseText: (text) => parseTextField(text, limits),
    onChange,
  })
  return (
    <Field
      value={draftText ?? value}
      error={errorCode && translate(`general.fieldError.${errorCode}`, limits)}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      {...fieldProps}
    />
  )
}
