import { createEmptyObstruction } from '../../../utils/shade/obstruction'
import { scrollToEnd, tapKey } from '../navigation'

const demo = { hasDemoSites: true }
const unreadable = { ...demo, files: { 'sites/demo-2/site.json': '{"form' } }
const scanDraft = {
  siteId: 'draft-1',
  location: { lat: 48.14, lon: 11.58, elevationM: 519, timeZone: 'Europe/Berlin' },
  obstruction: createEmptyObstruction(),
  photos: [],
  headingAccuracyDeg: 20,
}

function createActionState(name, key) {
  return {
    name,
    options: demo,
    async prepare(phone) {
      await phone.longPress('Garage roof')
      if (key) await tapKey(phone, key)
    },
  }
}

function createSearchState(name, query) {
  return {
    name,
    options: { ...demo, isPro: true, siteChanges: { customer: 'Customer 12' } },
    async prepare(phone) {
      await tapKey(phone, 'sites.search.label')
      await phone.fill(phone.translate('sites.search.label'), query)
    },
  }
}

const tapNewScan = (phone) => tapKey(phone, 'sites.newScan')

export const states = [
  { name: 'sites-loading', options: { pendingMethods: ['files.listDirectory'] } },
  { name: 'sites-empty' },
  { name: 'sites-list', options: demo },
  {
    name: 'sites-pro',
    options: {
      ...demo,
      isPro: true,
      photoCount: 1,
      siteChanges: { name: 'South roof of the barn by the orchard' },
    },
  },
  createSearchState('sites-search', 'customer'),
  createSearchState('sites-search-no-match', 'balcony'),
  createActionState('sites-actions'),
  createActionState('sites-rename', 'sites.rename'),
  createActionState('sites-delete', 'general.delete'),
  { name: 'sites-lock-warning', options: demo, prepare: tapNewScan },
  { name: 'sites-draft', options: { ...demo, scanDraft } },
  { name: 'sites-draft-replace', options: { ...demo, scanDraft }, prepare: tapNewScan },
  {
    name: 'sites-locked',
    options: demo,
    async prepare(phone) {
      await phone.waitForText('Garage roof')
      await scrollToEnd(phone)
    },
  },
  { name: 'sites-unreadable', options: unreadable },
  {
    name: 'sites-unreadable-sheet',
    options: unreadable,
    prepare: (phone) => tapKey(phone, 'sites.unreadable.action'),
  },
  {
    name: 'sites-crash',
    options: demo,
    async prepare(phone) {
      // Settings reads the locale while it renders, so the exception reaches the error boundary.
      await phone.page.evaluate(() => {
        window.sunsillSimulator.services.locale.getLocale = () => {
          throw new Error('Injected failure: locale.getLocale')
        }
      })
      await tapKey(phone, 'settings.title')
    },
  },
]
