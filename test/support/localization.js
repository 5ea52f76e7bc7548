import { createTranslate } from '../../localization/i18n'
import { createFormatter } from '../../utils/format/formatter'
import { createFakeLocale } from '../fakes/fakeLocale'

export const GERMAN_SEPARATORS = { decimalSeparator: ',', groupSeparator: '.' }

/** `locale` holds changes to the fake phone's locale. */
export function createLocalization({ translate = createTranslate('en'), locale, currency } = {}) {
  const deviceLocale = createFakeLocale(locale).getLocale()
  return { translate, formatter: createFormatter({ translate, locale: deviceLocale, currency }) }
}
