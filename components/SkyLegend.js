import { View } from 'react-native'
import { usePalette } from '../hooks/usePalette'
import { useTranslation } from '../hooks/useTranslation'
import { createLegendSwatch, listSkyLegendItems } from '../utils/drawing/skyLegend'
import AppText from './AppText'
import DrawingView from './DrawingView'

export default function SkyLegend({ obstruction }) {
  const translate = useTranslation()
  const palette = usePalette()
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1.5">
      {listSkyLegendItems(obstruction, translate).map((item) => (
        <View key={item.label} className="flex-row items-center gap-1.5">
          <DrawingView drawing={createLegendSwatch(item, palette)} />
          <AppText variant="caption" tone="secondary" className="shrink">
            {item.label}
          </AppText>
        </View>
      ))}
    </View>
  )
}
