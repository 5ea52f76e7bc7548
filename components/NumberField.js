import { useFieldDraft } from '../hooks/useFieldDraft'
import { useFormatter } from '../hooks/useFormatter'
import { useTranslation } from '../hooks/useTranslation'
import { parseNumberField } from '../utils/input/fieldValues'
import Field from './Field'

const EXAMPLE_NUMBER = 8.5

/**
 * Calls `onChange` with a number within `limits`, an entry of LIMITS, or with null when an
 * optional field is emptied.
 */
export default function NumberField({ value, limits, minFractionDigits, onChange, ...fieldProps }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const { draftText, errorCode, handleChangeText, handleBlur } = useFieldDraft({
    value,
    parseText: (text) => parseNumberField(text, limits, formatter.decimalSeparator),
    onChange,
  })
  const valueText = value === null ? '' : formatter.formatEditableNumber(value, minFractionDigits)
  const error =
    errorCode &&
    translate(`general.fieldError.${errorCode}`, {
      min: formatter.formatNumber(limits.min, 0, 1),
      max: formatter.formatNumber(limits.max),
      example: formatter.formatEditableNumber(EXAMPLE_NUMBER),
    })

  return (
    <Field
      selectTextOnFocus
      keyboardType={limits.min < 0 ? 'numbers-and-punctuation' : 'decimal-pad'}
      value={draftText ?? valueText}
      error={error}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      {...fieldProps}
    />
  )
}
