import { getPhotoPath } from '../../../store/storage/paths'
import { createRange } from '../../../utils/arrays'
import { createEmptyObstruction } from '../../../utils/shade/obstruction'
import { tapKey, tapKeys } from '../navigation'

const SITE_NAME = 'Garage roof'
const POLAR_SITE = { lat: 78.22, lon: 15.63, elevationM: 8, timeZone: 'Arctic/Longyearbyen' }
const SOUTHERN_SITE = {
  name: `${SITE_NAME} and workshop by the old barn`,
  lat: -33.87,
  lon: 151.21,
  elevationM: null,
  timeZone: 'Australia/Sydney',
  isApproximate: true,
  roofFaces: [{ tiltDeg: 10, azimuthDeg: 0, kWp: 950 }],
}
const OVERHANG_OBSTRUCTION = {
  horizon: createRange(360).map((azimuthDeg) => (azimuthDeg > 170 && azimuthDeg < 230 ? 32 : 6)),
  ceiling: createRange(360).map((azimuthDeg) => (azimuthDeg > 110 && azimuthDeg < 170 ? 48 : 90)),
  deciduous: createRange(360).map((azimuthDeg) => azimuthDeg > 170 && azimuthDeg < 230),
}

function createPartialObstruction(firstAzimuthDeg, lastAzimuthDeg) {
  const obstruction = createEmptyObstruction()
  obstruction.horizon.fill(14, firstAzimuthDeg, lastAzimuthDeg + 1)
  return obstruction
}

function createFaces(faceCount) {
  return createRange(faceCount).map((index) => ({
    tiltDeg: 35,
    azimuthDeg: 90 + (index * 180) / (faceCount - 1),
    kWp: 4,
  }))
}

/** Opens the first demo site, taps the controls of `keys`, then runs `prepare`. */
function createState(name, { keys = [], prepare, ...options } = {}) {
  return {
    name: `report-${name}`,
    options: { hasDemoSites: true, ...options },
    async prepare(phone) {
      await phone.page.getByRole('button', { name: new RegExp(`^${SITE_NAME}`) }).click()
      await phone.find(phone.translate('report.export')).waitFor()
      await tapKeys(phone, keys)
      await prepare?.(phone)
    },
  }
}

function scrollTo(key) {
  return (phone) => phone.find(phone.translate(key)).scrollIntoViewIfNeeded()
}

function openSiteSheet(phone) {
  return phone.page.getByText(SITE_NAME, { exact: true }).filter({ visible: true }).last().click()
}

export const states = [
  createState('yield'),
  createState('yield-links', { prepare: scrollTo('report.method.title') }),
  createState('yield-month', {
    prepare: (phone) => phone.tap(phone.translate('calendar.months')[6]),
  }),
  createState('clear-sky', { keys: ['report.clearSky'] }),
  createState('at-optimum', { keys: ['report.optimum.apply'] }),
  createState('invalid-field', {
    async prepare(phone) {
      await phone.fill(phone.translate('report.systemSize'), '5000')
      await scrollTo('report.optimum.apply')(phone)
    },
  }),
  createState('two-faces', { siteChanges: { roofFaces: createFaces(2) } }),
  createState('six-faces', { siteChanges: { roofFaces: createFaces(6) } }),
  createState('large-southern', { siteChanges: SOUTHERN_SITE }),
  createState('unscanned', { siteChanges: { obstruction: createEmptyObstruction() } }),
  createState('partly-mapped', {
    siteChanges: { obstruction: createPartialObstruction(130, 220) },
  }),
  createState('wrong-side', { siteChanges: { obstruction: createPartialObstruction(0, 170) } }),
  createState('polar-yield', { siteChanges: POLAR_SITE }),
  createState('save-failed', {
    async prepare(phone) {
      await phone.updateSettings({ isDiskFull: true })
      await tapKey(phone, 'report.clearSky')
      await phone.waitForText(phone.translate('general.saveFailed.title'))
    },
  }),
  createState('method', { keys: ['report.method.title'] }),
  createState('edit-name', { prepare: openSiteSheet }),
  createState('edit-location', {
    async prepare(phone) {
      await openSiteSheet(phone)
      await tapKey(phone, 'location.change')
    },
  }),
  createState('sun-hours', { keys: ['report.tabs.sunHours'] }),
  createState('sun-hours-overhang', {
    siteChanges: { obstruction: OVERHANG_OBSTRUCTION },
    keys: ['report.tabs.sunHours'],
  }),
  createState('sun-hours-polar', {
    siteChanges: POLAR_SITE,
    keys: ['report.tabs.sunHours', 'report.previousMonth'],
  }),
  createState('sky', { photoCount: 5, keys: ['report.tabs.sky'] }),
  createState('sky-links', {
    keys: ['report.tabs.sky'],
    prepare: scrollTo('report.links.horizonFiles'),
  }),
  createState('sky-no-photos', {
    siteChanges: { obstruction: createPartialObstruction(130, 220) },
    keys: ['report.tabs.sky'],
    prepare: scrollTo('report.photos.emptyTitle'),
  }),
  createState('sky-missing-photo', {
    photoCount: 2,
    files: { [getPhotoPath('demo-1', 'photo-2')]: null },
    keys: ['report.tabs.sky'],
    prepare: scrollTo('report.rescan'),
  }),
]
