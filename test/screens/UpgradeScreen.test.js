import { fireEvent, screen } from '@testing-library/react-native'
import { createFakeBilling, FAKE_RECEIPT_CODE } from '../fakes/fakeBilling'
import { pressControl } from '../support/controls'
import { createPhoneServices, renderApp } from '../support/renderApp'

async function openUpgrade({ outcome, isPro } = {}) {
  const services = createPhoneServices({
    billing: createFakeBilling({ price: '14,99 €', outcome }),
  })
  await renderApp({ services, isPro })
  await pressControl('Settings')
  await pressControl('Sunsill Pro')
  return services
}

async function submitCode(code) {
  await pressControl('Restore with receipt code')
  fireEvent.changeText(screen.getByLabelText('Receipt code'), code)
  await pressControl('Restore Pro')
}

test('offers no purchase until the price is known', async () => {
  await openUpgrade({ outcome: 'unanswered' })
  expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeBusy()
  expect(screen.queryByText(/^Buy/)).toBeNull()
})

test('an unavailable store shows an error, and a retry shows the price', async () => {
  const { billing } = await openUpgrade({ outcome: 'unavailable' })
  await screen.findByText('The store is not available')
  billing.setOutcome('purchased')
  await pressControl('Try again')
  expect(await screen.findByText('Buy for 14,99 €')).toBeOnTheScreen()
})

test.each([
  ['cancelled', 'Purchase cancelled'],
  ['pending', 'Your payment is waiting for approval'],
  ['failed', 'The purchase did not go through'],
])('a %s purchase is explained and leaves the offer', async (outcome, message) => {
  await openUpgrade({ outcome })
  await pressControl('Buy for 14,99 €')
  expect(await screen.findByText(message)).toBeOnTheScreen()
  expect(screen.getByText('Buy for 14,99 €')).toBeOnTheScreen()
})

test('a second tap does not start a second purchase', async () => {
  const { billing } = await openUpgrade()
  const button = await screen.findByRole('button', { name: 'Buy for 14,99 €' })
  billing.setOutcome('unanswered')
  const buy = jest.spyOn(billing, 'buy')
  fireEvent.press(button)
  fireEvent.press(button)
  expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy()
  expect(buy).toHaveBeenCalledTimes(1)
})

test('a valid receipt code restores Pro and closes the form', async () => {
  await openUpgrade()
  await submitCode(FAKE_RECEIPT_CODE)
  expect(await screen.findByText('Pro is active')).toBeOnTheScreen()
  expect(screen.queryByLabelText('Receipt code')).toBeNull()
})

test.each([
  ['purchased', /^This code does not match/],
  ['failed', /^The store could not check/],
])(
  'a refused code keeps the typed text and says why (store outcome %s)',
  async (outcome, message) => {
    await openUpgrade({ outcome })
    await submitCode('GPA.0000')
    expect(await screen.findByText(message)).toBeOnTheScreen()
    expect(screen.getByLabelText('Receipt code')).toHaveDisplayValue('GPA.0000')
  },
)

test('a Pro user sees and copies the receipt code', async () => {
  const { clipboard } = await openUpgrade({ isPro: true })
  expect(screen.getByText(FAKE_RECEIPT_CODE)).toBeOnTheScreen()
  await pressControl('Copy code')
  await screen.findByText('Copied')
  expect(clipboard.copiedTexts).toEqual([FAKE_RECEIPT_CODE])
})
