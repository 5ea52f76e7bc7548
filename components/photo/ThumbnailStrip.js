import { useEffect, useRef } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { useTranslation } from '../../hooks/useTranslation'
import Icon from '../Icon'
import PressableScale from '../PressableScale'
import { colors, MIN_TOUCH_SIZE, SCREEN_PADDING } from '../theme'
import OverlaidPhoto from './OverlaidPhoto'

const GAP = 4
const THUMBNAIL_STYLE = { width: 36, height: 44, borderRadius: 7, backgroundColor: colors.control }
const CONTENT_STYLE = {
  flexGrow: 1,
  justifyContent: 'center',
  gap: GAP,
  paddingHorizontal: SCREEN_PADDING,
}

/** Every photo of the site, one tap away, with the current one kept in view. */
export default function ThumbnailStrip({ photos, index, onSelect }) {
  const translate = useTranslation()
  const { width } = useSafeAreaFrame()
  const scrollRef = useRef(null)

  useEffect(() => {
    const centerX = SCREEN_PADDING + (index + 0.5) * (MIN_TOUCH_SIZE + GAP)
    scrollRef.current.scrollTo({ x: Math.max(0, centerX - width / 2), animated: false })
  }, [index, width])

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0 }}
      contentContainerStyle={CONTENT_STYLE}
    >
      {photos.map((photo, photoIndex) => (
        <PressableScale
          key={photo.id}
          aria-label={translate('photo.select', { number: photoIndex + 1 })}
          aria-selected={photoIndex === index}
          className="rounded-[11px] border-2 p-0.5"
          style={{ borderColor: photoIndex === index ? colors.accent : 'transparent' }}
          onPress={() => onSelect(photoIndex)}
        >
          <OverlaidPhoto
            testID="photo-thumbnail"
            photo={photo}
            style={THUMBNAIL_STYLE}
            fallback={
              <View className="items-center">
                <Icon name="image-outline" size={16} tone="secondary" />
              </View>
            }
          />
        </PressableScale>
      ))}
    </ScrollView>
  )
}
