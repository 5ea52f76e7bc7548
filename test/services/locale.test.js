import { getCalendars, getLocales } from 'expo-localization'
import { createLocaleService } from '../../services/locale'

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }))

const { getLocale } = createLocaleService()

test('takes all languages, and the formats of the first locale', () => {
  getLocales.mockReturnValue([
    {
      languageCode: 'hu',
      regionCode: 'HU',
      decimalSeparator: ',',
      digitGroupingSeparator: '\u00a0',
      currencyCode: 'HUF',
      currencySymbol: 'Ft',
    },
    { languageCode: 'en', regionCode: 'US', decimalSeparator: '.', currencySymbol: '$' },
  ])
  getCalendars.mockReturnValue([
    { timeZone: 'Europe/Budapest', uses24hourClock: false, firstWeekday: 1 },
  ])
  expect(getLocale()).toEqual({
    languageCodes: ['hu', 'en'],
    regionCode: 'HU',
    decimalSeparator: ',',
    groupSeparator: '\u00a0',
    currencyCode: 'HUF',
    currencySymbol: 'Ft',
    timeZone: 'Europe/Budapest',
    uses24HourClock: false,
    firstWeekday: 0,
  })
})

test('has a fallback for each null field', () => {
  getLocales.mockReturnValue([
    {
      languageCode: null,
      regionCode: null,
      decimalSeparator: null,
      digitGroupingSeparator: null,
      currencyCode: null,
      currencySymbol: null,
    },
  ])
  getCalendars.mockReturnValue([{ timeZone: null, uses24hourClock: null, firstWeekday: null }])
  expect(getLocale()).toEqual({
    languageCodes: [],
    regionCode: null,
    decimalSeparator: '.',
    groupSeparator: ',',
    currencyCode: 'EUR',
    currencySymbol: '€',
    timeZone: 'UTC',
    uses24HourClock: true,
    firstWeekday: 1,
  })
})
