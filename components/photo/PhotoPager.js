import { useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import { FlatList } from 'react-native-gesture-handler'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { useLayoutSize } from '../../hooks/useLayoutSize'
import { clamp } from '../../utils/angles'
import ZoomablePhoto from './ZoomablePhoto'

// The current photo and its two neighbours: each holds a full-size bitmap.
const WINDOW_PAGE_COUNT = 3

/** Swipes between photos. While one is zoomed, a drag moves that photo. */
export default function PhotoPager({ photos, index, scene, missingIds, onIndexChange, onSettled }) {
  const { width } = useSafeAreaFrame()
  const [bounds, handleLayout] = useLayoutSize({ width, height: width })
  const [isZoomed, setIsZoomed] = useState(false)
  const [initialIndex] = useState(index)
  const listRef = useRef(null)
  const scrolledIndexRef = useRef(index)

  useEffect(() => {
    if (scrolledIndexRef.current === index) return
    scrolledIndexRef.current = index
    listRef.current.scrollToOffset({ offset: index * bounds.width, animated: false })
  }, [index, bounds.width])

  function handleScroll({ nativeEvent }) {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / bounds.width)
    const scrolledIndex = clamp(nearestIndex, 0, photos.length - 1)
    if (scrolledIndex === scrolledIndexRef.current) return
    scrolledIndexRef.current = scrolledIndex
    onIndexChange(scrolledIndex)
  }

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <FlatList
        ref={listRef}
        testID="photo-pager"
        horizontal
        pagingEnabled
        data={photos}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={WINDOW_PAGE_COUNT}
        scrollEnabled={!isZoomed}
        scrollEventThrottle={32}
        showsHorizontalScrollIndicator={false}
        getItemLayout={(_data, itemIndex) => ({
          index: itemIndex,
          length: bounds.width,
          offset: itemIndex * bounds.width,
        })}
        renderItem={({ item: photo, index: photoIndex }) => (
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
        onScroll={handleScroll}
      />
    </View>
  )
}
