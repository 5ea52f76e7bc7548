import { getFixAge } from '../../../utils/location/fixes'
import {
  chooseHemisphere,
  chooseTimeZone,
  createLocationDraft,
  resolveLocationDraft,
} from '../../../utils/location/locationDraft'
import { createTimeZoneSearch, suggestTimeZones } from '../../../utils/location/timeZoneSearch'

const MUNICH = {
  lat: 48.137,
  lon: 11.575,
  elevationM: 519,
  timeZone: 'Europe/Vienna',
  isApproximate: true,
}

function typeCoordinates(coordinatesText, draft = createLocationDraft()) {
  return { ...draft, coordinatesText }
}

function getLocation(draft) {
  return resolveLocationDraft(draft, '.').location
}

test('Silent 0, 0: an empty form has no location', () => {
  expect(getLocation(createLocationDraft())).toBeNull()
})

describe('No minus key', () => {
  const sydney = {
    lat: -33.87,
    lon: 151.21,
    elevationM: null,
    timeZone: 'Australia/Sydney',
    isApproximate: false,
  }
  const southDraft = chooseHemisphere(createLocationDraft(), 'lat', -1)

  test('the switch applies to text that was typed before it', () => {
    expect(getLocation(chooseHemisphere(typeCoordinates('33.87, 151.21'), 'lat', -1))).toEqual(
      sydney,
    )
  })

  test('the switch applies to text that is typed after it', () => {
    expect(getLocation(typeCoordinates('33.87, 151.21', southDraft))).toEqual(sydney)
  })

  test.each([
    ['-33.87, 151.21', -33.87],
    ['48.1 N 11.5 E', 48.1],
  ])('"%s" states its own hemisphere and overrides the switch', (text, expectedLat) => {
    expect(getLocation(typeCoordinates(text, southDraft)).lat).toBe(expectedLat)
  })
})

test('an unedited form returns its initial location', () => {
  expect(getLocation(createLocationDraft(MUNICH))).toEqual(MUNICH)
})

test('distant coordinates drop the initial elevation and zone', () => {
  expect(getLocation(typeCoordinates('35.01, 135.77', createLocationDraft(MUNICH)))).toMatchObject({
    elevationM: null,
    timeZone: 'Asia/Tokyo',
    isApproximate: false,
  })
})

test('a chosen zone survives a small change of the coordinates', () => {
  const draft = chooseTimeZone(typeCoordinates('48.1, 11.5'), 'Europe/London')
  expect(getLocation(typeCoordinates('48.2, 11.5', draft)).timeZone).toBe('Europe/London')
})

test('an elevation out of range gives an error and no location', () => {
  const draft = { ...typeCoordinates('48.1, 11.5'), elevationText: '12000' }
  expect(resolveLocationDraft(draft, '.')).toMatchObject({
    elevationErrorCode: 'tooLarge',
    location: null,
  })
})

test.each([
  ['são paulo', 'America/Sao_Paulo'],
  ['NEW YORK', 'America/New_York'],
])('the zone search for "%s" finds %s', (query, expectedZone) => {
  expect(createTimeZoneSearch()(query)).toEqual([expectedZone])
})

test('zone suggestions include both sides of a border', () => {
  expect(suggestTimeZones({ lat: 38.88, lon: -7.03 }, [])).toEqual(
    expect.arrayContaining(['Europe/Lisbon', 'Europe/Madrid']),
  )
})

test.each([
  [-5000, { unit: 'minutes', count: 1 }],
  [11_000_000, { unit: 'hours', count: 3 }],
  [200_000_000, { unit: 'days', count: 2 }],
])('a fix that is %d ms old has the age %j', (ageMs, expectedAge) => {
  expect(getFixAge(0, new Date(ageMs))).toEqual(expectedAge)
})
