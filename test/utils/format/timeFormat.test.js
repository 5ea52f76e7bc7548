import { createLocalization } from '../../support/localization'

const { formatter } = createLocalization()
const { formatter: twelveHour } = createLocalization({ locale: { uses24HourClock: false } })
const WINTER_NOON = new Date('2027-02-20T12:00:00Z')

test("a time is shown in the site's zone", () => {
  expect(formatter.formatTime(WINTER_NOON, 'Asia/Tokyo')).toBe('21:00')
})

test.each([
  [5, '12:05\u00a0am'],
  [720, '12:00\u00a0pm'],
  [1063, '5:43\u00a0pm'],
])('minute %d of the day is %s on a 12-hour phone', (minutes, expectedText) => {
  expect(twelveHour.formatClockMinutes(minutes)).toBe(expectedText)
})

test('a date has its weekday', () => {
  expect(formatter.formatDate('2027-02-20', 'weekdayDayMonth')).toBe('Sat 20 Feb')
})

test.each([
  [0, '0\u00a0min'],
  [119.7, '2\u00a0h'],
  [130, '2\u00a0h 10\u00a0min'],
])('%d minutes read as %s', (minutes, expectedText) => {
  expect(formatter.formatDuration(minutes)).toBe(expectedText)
})

test.each([
  ['America/St_Johns', 'St Johns time (UTC\u22123:30)'],
  ['Etc/GMT-2', 'UTC+2'],
])('the zone %s is named %s', (timeZone, expectedText) => {
  expect(formatter.formatTimeZone(timeZone, WINTER_NOON)).toBe(expectedText)
})
