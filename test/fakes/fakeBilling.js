export const FAKE_RECEIPT_CODE = 'GPA.3312-4471-9020-58816'

/**
 * A store with one product. `setOutcome` selects what the following calls do:
 *
 *   purchased    every call succeeds
 *   cancelled    buy() is cancelled
 *   pending      buy() awaits approval
 *   failed       buy() and restore() reject
 *   unavailable  every call rejects
 *   unanswered   no call settles
 */
export function createFakeBilling({ price = '$14.99', outcome = 'purchased' } = {}) {
  let currentOutcome = outcome
  const purchase = {
    status: 'purchased',
    receiptId: FAKE_RECEIPT_CODE,
    purchasedAt: '2027-01-10T12:00:00.000Z',
  }

  async function resolveOutcome(result, failingOutcomes) {
    if (currentOutcome === 'unanswered') return new Promise(() => {})
    if (failingOutcomes.includes(currentOutcome)) {
      throw new Error(`Fake billing outcome is "${currentOutcome}"`)
    }
    return result
  }

  return {
    getProduct: () => resolveOutcome({ price }, ['unavailable']),
    buy: () =>
      resolveOutcome(currentOutcome === 'purchased' ? purchase : { status: currentOutcome }, [
        'unavailable',
        'failed',
      ]),
    restore: (code) =>
      resolveOutcome(code.trim() === FAKE_RECEIPT_CODE ? purchase : { status: 'invalid' }, [
        'unavailable',
        'failed',
      ]),
    setOutcome(nextOutcome) {
      currentOutcome = nextOutcome
    },
  }
}
