import { View } from 'react-native'
import { useTranslation } from '../../hooks/useTranslation'
import Card from '../Card'
import ScreenFrame from '../ScreenFrame'
import Wordmark from '../Wordmark'

const ROW_OPACITIES = [1, 0.7, 0.4]

/** The outline of Sites, shown while the stored data loads. */
export default function SitesSkeleton() {
  const translate = useTranslation()
  return (
    <ScreenFrame>
      <View className="h-16 justify-center px-4 pb-1">
        <Wordmark />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={translate('sites.loading')}
        className="gap-2.5 px-4"
      >
        <Card className="h-[168px]" />
        {ROW_OPACITIES.map((opacity) => (
          <Card
            key={opacity}
            isPadded={false}
            className="flex-row items-center gap-3.5 p-3"
            style={{ opacity }}
          >
            <View className="h-16 w-16 rounded-full bg-control" />
            <View className="flex-1 gap-2.5">
              <View className="h-3.5 w-3/5 rounded-full bg-control" />
              <View className="h-2.5 w-2/5 rounded-full bg-control" />
            </View>
          </Card>
        ))}
      </View>
    </ScreenFrame>
  )
}
