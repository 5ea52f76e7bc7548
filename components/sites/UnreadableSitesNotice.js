import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import { useTranslation } from '../../hooks/useTranslation'
import { deleteUnreadableSites } from '../../store/siteActions'
import { selectUnreadableSiteIds } from '../../store/sitesSlice'
import Button from '../Button'
import ConfirmPrompt from '../ConfirmPrompt'
import Notice from '../Notice'
import Sheet from '../Sheet'

/** Reports the sites whose files could not be read. They stay on disk until the user decides. */
export default function UnreadableSitesNotice() {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const translate = useTranslation()
  const count = useSelector(selectUnreadableSiteIds).length
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const deletion = useAsyncTask(() => dispatch(deleteUnreadableSites()))
  if (count === 0) return null

  const title = translate('sites.unreadable.title', { count })
  const closeSheet = () => setIsSheetVisible(false)

  function handleRestore() {
    closeSheet()
    navigation.navigate('Backup')
  }

  return (
    <>
      <Notice
        kind="warning"
        title={title}
        body={translate('sites.unreadable.body')}
        actionLabel={translate('sites.unreadable.action')}
        onAction={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={title} onClose={closeSheet}>
        {deletion.status === 'failed' && (
          <Notice kind="danger" body={translate('sites.unreadable.deleteFailed')} />
        )}
        <ConfirmPrompt
          message={translate('sites.unreadable.advice')}
          confirmLabel={translate('sites.unreadable.delete')}
          onConfirm={deletion.run}
          onCancel={closeSheet}
        >
          <Button label={translate('sites.unreadable.restore')} onPress={handleRestore} />
        </ConfirmPrompt>
      </Sheet>
    </>
  )
}
