import { getSunArcs } from '../../../utils/astronomy/sunArcs'
import { createSkyLabels } from '../../../utils/overlay/skyLabels'
import { createLocalization } from '../../support/localization'

const KYOTO = { lat: 35.01, lon: 135.77, timeZone: 'Asia/Tokyo' }

function listTexts(location, localDate, isIncluded) {
  const context = { ...location, ...createLocalization({ locale: { uses24HourClock: true } }) }
  return createSkyLabels(getSunArcs(location, localDate), context)
    .filter(isIncluded)
    .map((label) => label.text)
}

test("today's arc has its hours, rise, peak and set in the site's time", () => {
  const texts = listTexts(KYOTO, '2027-04-03', (label) => label.colorKey === 'todayArc')
  expect(texts.slice(0, 13).join(' ')).toBe(
    '6:00 7:00 8:00 9:00 10:00 11:00 12:00 13:00 14:00 15:00 16:00 17:00 18:00',
  )
  expect(texts.slice(13)).toEqual([
    expect.stringMatching(/^Sunrise 05:4[123]$/),
    expect.stringMatching(/^Peak 12:0[01]$/),
    expect.stringMatching(/^Sunset 18:(18|19|20)$/),
  ])
})

test("a solstice arc that coincides with today's is not labelled twice", () => {
  expect(listTexts(KYOTO, '2027-06-25', (label) => label.colorKey === 'juneArc')).toEqual([])
})

test('polar day has a peak only, and polar night nothing', () => {
  const tromso = { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' }
  expect(listTexts(tromso, '2027-12-21', (label) => label.kind === 'event')).toEqual([
    expect.stringMatching(/^June peak/),
  ])
})

test('the horizon has eight compass letters', () => {
  const texts = listTexts(KYOTO, '2027-04-03', (label) => label.kind === 'compass')
  expect(texts.join(' ')).toBe('N NE E SE S SW W NW')
})
