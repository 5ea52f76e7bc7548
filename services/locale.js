import { getCalendars, getLocales } from 'expo-localization'

export function createLocaleService() {
  return {
    /** Every field of expo-localization can be null, so each has a fallback. */
    getLocale() {
      const locales = getLocales()
      const [{ regionCode, decimalSeparator, digitGroupingSeparator }] = locales
      const [{ currencyCode, currencySymbol }] = locales
      const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars()
      return {
        languageCodes: locales.map(({ languageCode }) => languageCode).filter(Boolean),
        regionCode,
        decimalSeparator: decimalSeparator ?? '.',
        groupSeparator: digitGroupingSeparator ?? (decimalSeparator === ',' ? '.' : ','),
        currencyCode: currencyCode ?? 'EUR',
        currencySymbol: currencySymbol ?? '€',
        timeZone: timeZone ?? 'UTC',
        uses24HourClock: uses24hourClock ?? true,
        // expo-localization counts from Sunday = 1.
        firstWeekday: (firstWeekday ?? 2) - 1,
      }
    },
  }
}
