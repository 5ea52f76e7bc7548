import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'
import { buyPro } from '../store/purchase'
import { useAsyncTask } from './useAsyncTask'
import { useServices } from './useServices'

/**
 * The store's price and the purchase. `price` is null while it loads and when the store is
 * unavailable. `outcome` is the result of the last buyPro().
 */
export function useProOffer() {
  const dispatch = useDispatch()
  const { billing, haptics } = useServices()
  const [product, setProduct] = useState(null)

  useEffect(() => {
    if (product) return
    billing.getProduct().then(setProduct, () => setProduct({ isUnavailable: true }))
  }, [billing, product])

  const purchase = useAsyncTask(async () => {
    const outcome = await dispatch(buyPro())
    if (outcome === 'purchased') haptics.playSuccess()
    return outcome
  })

  return {
    price: product?.price ?? null,
    isUnavailable: Boolean(product?.isUnavailable),
    reloadPrice: () => setProduct(null),
    buy: purchase.run,
    isBuying: purchase.status === 'running',
    outcome: purchase.result,
  }
}
