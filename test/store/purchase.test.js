import { selectEntitlement, selectIsPro } from '../../store/entitlementSlice'
import { buyPro, restorePro } from '../../store/purchase'
import { FAKE_RECEIPT_CODE } from '../fakes/fakeBilling'
import { PRO_ENTITLEMENT } from '../fixtures/storedData'
import { launchStore } from '../support/launchStore'

test.each([
  ['purchase', buyPro()],
  ['restore', restorePro(FAKE_RECEIPT_CODE)],
])('a successful %s stores the entitlement at once', async (_name, thunk) => {
  const app = await launchStore()
  expect(await app.dispatch(thunk)).toBe('purchased')
  expect((await app.relaunch()).select(selectEntitlement)).toEqual(PRO_ENTITLEMENT)
})

test.each(['cancelled', 'pending', 'failed'])(
  'a %s purchase leaves the user free',
  async (outcome) => {
    const app = await launchStore()
    app.services.billing.setOutcome(outcome)
    expect(await app.dispatch(buyPro())).toBe(outcome)
    expect(app.select(selectIsPro)).toBe(false)
  },
)

test('a wrong code leaves the user free', async () => {
  const app = await launchStore()
  expect(await app.dispatch(restorePro('GPA.0000-0000-0000-00000'))).toBe('invalid')
  expect(app.select(selectIsPro)).toBe(false)
})
