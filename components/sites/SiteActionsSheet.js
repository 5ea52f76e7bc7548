import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import { useTranslation } from '../../hooks/useTranslation'
import { deleteSite, duplicateSite, renameSite } from '../../store/siteActions'
import { selectIsSiteLocked, selectSiteLockedByNewScan } from '../../store/siteLocks'
import ConfirmPrompt from '../ConfirmPrompt'
import ListRow from '../ListRow'
import Notice from '../Notice'
import RenameForm from '../RenameForm'
import RowGroup from '../RowGroup'
import Sheet from '../Sheet'
import LockWarning from './LockWarning'

/** What a long press on a site offers: rename, duplicate and delete. */
export default function SiteActionsSheet({ site, onClose }) {
  const dispatch = useDispatch()
  const translate = useTranslation()
  const isLocked = useSelector((state) => selectIsSiteLocked(state, site.id))
  const siteToLock = useSelector(selectSiteLockedByNewScan)
  const [step, setStep] = useState('menu')
  const duplication = useAsyncTask(async () => {
    await dispatch(duplicateSite(site.id, translate('sites.copyName', { name: site.name })))
    onClose()
  })

  function dispatchAndClose(action) {
    dispatch(action)
    onClose()
  }

  const titles = {
    menu: site.name,
    rename: translate('sites.rename'),
    lockWarning: translate('sites.lockWarning.title'),
    delete: translate('sites.deletePrompt.title', { name: site.name }),
  }
  return (
    <Sheet isVisible title={titles[step]} onClose={onClose}>
      {duplication.status === 'failed' && (
        <Notice kind="danger" body={translate('sites.duplicateFailed')} />
      )}
      {step === 'menu' && (
        <RowGroup>
          <ListRow
            icon="create-outline"
            trailingIcon={null}
            title={translate('sites.rename')}
            onPress={() => setStep('rename')}
          />
          {!isLocked && (
            <ListRow
              icon="copy-outline"
              trailingIcon={null}
              title={translate('sites.duplicate')}
              onPress={() => (siteToLock ? setStep('lockWarning') : duplication.run())}
            />
          )}
          <ListRow
            icon="trash-outline"
            trailingIcon={null}
            tone="danger"
            title={translate('general.delete')}
            onPress={() => setStep('delete')}
          />
        </RowGroup>
      )}
      {step === 'rename' && (
        <RenameForm
          initialName={site.name}
          onSubmit={(name) => dispatchAndClose(renameSite(site.id, name))}
        />
      )}
      {step === 'lockWarning' && (
        <LockWarning
          siteName={siteToLock.name}
          confirmLabel={translate('sites.lockWarning.duplicate')}
          onConfirm={duplication.run}
          onClose={onClose}
        />
      )}
      {step === 'delete' && (
        <ConfirmPrompt
          message={translate('sites.deletePrompt.body')}
          confirmLabel={translate('general.delete')}
          onConfirm={() => dispatchAndClose(deleteSite(site.id))}
          onCancel={onClose}
        />
      )}
    </Sheet>
  )
}
