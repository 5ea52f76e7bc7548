export default {
  tabs: { label: 'Report sections', yield: 'Yield', sunHours: 'Sun hours', sky: 'Sky' },
  export: 'Export report',
  editSite: 'Edit name and location',

  upTo: 'Up to',
  perYear: 'a year',
  likelyRange: 'Likely %{low} to %{high}',
  clearSkyCaption: 'Best case, with no clouds all year',
  lostToShade: '%{percent} lost to shade',
  lostToShadeAtLeast: 'At least %{percent} lost to shade',
  noShadeYet: 'No shade mapped so far',
  monthYield: '%{month}: %{energy} kWh, %{percent} lost to shade',
  chartSummary:
    'Energy for each month. Most in %{bestMonth}, %{bestEnergy} kWh. Least in %{worstMonth}, %{worstEnergy} kWh.',
  weather: 'Weather',
  typicalWeather: 'Typical weather',
  clearSky: 'Clear sky',

  roofFace: 'Roof face',
  faceNumber: 'Face %{number}',
  faceYield: '%{energy} kWh a year from this face',
  faceSize: 'Size of this face',
  systemSize: 'System size',
  price: 'Price per kWh',
  decrease: '%{label}: one degree less',
  increase: '%{label}: one degree more',

  optimum: {
    gap: '%{percent} below the best angle',
    reached: 'At the best angle',
    angles: 'Best here: tilt %{tilt}, facing %{facing}',
    flat: 'Best here: lying flat',
    apply: 'Apply',
  },

  hoursPerDay: 'hours a day %{inMonth}',
  hoursPerMonth: '%{hours} in the whole month',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  exposure: { fullSun: 'Full sun', partShade: 'Part shade', shade: 'Shade' },
  light: { sun: 'Direct sun', partial: 'Some sun', shade: 'In shade' },
  noSunrise: 'Sun does not rise',
  gridSummary:
    'Hours of direct sun a day. Most in %{bestMonth}, %{bestHours}. Least in %{worstMonth}, %{worstHours}.',
  gridCaption: 'Local clock time, on a cloudless day',

  photos: {
    title: 'Photos',
    open: 'Photo %{number}, facing %{bearing}',
    missing: 'Photo missing',
    emptyTitle: 'No photos yet',
    emptyBody: 'Take some during a scan, for the PDF',
  },
  rescan: 'Scan again',
  skylineMapped: '%{percent} of the skyline mapped',

  notice: {
    partlyMapped: 'Shade partly mapped',
    sunPathMissing: 'Some sky is still missing',
    nothingScanned: 'No skyline is scanned yet, so these figures assume open sky.',
    unscannedShare: '%{percent} of the sun’s path is not scanned and counts as open sky.',
    sunPathScanned: 'Most of the sun’s path is scanned. The rest of the sky counts as open.',
    scanNow: 'Scan',
  },

  links: {
    roofGroup: 'Your roof',
    roofFaces: 'Roof faces',
    roofFacesHint: 'For panels that point in several directions',
    measureRoof: 'Measure the roof',
    measureRoofHint: 'Lay the phone on it to get tilt and facing',
    quote: 'Check a quote',
    quoteHint: 'Promised energy, cost and payback',
    detailsGroup: 'Details',
    solarAccess: 'Solar access',
    siteDetails: 'Customer and notes',
    whatIf: 'What if',
    whatIfHint: 'See what trimming a tree would gain',
    lightTimes: 'Light times',
    lightTimesHint: 'Sunrise, golden hour and the moon',
    shadeGroup: 'Adjust the shade',
    skyline: 'Edit the skyline',
    overhang: 'Overhang',
    overhangHint: 'A balcony, eave or branches above',
    trees: 'Trees that lose their leaves',
    horizonFiles: 'Import or export a horizon',
    horizonFilesHint: 'For PVGIS, PV*SOL and PVsyst',
  },

  method: {
    title: 'How this is calculated',
    weatherTitle: 'Sunshine',
    shadeTitle: 'Shade',
    shade:
      'Sunsill follows the sun through the year and removes the light that your skyline blocks, both direct sun and light from the sky. Trees marked as bare in winter let half of it through. Sky that is not scanned counts as open.',
    energyTitle: 'Energy',
    energy:
      'The light on the panels is multiplied by the system size, and %{loss} is taken off for heat, cables and the inverter. Snow and the extra loss in partly shaded panels are not included.',
    rangeTitle: 'Likely range',
    range:
      'Weather changes from year to year and systems differ, so allow %{range} either way. Clear sky is a best case, not a forecast.',
    valueTitle: 'Value',
    value:
      'Each kWh counts at your price. If you enter the share that you use yourself under “Check a quote”, the rest counts at the export price.',
    sunHoursTitle: 'Sun hours',
    sunHours:
      'The time in which the sun reaches this spot on a cloudless day, averaged over the month. Plant labels mean 6 hours or more by full sun, 3 to 6 by part shade and less than 3 by shade.',
  },
}
