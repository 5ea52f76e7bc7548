import { memo, useMemo } from 'react'
import { View } from 'react-native'
import { useLayoutSize } from '../hooks/useLayoutSize'
import { usePalette } from '../hooks/usePalette'
import { findLightPeriods } from '../utils/astronomy/lightPeriods'
import { getDayBounds } from '../utils/astronomy/localTime'
import { createLightStrip } from '../utils/drawing/lightStrip'
import DrawingView from './DrawingView'

/** The colours of the light from the start to the end of a local day. It fills its parent's width. */
function LightStrip({ location: { lat, lon, timeZone }, localDate, height }) {
  const palette = usePalette()
  const [size, handleLayout] = useLayoutSize()
  const width = size?.width
  const drawing = useMemo(() => {
    if (!width) return null
    const periods = findLightPeriods({ lat, lon }, getDayBounds(localDate, timeZone))
    return createLightStrip({ periods, width, height, palette })
  }, [lat, lon, timeZone, localDate, width, height, palette])

  return (
    <View className="w-full overflow-hidden" style={{ height }} onLayout={handleLayout}>
      {drawing && <DrawingView drawing={drawing} />}
    </View>
  )
}

export default memo(LightStrip)
