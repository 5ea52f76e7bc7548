export default {
  title: 'Settings',
  pro: { offer: 'Unlimited sites and no ads, for one payment', active: 'Active. Thank you!' },
  newSites: 'Defaults for new sites',
  defaultKWp: 'System size',
  defaultPrice: 'Price per kWh',
  units: 'Units',
  currency: 'Currency symbol',
  energyUnit: 'Energy is shown in kWh. The symbol applies to all sites; amounts are not converted.',
  general: 'General',
  language: { title: 'Language', device: 'Same as phone' },
  company: {
    title: 'Company details',
    subtitle: 'Shown on your reports',
    name: 'Company name',
    contact: 'Contact details',
    hint: 'For example a phone number, email address and website. Both appear at the top of every PDF and image that you export.',
  },
  backup: 'Back up and restore',
  statistics: {
    title: 'Share anonymous statistics',
    subtitle: 'Usage counts and crash reports. Never your location, photos or scans.',
  },
  privacy: {
    title: 'Privacy',
    deviceTitle: 'Your sites stay on this phone',
    deviceBody:
      'Scans, photos and locations are never uploaded, and there is no account. They leave the phone only in a report or a backup that you share yourself.',
    backupTitle: 'No cloud backup',
    backupBody:
      'Sunsill’s data is left out of iCloud and Android backups. To move your sites to a new phone, use “Back up and restore”.',
    statisticsTitle: 'What statistics contain',
    statisticsBody:
      'Which screens and features are used, the app’s version and the kind of phone system. After a crash, the name of the error and where in the app it happened. Nothing identifies you or your phone.',
    adsTitle: 'No tracking',
    adsBody: 'The only ad is Sunsill’s own, for Pro. No advertising company receives anything.',
  },
  about: {
    title: 'About',
    version: 'Version %{version}',
    estimates:
      'Yields are estimates for planning, not a guarantee. Never look directly at the sun.',
    data: 'Data',
    climate: 'Climate',
    magneticField: 'True north',
    magneticFieldCredit: 'World Magnetic Model, by NOAA and the British Geological Survey',
    timeZones: 'Time zones',
    timeZonesCredit:
      'IANA time zone database. Borders by Timezone Boundary Builder, © OpenStreetMap contributors (ODbL)',
    licenses: 'Open-source licences',
  },
}
