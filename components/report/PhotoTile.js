import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import AppText from '../AppText'
import Icon from '../Icon'
import PressableScale from '../PressableScale'
import StoredPhoto from '../StoredPhoto'

/** `number` is the photo's mark on the sky diagram. */
export default function PhotoTile({ photo, number, onPress }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const [isMissing, setIsMissing] = useState(false)
  const bearing = formatter.formatBearing(photo.azimuthDeg)

  return (
    <PressableScale
      aria-label={translate('report.photos.open', { number, bearing })}
      className="h-32 w-24 overflow-hidden rounded-control bg-control"
      onPress={onPress}
    >
      {isMissing ? (
        <View className="flex-1 items-center justify-center gap-1 px-1.5">
          <Icon name="image-outline" size={24} tone="secondary" />
          <AppText variant="micro" tone="secondary" className="text-center">
            {translate('report.photos.missing')}
          </AppText>
        </View>
      ) : (
        <StoredPhoto
          testID="report-photo"
          path={photo.path}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
          onError={() => setIsMissing(true)}
        />
      )}
      <View className="absolute left-1.5 top-1.5 min-h-5 min-w-5 justify-center rounded-full bg-primary px-1">
        <AppText variant="micro" tone="background" className="text-center">
          {number}
        </AppText>
      </View>
      <View className="absolute bottom-1.5 left-1.5 rounded-md bg-toolbar px-1.5 py-0.5">
        <AppText variant="micro">{bearing}</AppText>
      </View>
    </PressableScale>
  )
}
