import { useState } from 'react'
import { useSelector } from 'react-redux'
import Button from '../components/Button'
import SaveFailedNotice from '../components/SaveFailedNotice'
import ScreenFooter from '../components/ScreenFooter'
import ScreenFrame from '../components/ScreenFrame'
import ScrollContent from '../components/ScrollContent'
import Sheet from '../components/Sheet'
import BenefitList from '../components/upgrade/BenefitList'
import FloatingBackButton from '../components/upgrade/FloatingBackButton'
import ProBackdrop from '../components/upgrade/ProBackdrop'
import ProHero from '../components/upgrade/ProHero'
import PurchaseActions from '../components/upgrade/PurchaseActions'
import ReceiptCard from '../components/upgrade/ReceiptCard'
import RestoreForm from '../components/upgrade/RestoreForm'
import { useTranslation } from '../hooks/useTranslation'
import { selectEntitlement } from '../store/entitlementSlice'
import { selectLockedSiteCount } from '../store/siteLocks'

export default function UpgradeScreen({ navigation }) {
  const translate = useTranslation()
  const { pro: isPro, receiptId } = useSelector(selectEntitlement)
  const lockedSiteCount = useSelector(selectLockedSiteCount)
  const [isRestoring, setIsRestoring] = useState(false)
  const tagline =
    lockedSiteCount > 0
      ? translate('upgrade.lockedSites', { count: lockedSiteCount })
      : translate('upgrade.tagline')

  return (
    <ScreenFrame>
      <ProBackdrop />
      <FloatingBackButton onPress={() => navigation.goBack()} />
      <ScrollContent hasFooter>
        <ProHero
          title={translate(isPro ? 'upgrade.active.title' : 'upgrade.title')}
          subtitle={isPro ? translate('upgrade.active.body') : tagline}
        />
        {!isPro && <BenefitList />}
        {isPro && Boolean(receiptId) && <ReceiptCard receiptCode={receiptId} />}
      </ScrollContent>
      <ScreenFooter>
        <SaveFailedNotice />
        {isPro ? (
          <Button label={translate('general.done')} onPress={() => navigation.goBack()} />
        ) : (
          <PurchaseActions onRestore={() => setIsRestoring(true)} />
        )}
      </ScreenFooter>
      <Sheet
        isVisible={isRestoring && !isPro}
        title={translate('upgrade.restore.title')}
        onClose={() => setIsRestoring(false)}
      >
        <RestoreForm />
      </Sheet>
    </ScreenFrame>
  )
}
