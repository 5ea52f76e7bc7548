import * as fc from 'fast-check'

import { parseCoordinates } from '../../../utils/input/coordinates'

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 }

function expectLocation(text, lat, lon) {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(lat, 3),
    lon: expect.closeTo(lon, 3),
  })
}

function formatSexagesimal(valueDeg, letters) {
  const secondCount = Math.round(Math.abs(valueDeg) * 3600)
  const minuteCount = Math.floor(secondCount / 60)
  const letter = letters[valueDeg < 0 ? 1 : 0]
  return `${Math.floor(minuteCount / 60)}°${minuteCount % 60}′${secondCount % 60}″${letter}`
}

describe('parseCoordinates', () => {
  test.each([
    '48.137, 11.575',
    '48.137,11.575',
    '48.137\t11.575\n',
    '48,137; 11,575',
    '48,137 11,575',
    '48,137, 11,575',
    '48,137,11,575',
    '(48.137, 11.575)',
    '48.137 / 11.575',
    '+48.137+011.575',
    '48.137° N, 11.575° E',
    '48.137n11.575e',
    '48.137 North 11.575 East',
    '11.575 E 48.137 N',
    'E11.575 N48.137',
    '48°08\'14"N 11°34\'31"E',
    '48° 8′ 14″ N, 11° 34′ 31″ E',
    '48º08’14”N 11º34’31”E',
    "48°08'14''N 11°34'31''E",
    '48°08\'13,9"N 11°34\'30,5"E',
    '48°08\'14" 11°34\'31"',
    '48 8 14 N 11 34 31 E',
    '48:08:14 11:34:31',
    "N 48° 08.233' E 011° 34.517'",
    'N48 08.233 E11 34.517',
    'Longitude: 11.575, Latitude: 48.137',
    'lat=48.137 lon=11.575',
    '{"lat": 48.137, "lng": 11.575}',
    'geo:48.137,11.575',
    'geo:48.137,11.575,520;u=35',
    'geo:0,0?q=48.137,11.575(Garage)',
    'https://www.google.com/maps/@48.137,11.575,15z',
    'https://www.google.com/maps/place/Garage/@48.2,11.4,15z/data=!3d48.137!4d11.575',
    'https://maps.apple.com/?ll=48.137%2C11.575&q=Garage',
    'https://www.openstreetmap.org/#map=17/48.137/11.575',
  ])('reads %j', (text) => {
    expectLocation(text, 48.137, 11.575)
  })

  test.each([
    ['33.87 S 151.21 E', -33.87, 151.21],
    ['−33.87, 151.21', -33.87, 151.21],
    ['-33.87° S, 151.21° E', -33.87, 151.21],
    ['–34,6 –58,38', -34.6, -58.38],
    ['40,-105', 40, -105],
    ['45, 8', 45, 8],
    ['45 8', 45, 8],
    ["-0°30' -0°15'", -0.5, -0.25],
    ['W 105 N 40', 40, -105],
    ['0, 0', 0, 0],
  ])('reads the signs of %j', (text, lat, lon) => {
    expectLocation(text, lat, lon)
  })

  test.each([
    ...['', 'Munich', '48.137', '48,137', '48,13 N', '48,11,520', '48° 8.233 N', '48 8 11 34'],
    ...['91, 0', '0, 181', '151.21, -33.87', "48°61'N 11°0'E", "48.5°10'N 11°0'E", '48-11'],
    ...['48 N 11 N', '-48 N 11 E', '48 N 11 O', '48.1, 11.5, 520', 'geo:0,0?q=Main+Street'],
    'https://maps.app.goo.gl/abc123',
  ])('rejects %j', (text) => {
    expect(parseCoordinates(text)).toBeNull()
  })

  const latitudes = fc.integer({ min: -900_000, max: 900_000 }).map((value) => value / 1e4)
  const longitudes = fc.integer({ min: -1_800_000, max: 1_800_000 }).map((value) => value / 1e4)

  test('reads any decimal pair with any separators', () => {
    const separators = fc.constantFrom(', ', ',', ' ', '; ', ';', '\t')
    fc.assert(
      fc.property(
        latitudes,
        longitudes,
        separators,
        fc.constantFrom('.', ','),
        (lat, lon, separator, point) => {
          const text = [lat, lon]
            .map((value) => value.toFixed(4).replace('.', point))
            .join(separator)
          expect(parseCoordinates(text)).toEqual({ lat, lon })
        },
      ),
      PROPERTY_OPTIONS,
    )
  })

  test('reads any pair in degrees, minutes and seconds, in either order', () => {
    fc.assert(
      fc.property(latitudes, longitudes, fc.boolean(), (lat, lon, isLongitudeFirst) => {
        const parts = [formatSexagesimal(lat, 'NS'), formatSexagesimal(lon, 'EW')]
        expectLocation((isLongitudeFirst ? parts.reverse() : parts).join(' '), lat, lon)
      }),
      PROPERTY_OPTIONS,
    )
  })
})
