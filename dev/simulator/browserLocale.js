const REGION_CURRENCIES = {
  US: ['USD', '$'],
  AU: ['AUD', '$'],
  GB: ['GBP', '£'],
  CH: ['CHF', 'CHF'],
  PL: ['PLN', 'zł'],
  RO: ['RON', 'lei'],
  HU: ['HUF', 'Ft'],
}

/** The device locale, from the browser's language and time zone. */
export function getBrowserLocale() {
  const locale = new Intl.Locale(navigator.language).maximize()
  const numberParts = new Intl.NumberFormat(locale).formatToParts(1234567.8)
  const findSeparator = (type) => numberParts.find((part) => part.type === type).value
  const { timeZone, hour12 } = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
  }).resolvedOptions()
  const [currencyCode, currencySymbol] = REGION_CURRENCIES[locale.region] ?? ['EUR', '€']
  return {
    languageCodes: [locale.language],
    regionCode: locale.region,
    decimalSeparator: findSeparator('decimal'),
    groupSeparator: findSeparator('group'),
    currencyCode,
    currencySymbol,
    timeZone,
    uses24HourClock: !hour12,
    firstWeekday: locale.region === 'US' ? 0 : 1,
  }
}
