import { en } from 'make-plural'

/** Each language's own name, and a loader, so that only the language in use is evaluated. */
export const LANGUAGES = {
  en: { name: 'English', pluralRule: en, loadText: () => require('./en/common').default },
}

export const FALLBACK_LANGUAGE = 'en'

/** The user's choice, else the first supported language of the device, else English. */
export function resolveLanguage(chosenLanguage, deviceLanguageCodes) {
  const candidates = [chosenLanguage, ...deviceLanguageCodes]
  return candidates.find((code) => Object.hasOwn(LANGUAGES, code)) ?? FALLBACK_LANGUAGE
}
