import { tapKey } from '../navigation'

const OFFER_OPTIONS = { hasDemoSites: true }

async function openUpgrade(phone) {
  await tapKey(phone, 'settings.title')
  await phone.tap('Sunsill Pro')
}

function createPurchaseState(name, purchaseOutcome) {
  return {
    name: `upgrade-${name}`,
    options: OFFER_OPTIONS,
    async prepare(phone) {
      await openUpgrade(phone)
      const buyLabel = phone.translate('upgrade.buy', { price: '$14.99' })
      await phone.find(buyLabel).waitFor()
      await phone.updateSettings({ purchaseOutcome })
      await phone.tap(buyLabel)
    },
  }
}

async function openRestoreForm(phone) {
  await openUpgrade(phone)
  await tapKey(phone, 'upgrade.restore.title')
}

export const states = [
  { name: 'upgrade-loading', options: { purchaseOutcome: 'unanswered' }, prepare: openUpgrade },
  { name: 'upgrade-offer', options: OFFER_OPTIONS, prepare: openUpgrade },
  createPurchaseState('buying', 'unanswered'),
  createPurchaseState('cancelled', 'cancelled'),
  createPurchaseState('pending', 'pending'),
  createPurchaseState('failed', 'failed'),
  {
    name: 'upgrade-unavailable',
    options: { purchaseOutcome: 'unavailable' },
    prepare: openUpgrade,
  },
  { name: 'upgrade-restore', options: OFFER_OPTIONS, prepare: openRestoreForm },
  {
    name: 'upgrade-wrong-code',
    options: OFFER_OPTIONS,
    async prepare(phone) {
      await openRestoreForm(phone)
      await phone.fill(phone.translate('upgrade.restore.code'), 'GPA.1234-5678')
      await tapKey(phone, 'upgrade.restore.submit')
    },
  },
  createPurchaseState('active', 'purchased'),
]
