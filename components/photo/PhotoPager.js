import { useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import { ScrollView } from 'react-native-gesture-handler'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { useLayoutSize } from '../../hooks/useLayoutSize'
import { clamp } from '../../utils/angles'
import ZoomablePhoto from './ZoomablePhoto'

const CAMERA_ASPECT_RATIO = 3 / 4

/**
 * Swipes between photos; while one is zoomed, a drag moves that photo. Only the current photo and
 * its neighbours are mounted, because each holds a full-size bitmap.
 */
export default function PhotoPager({ photos, index, scene, missingIds, onIndexChange, onSettled }) {
  const { width } = useSafeAreaFrame()
  const [bounds, handleLayout] = useLayoutSize({ width, height: width / CAMERA_ASPECT_RATIO })
  const [isZoomed, setIsZoomed] = useState(false)
  const scrollRef = useRef(null)
  const scrolledIndexRef = useRef(index)
  const offsetX = index * bounds.width

  useEffect(() => {
    if (scrolledIndexRef.current === index) return
    scrolledIndexRef.current = index
    scrollRef.current.scrollTo({ x: offsetX, animated: false })
  }, [index, offsetX])

  function handleScroll({ nativeEvent }) {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / bounds.width)
    const scrolledIndex = clamp(nearestIndex, 0, photos.length - 1)
    if (scrolledIndex === scrolledIndexRef.current) return
    scrolledIndexRef.current = scrolledIndex
    onIndexChange(scrolledIndex)
  }

  return (
    <View testID="photo-area" className="flex-1" onLayout={handleLayout}>
      <ScrollView
        ref={scrollRef}
        testID="photo-pager"
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        scrollEventThrottle={32}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollRef.current.scrollTo({ x: offsetX, animated: false })}
        onScroll={handleScroll}
      >
        {photos.map((photo, photoIndex) => (
          <View
            key={photo.id}
            aria-hidden={photoIndex !== index}
            className="overflow-hidden"
            style={bounds}
          >
            {Math.abs(photoIndex - index) <= 1 && (
              <ZoomablePhoto
                photo={photo}
                number={photoIndex + 1}
                scene={scene}
                bounds={bounds}
                isCurrent={photoIndex === index}
                isMissing={missingIds.includes(photo.id)}
                onZoomChange={setIsZoomed}
                onSettled={onSettled}
              />
            )}
          </View>
        ))}
      </ScrollView>
    </View>
  )
}
