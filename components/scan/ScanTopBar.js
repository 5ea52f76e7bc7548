import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTranslation } from '../../hooks/useTranslation'
import IconButton from '../IconButton'
import PassThroughView from './PassThroughView'

/** Close, `children` in the middle, and the menu button when there is `onOpenMenu`. */
export default function ScanTopBar({ surface = 'toolbar', onClose, onOpenMenu, children }) {
  const translate = useTranslation()
  const insets = useSafeAreaInsets()
  return (
    <PassThroughView
      className="flex-row items-center justify-between gap-2 px-4"
      style={{ paddingTop: insets.top + 8 }}
    >
      <IconButton
        icon="close"
        surface={surface}
        label={translate('scan.close')}
        onPress={onClose}
      />
      {children}
      {onOpenMenu && (
        <IconButton
          icon="ellipsis-horizontal"
          surface={surface}
          label={translate('scan.menu.open')}
          onPress={onOpenMenu}
        />
      )}
    </PassThroughView>
  )
}
