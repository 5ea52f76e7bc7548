import { proGranted } from './entitlementSlice'
import { trackEvent } from './statistics'

function completePurchase(method, requestPurchase) {
  return async (dispatch, _getState, { billing, autosave }) => {
    const result = await requestPurchase(billing).catch(() => ({ status: 'failed' }))
    if (result.status === 'purchased') {
      dispatch(proGranted(result))
      await autosave.flush()
    }
    dispatch(trackEvent('purchase_finished', { method, status: result.status }))
    return result.status
  }
}

/** Resolves to 'purchased', 'cancelled', 'pending' or 'failed'. */
export function buyPro() {
  return completePurchase('buy', (billing) => billing.buy())
}

/** Resolves to 'purchased', 'invalid' or 'failed'. */
export function restorePro(receiptCode) {
  return completePurchase('restore', (billing) => billing.restore(receiptCode))
}
