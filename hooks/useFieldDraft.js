import { useState } from 'react'

/**
 * Holds a field's text while it is edited. Valid text is reported at once. Invalid text restores
 * the value from before the edit, so that typing "5000" past a limit does not leave 500 saved.
 */
export function useFieldDraft({ value, parseText, onChange }) {
  const [draft, setDraft] = useState(null)

  function handleChangeText(text) {
    const initialValue = draft ? draft.initialValue : value
    const parsed = parseText(text)
    setDraft({ text, initialValue, errorCode: parsed.errorCode })
    const nextValue = parsed.errorCode ? initialValue : parsed.value
    if (nextValue !== value) onChange(nextValue)
  }

  function handleBlur() {
    if (!draft?.errorCode) setDraft(null)
  }

  return { draftText: draft?.text, errorCode: draft?.errorCode, handleChangeText, handleBlur }
}
