import { I18n, useMakePlural as createPluralizer } from 'i18n-js'
import { LANGUAGES } from './languages'

/** Returns `translate(key, values)` for one language. */
export function createTranslate(language) {
  const { loadText, pluralRule } = LANGUAGES[language]
  const i18n = new I18n({ [language]: loadText() }, { locale: language })
  i18n.pluralization.register(language, createPluralizer({ pluralizer: pluralRule }))
  return (key, values) => i18n.t(key, values)
}
