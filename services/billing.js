import { requireOptionalNativeModule } from 'expo'

const PRODUCT_ID = 'sunsill_pro'
/** An App Store transaction ID or a Google Play order ID. */
const RECEIPT_CODE_PATTERN = /^(\d{10,20}|GPA\.\d{4}-\d{4}-\d{4}-\d{5})$/

/** Tolerates what copying from a mail adds: spaces, lower case and typographic dashes. */
function normalizeReceiptCode(code) {
  return code
    .replace(/\s/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .toUpperCase()
}

/** Only a result that names its receipt counts as a purchase. */
function parseStoreResult(result, otherStatuses) {
  const { status, receiptId, purchasedAt = null } = result ?? {}
  if (status === 'purchased' && typeof receiptId === 'string' && receiptId !== '') {
    return { status, receiptId, purchasedAt }
  }
  if (otherStatuses.includes(status)) return { status }
  throw new Error(`StoreBilling returned an invalid result with status "${status}"`)
}

/** Every call that needs the store rejects in a build without the module of docs/billing.md. */
export function createBillingService() {
  function getStoreModule() {
    const storeModule = requireOptionalNativeModule('StoreBilling')
    if (!storeModule) throw new Error('The native module StoreBilling is not in this build')
    return storeModule
  }

  return {
    async getProduct() {
      const { price } = await getStoreModule().getProduct(PRODUCT_ID)
      return { price }
    },

    async buy() {
      return parseStoreResult(await getStoreModule().buy(PRODUCT_ID), ['cancelled', 'pending'])
    },

    async restore(code) {
      const receiptCode = normalizeReceiptCode(code)
      if (!RECEIPT_CODE_PATTERN.test(receiptCode)) return { status: 'invalid' }
      return parseStoreResult(await getStoreModule().restore(PRODUCT_ID, receiptCode), ['invalid'])
    },
  }
}
