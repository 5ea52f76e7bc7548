// The complete list of what statistics can contain. A property's value must be one of a closed set,
// so that no coordinate, name or path can pass, whatever a caller provides.

const SCREEN_NAMES = [
  'Sites',
  'FirstLaunch',
  'Settings',
  'Language',
  'Privacy',
  'About',
  'Licenses',
  'Upgrade',
  'Backup',
  'Scan',
  'SiteReport',
  'LightTimes',
  'PhotoViewer',
  'Export',
  'RoofFaces',
  'MeasureRoof',
  'Quote',
  'SiteDetails',
  'SolarAccess',
  'HorizonFiles',
  'ShadeEditor',
  'WhatIf',
  'Diagnostics',
  'Company',
]

const ALLOWED_EVENTS = new Map(
  Object.entries({
    app_opened: {},
    screen_viewed: { screen: SCREEN_NAMES },
    scan_finished: { isRescan: [true, false] },
    site_deleted: {},
    site_duplicated: {},
    export_finished: { format: ['pdf', 'png', 'csv', 'horizon'] },
    purchase_finished: {
      method: ['buy', 'restore'],
      status: ['purchased', 'cancelled', 'pending', 'invalid', 'failed'],
    },
    backup_created: {},
    backup_restored: {},
  }),
)

/** Returns the allowed part of `props`, or null when `name` is not an allowed event. */
export function filterEventProps(name, props) {
  const allowedProps = ALLOWED_EVENTS.get(name)
  if (!allowedProps) return null
  return Object.fromEntries(
    Object.entries(allowedProps)
      .filter(([key, values]) => values.includes(props[key]))
      .map(([key]) => [key, props[key]]),
  )
}
