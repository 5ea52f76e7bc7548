import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useResumeScan } from '../../hooks/useResumeScan'
import { useTranslation } from '../../hooks/useTranslation'
import { discardScanDraft } from '../../store/scanActions'
import { selectSiteLockedByNewScan } from '../../store/siteLocks'
import Button from '../Button'
import ConfirmPrompt from '../ConfirmPrompt'
import Sheet from '../Sheet'
import LockWarning from './LockWarning'

/** Opens a scan, after asking about an unfinished scan and about the site that it would lock. */
export default function NewScanButton() {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const translate = useTranslation()
  const resumeScan = useResumeScan()
  const siteToLock = useSelector(selectSiteLockedByNewScan)
  const [question, setQuestion] = useState(null)
  const closeSheet = () => setQuestion(null)

  function openScan() {
    closeSheet()
    if (resumeScan) dispatch(discardScanDraft())
    navigation.navigate('Scan')
  }

  function confirmLockThenOpenScan() {
    if (siteToLock) setQuestion('lockWarning')
    else openScan()
  }

  function handleResume() {
    closeSheet()
    resumeScan()
  }

  return (
    <>
      <Button
        icon="scan"
        label={translate('sites.newScan')}
        onPress={resumeScan ? () => setQuestion('draft') : confirmLockThenOpenScan}
      />
      {question && (
        <Sheet isVisible title={translate(`sites.${question}.title`)} onClose={closeSheet}>
          {question === 'draft' ? (
            <ConfirmPrompt
              message={translate('sites.draft.replaceBody')}
              confirmLabel={translate('sites.draft.replace')}
              onConfirm={confirmLockThenOpenScan}
              onCancel={closeSheet}
            >
              <Button label={translate('sites.draft.resume')} onPress={handleResume} />
            </ConfirmPrompt>
          ) : (
            <LockWarning
              siteName={siteToLock.name}
              confirmLabel={translate('sites.lockWarning.scan')}
              onConfirm={openScan}
              onClose={closeSheet}
            />
          )}
        </Sheet>
      )}
    </>
  )
}
