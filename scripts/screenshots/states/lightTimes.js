import { createJaggedObstruction } from '../../../test/fixtures/sites'
import { createEmptyObstruction } from '../../../utils/shade/obstruction'
import { scrollToEnd, tapKey } from '../navigation'

const NAME = 'Garage roof'
const MUNICH = {
  name: NAME,
  lat: 48.14,
  lon: 11.58,
  timeZone: 'Europe/Berlin',
  obstruction: createEmptyObstruction(),
}
const TROMSO = { ...MUNICH, lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' }
const SYDNEY = { ...MUNICH, lat: -33.876, lon: 151.207, timeZone: 'Australia/Sydney' }
const TREES = createJaggedObstruction(6)
const BARE_TREES = { ...TREES, deciduous: TREES.horizon.map((_value, index) => index < 150) }

async function openForSite(phone) {
  await tapKey(phone, 'lightTimes.today.title', { name: NAME })
  await phone.find(phone.translate('lightTimes.events.solarNoon')).waitFor()
}

async function openAndScroll(phone) {
  await openForSite(phone)
  await scrollToEnd(phone)
}

function openWithoutSite(phone) {
  return tapKey(phone, 'lightTimes.title')
}

async function typeCoordinates(phone, text) {
  await openWithoutSite(phone)
  await tapKey(phone, 'location.enterCoordinates')
  await phone.fill(phone.translate('location.coordinates'), text)
}

const DENIED = { locationPermission: 'blocked' }

export const states = [
  { name: 'light-times-ordinary', options: { sites: [MUNICH] }, prepare: openForSite },
  { name: 'light-times-shade', options: { hasDemoSites: true }, prepare: openForSite },
  {
    name: 'light-times-bare-trees',
    options: { sites: [{ ...MUNICH, obstruction: BARE_TREES }] },
    prepare: openAndScroll,
  },
  {
    name: 'light-times-polar-day',
    options: { sites: [TROMSO], now: '2027-06-21T10:30:00Z' },
    prepare: openForSite,
  },
  {
    name: 'light-times-polar-night',
    options: { sites: [TROMSO], now: '2027-12-21T13:30:00Z' },
    prepare: openForSite,
  },
  {
    name: 'light-times-no-moonrise',
    options: { sites: [MUNICH], now: '2027-02-26T10:30:00Z' },
    prepare: openAndScroll,
  },
  {
    name: 'light-times-remote-zone',
    options: { sites: [SYDNEY], region: 'US' },
    prepare: openForSite,
  },
  {
    name: 'light-times-date-picker',
    options: { sites: [MUNICH], now: '2027-09-20T10:30:00Z' },
    async prepare(phone) {
      await openForSite(phone)
      await tapKey(phone, 'lightTimes.datePicker.title')
    },
  },
  {
    name: 'location-finding',
    options: { pendingMethods: ['location.getCurrentFix'] },
    prepare: openWithoutSite,
  },
  {
    name: 'location-last-known',
    options: {
      location: null,
      lastKnownFix: { lat: 48.137, lon: 11.575, timestampMs: Date.parse('2027-02-20T07:10:00Z') },
    },
    prepare: openWithoutSite,
  },
  { name: 'location-denied', options: DENIED, prepare: openWithoutSite },
  {
    name: 'location-typed',
    options: DENIED,
    prepare: (phone) => typeCoordinates(phone, '-33.87, 151.21'),
  },
  {
    name: 'location-invalid',
    options: DENIED,
    async prepare(phone) {
      await typeCoordinates(phone, '148.1, 11.5')
      await tapKey(phone, 'location.submit')
    },
  },
  {
    name: 'location-time-zone',
    options: DENIED,
    async prepare(phone) {
      await typeCoordinates(phone, '47.56, 7.59')
      await tapKey(phone, 'location.timeZone')
    },
  },
  { name: 'today-card-day', options: { hasDemoSites: true, now: '2027-02-20T13:48:00Z' } },
  { name: 'today-card-night', options: { sites: [MUNICH], now: '2027-02-20T21:00:00Z' } },
  { name: 'today-card-polar-day', options: { sites: [TROMSO], now: '2027-06-21T22:30:00Z' } },
  { name: 'today-card-polar-night', options: { sites: [TROMSO], now: '2027-12-21T07:00:00Z' } },
]
