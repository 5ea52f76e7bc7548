import { I18n, useMakePlural as createPluralizer } from 'i18n-js'
import { LANGUAGES } from './languages'

/** One pass. The library's default replaces in turn, so it also replaces inside a user's text. */
function interpolateValues(i18n, message, values) {
  return message.replace(
    i18n.placeholder,
    (placeholder, name) =>
      values[name] ?? i18n.missingPlaceholder(i18n, placeholder, message, values),
  )
}

/** Returns `translate(key, values)` for one language. */
export function createTranslate(language) {
  const { loadText, pluralRule } = LANGUAGES[language]
  const i18n = new I18n({ [language]: loadText() }, { locale: language })
  i18n.interpolate = interpolateValues
  i18n.pluralization.register(language, createPluralizer({ pluralizer: pluralRule }))
  return (key, values) => i18n.t(key, values)
}
