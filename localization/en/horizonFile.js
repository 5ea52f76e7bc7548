export default {
  title: 'Horizon files',
  export: {
    title: 'Send the skyline to',
    pvgis: 'A text file that also suits Forecast.Solar.',
    pvsol: 'A .hor file to import as the horizon line.',
    pvsyst: 'A CSV file: clockwise, with 0° in the south.',
    partlyMapped: '%{coverage} of the skyline is mapped. The rest is written as open sky.',
    skylineOnly: 'Horizon files cannot hold an overhang or trees that lose their leaves.',
    unscanned: 'Scan the skyline or import one first.',
  },
  monthly: {
    title: 'For a spreadsheet',
    action: 'Monthly figures',
    hint: 'Yield, value, solar access and sun hours as CSV.',
    fileSuffix: 'monthly',
  },
  import: {
    action: 'Import a horizon file',
    hint: 'From PVGIS, PV*SOL, PVsyst, SunEye, Stellarium and others.',
    previewTitle: 'Check the skyline',
    originTitle: 'Where is 0° in this file?',
    originBody: 'The file does not say. Choose the picture that matches the site.',
    origins: { north: '0° is north', south: '0° is south' },
    points: { one: '%{fileName} · %{count} point', other: '%{fileName} · %{count} points' },
    yieldChange: '%{after} kWh a year with this skyline, %{before} now.',
    replacesAll: 'This replaces the site’s whole skyline.',
    replacesPart: 'The file covers %{coverage} of the skyline. The rest stays as it is.',
    confirm: 'Use this skyline',
    done: 'Skyline imported',
    failed: 'This file was not imported',
    chooseAnother: 'Choose another file',
  },
  errors: {
    tooLarge: 'It is larger than 1 MB, far more than a horizon file.',
    notText: 'It is not plain text. Save or export it as a text or CSV file (UTF-8).',
    noData:
      'It holds no skyline. Each line needs a direction and an elevation, or just an elevation.',
    invalidJson: 'It is not a complete PVGIS horizon. Download it again.',
    invalidNumber: 'Line %{line}: “%{value}” is not a number.',
    missingValue: 'Line %{line}: a number is missing in “%{value}”.',
    unexpectedColumns:
      'Line %{line}: “%{value}” has too many numbers. Keep only direction and elevation, or head those columns Azimuth and Elevation.',
    ambiguousComma:
      'Line %{line}: “%{value}” could be one number or two. Use decimal points, or semicolons between the columns.',
    azimuthOutOfRange: 'Line %{line}: the direction %{value} is beyond 360°.',
    elevationOutOfRange:
      'Line %{line}: the elevation %{value} is beyond 90°. Check that each line has the direction first, then the elevation.',
    unreadable: 'The phone could not open it. If it is in cloud storage, download it first.',
  },
}
