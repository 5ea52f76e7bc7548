import { requireOptionalNativeModule } from 'expo'
import { createBillingService } from '../../services/billing'

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }))

const RECEIPT_CODE = 'GPA.1234-5678-9012-34567'
const PURCHASE = {
  status: 'purchased',
  receiptId: RECEIPT_CODE,
  purchasedAt: '2027-01-10T12:00:00Z',
}

function createBilling(storeModule) {
  requireOptionalNativeModule.mockImplementation((name) =>
    name === 'StoreBilling' ? storeModule : null,
  )
  return createBillingService()
}

test.each(['getProduct', 'buy', 'restore'])(
  '%s rejects without the native module',
  async (name) => {
    await expect(createBilling(null)[name](RECEIPT_CODE)).rejects.toThrow('StoreBilling')
  },
)

test("returns the store's price", async () => {
  const billing = createBilling({ getProduct: async () => ({ price: '14,99 €' }) })
  expect(await billing.getProduct()).toEqual({ price: '14,99 €' })
})

test.each([PURCHASE, { status: 'cancelled' }, { status: 'pending' }])(
  'passes on the status $status of a purchase',
  async (result) => {
    expect(await createBilling({ buy: async () => result }).buy()).toEqual(result)
  },
)

test.each([undefined, {}, { status: 'purchased' }, { status: 'unknown' }])(
  'rejects the malformed purchase result %j',
  async (result) => {
    await expect(createBilling({ buy: async () => result }).buy()).rejects.toThrow('invalid result')
  },
)

test.each(['', 'PRO', '12345', 'GPA.1234-5678'])(
  'refuses the code "%s" by its format',
  async (code) => {
    const restore = jest.fn()
    expect(await createBilling({ restore }).restore(code)).toEqual({ status: 'invalid' })
    expect(restore).not.toHaveBeenCalled()
  },
)

test('a well-formed code that the store does not know is invalid', async () => {
  const billing = createBilling({ restore: async () => ({ status: 'invalid' }) })
  expect(await billing.restore(RECEIPT_CODE)).toEqual({ status: 'invalid' })
})

test.each([
  [' gpa.1234–5678–9012–34567\n', RECEIPT_CODE],
  ['2000 0001 2345 6789', '2000000123456789'],
])('normalizes the pasted code %j', async (text, expectedCode) => {
  const restore = jest.fn(async () => PURCHASE)
  expect(await createBilling({ restore }).restore(text)).toEqual(PURCHASE)
  expect(restore).toHaveBeenCalledWith('sunsill_pro', expectedCode)
})
