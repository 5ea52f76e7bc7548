import { I18n, useMakePlural as createPluralizer } from 'i18n-js'
import * as pluralRules from 'make-plural/cardinals'
import { LANGUAGES } from './languages'

/** Returns `translate(key, values)` for one language. Plural rules are CLDR's, bundled. */
export function createTranslate(language) {
  const i18n = new I18n({ [language]: LANGUAGES[language].loadText() }, { locale: language })
  i18n.pluralization.register(language, createPluralizer({ pluralizer: pluralRules[language] }))
  return (key, values) => i18n.t(key, values)
}
