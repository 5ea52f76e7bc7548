export default {
  title: 'Location',
  change: 'Change location',
  enterCoordinates: 'Enter coordinates',
  allow: 'Allow location',
  useMyLocation: 'Use my location',
  useLastKnown: 'Use last known location',
  submit: 'Use this location',
  status: {
    finding: {
      title: 'Finding your location',
      body: 'The sun’s path depends on where you are. Your location stays on this phone.',
    },
    unavailable: {
      title: 'No location signal',
      body: 'Check that location is switched on and step outside, or enter the coordinates.',
    },
    denied: {
      title: 'Location is not allowed',
      body: 'The sun’s path depends on where you are. Allow location, or enter the coordinates.',
    },
    blocked: {
      title: 'Location is not allowed',
      body: 'Allow location for Sunsill in your phone’s settings, or enter the coordinates.',
    },
  },
  age: {
    minutes: { one: '%{count} minute ago', other: '%{count} minutes ago' },
    hours: { one: '%{count} hour ago', other: '%{count} hours ago' },
    days: { one: '%{count} day ago', other: '%{count} days ago' },
  },
  coordinates: 'Latitude and longitude',
  coordinatesHint: 'Type them like 48.137, 11.575, or paste them from a map.',
  coordinatesError: 'Enter a latitude up to 90, then a longitude up to 180, like 48.137, 11.575.',
  hemisphere: {
    lat: 'North or south of the equator',
    lon: 'East or west of Greenwich',
    north: 'North',
    south: 'South',
    east: 'East',
    west: 'West',
  },
  elevation: 'Height above sea level (optional)',
  timeZone: 'Time zone',
  timeZonePending: 'Found from the coordinates',
  timeZoneSearch: 'Search for a city',
  timeZoneNoMatch: 'No match. Try the English name of the capital or of a large city nearby.',
}
