import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'
import { useServices } from '../../hooks/useServices'
import { selectIsPro } from '../../store/entitlementSlice'

/** The banner of the ad service. Renders nothing for Pro, while loading or after a failed load. */
export default function AdSlot() {
  const { adSlot } = useServices()
  const isPro = useSelector(selectIsPro)
  const [ad, setAd] = useState(null)

  useEffect(() => {
    if (isPro) return
    adSlot.load().then(
      (Banner) => setAd(Banner && { Banner }),
      () => setAd(null),
    )
  }, [adSlot, isPro])

  return ad && !isPro ? <ad.Banner /> : null
}
