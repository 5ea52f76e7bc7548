const DEFAULT_LOCALE = {
  languageCodes: ['en'],
  regionCode: 'DE',
  decimalSeparator: '.',
  groupSeparator: ',',
  currencyCode: 'EUR',
  currencySymbol: '€',
  timeZone: 'Europe/Berlin',
  uses24HourClock: true,
  firstWeekday: 1,
}

export function createFakeLocale(overrides) {
  let locale = { ...DEFAULT_LOCALE, ...overrides }
  return {
    getLocale: () => locale,
    setLocale(changes) {
      locale = { ...locale, ...changes }
    },
  }
}
