import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { useTranslation } from '../../hooks/useTranslation'
import EmptyState from '../EmptyState'
import SkyIllustration from '../SkyIllustration'

export default function NoSites() {
  const translate = useTranslation()
  const { height } = useSafeAreaFrame()
  return (
    <EmptyState
      picture={<SkyIllustration size={Math.round(height > 700 ? height / 4 : height / 6)} />}
      title={translate('sites.empty.title')}
      body={translate('sites.empty.body')}
    />
  )
}
