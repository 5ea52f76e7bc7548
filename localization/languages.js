import { de, en, es, fr, hu, it, nl, pl, pt_PT, ro } from 'make-plural'

const FALLBACK_LANGUAGE = 'en'

/**
 * Each language's own name, its CLDR plural rule, and a loader, so that only the language in use
 * is evaluated. The Portuguese is that of Portugal.
 */
export const LANGUAGES = {
  en: { name: 'English', pluralRule: en, loadText: () => require('./en/common').default },
  de: { name: 'Deutsch', pluralRule: de, loadText: () => require('./de/common').default },
  es: { name: 'Español', pluralRule: es, loadText: () => require('./es/common').default },
  fr: { name: 'Français', pluralRule: fr, loadText: () => require('./fr/common').default },
  it: { name: 'Italiano', pluralRule: it, loadText: () => require('./it/common').default },
  pt: { name: 'Português', pluralRule: pt_PT, loadText: () => require('./pt/common').default },
  nl: { name: 'Nederlands', pluralRule: nl, loadText: () => require('./nl/common').default },
  pl: { name: 'Polski', pluralRule: pl, loadText: () => require('./pl/common').default },
  ro: { name: 'Română', pluralRule: ro, loadText: () => require('./ro/common').default },
  hu: { name: 'Magyar', pluralRule: hu, loadText: () => require('./hu/common').default },
}

/** The user's choice, else the first supported language of the device, else English. */
export function resolveLanguage(chosenLanguage, deviceLanguageCodes) {
  const candidates = [chosenLanguage, ...deviceLanguageCodes]
  return candidates.find((code) => Object.hasOwn(LANGUAGES, code)) ?? FALLBACK_LANGUAGE
}
