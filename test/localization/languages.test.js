import { createTranslate } from '../../localization/i18n'
import { LANGUAGES, resolveLanguage } from '../../localization/languages'

const LANGUAGE_CODES = ['en', 'de', 'es', 'fr', 'it', 'pt', 'nl', 'pl', 'ro', 'hu']
const PLURAL_CATEGORIES = ['zero', 'one', 'two', 'few', 'many', 'other']

function isPluralEntry(value) {
  return 'other' in value && Object.keys(value).every((key) => PLURAL_CATEGORIES.includes(key))
}

/** Maps each dotted key to its text, or to its plural forms. An array's indexes are keys. */
function flattenText(tree, prefix = '') {
  const entries = Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' || isPluralEntry(value)
      ? [[prefix + key, value]]
      : Object.entries(flattenText(value, `${prefix}${key}.`)),
  )
  return Object.fromEntries(entries)
}

function listPlaceholders(text) {
  return [...new Set(text.match(/%\{\w+\}/g))].sort()
}

/** The categories of the counts that the app can show. */
function listRequiredCategories(language) {
  const pluralRules = new Intl.PluralRules(language)
  const counts = Array.from({ length: 1000 }, (_value, count) => count)
  return [...new Set([...counts.map((count) => pluralRules.select(count)), 'other'])].sort()
}

const englishText = flattenText(LANGUAGES.en.loadText())

test('the ten languages are registered', () => {
  expect(Object.keys(LANGUAGES)).toEqual(LANGUAGE_CODES)
})

describe.each(LANGUAGE_CODES)('%s', (language) => {
  const text = flattenText(LANGUAGES[language].loadText())

  test('has exactly the keys of English', () => {
    expect(Object.keys(text).sort()).toEqual(Object.keys(englishText).sort())
  })

  test('has the placeholders of English in every text', () => {
    const mismatchedKeys = Object.keys(englishText).filter((key) => {
      const forms = typeof text[key] === 'string' ? [text[key]] : Object.values(text[key] ?? {})
      const expectedNames = listPlaceholders(englishText[key].other ?? englishText[key]).join()
      return forms.some((form) => form === '' || listPlaceholders(form).join() !== expectedNames)
    })
    expect(mismatchedKeys).toEqual([])
  })

  test('has every plural form that CLDR requires', () => {
    const expectedCategories = listRequiredCategories(language).join()
    const incompleteKeys = Object.keys(englishText)
      .filter((key) => typeof englishText[key] !== 'string')
      .filter(
        (key) =>
          Object.keys(text[key] ?? {})
            .sort()
            .join() !== expectedCategories,
      )
    expect(incompleteKeys).toEqual([])
  })

  test('has the iOS permission texts', () => {
    const listKeys = (code) =>
      Object.keys(flattenText(require(`../../localization/${code}/permissions.json`)))
    expect(listKeys(language)).toEqual(listKeys('en'))
  })
})

test.each([
  [1, 'one'],
  [3, 'few'],
  [12, 'many'],
])('Polish uses for %d the form "%s"', (count, category) => {
  const expectedText = LANGUAGES.pl.loadText().sites.unreadable.title[category]
  expect(createTranslate('pl')('sites.unreadable.title', { count })).toBe(
    expectedText.replace('%{count}', count),
  )
})

test.each([
  ['the first supported device language', null, ['ja', 'hu', 'de'], 'hu'],
  ['English when none is supported', null, ['ja'], 'en'],
  ["the user's choice before the device's", 'fr', ['de'], 'fr'],
])('the language is %s', (_title, chosenLanguage, deviceLanguageCodes, expectedLanguage) => {
  expect(resolveLanguage(chosenLanguage, deviceLanguageCodes)).toBe(expectedLanguage)
})

test("a user's text is not read as a placeholder or a pattern", () => {
  // The text has %{fileName} before %{count}, so a second pass would replace this placeholder.
  const fileName = '%{count} $& $1 _#$#_'
  const text = createTranslate('en')('horizonFile.import.points', { fileName, count: 3 })
  expect(text).toBe(`${fileName} · 3 points`)
})
