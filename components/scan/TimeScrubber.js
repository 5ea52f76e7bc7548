import Slider from '@react-native-community/slider'
import { View } from 'react-native'
import { usePalette } from '../../hooks/usePalette'
import { useTranslation } from '../../hooks/useTranslation'
import Button from '../Button'
import LightStrip from '../LightStrip'
import { MIN_TOUCH_SIZE } from '../theme'

const STRIP_HEIGHT = 14

/** The day's light colours with a slider over them, and the way back to the live time. */
export default function TimeScrubber({ location, time, timeText }) {
  const translate = useTranslation()
  const palette = usePalette()
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 justify-center">
        <View className="absolute inset-x-1 overflow-hidden rounded-full">
          <LightStrip location={location} localDate={time.localDate} height={STRIP_HEIGHT} />
        </View>
        <Slider
          tapToSeek
          testID="time-scrubber"
          role="slider"
          aria-label={translate('scan.time.scrubber')}
          aria-valuetext={timeText}
          style={{ height: MIN_TOUCH_SIZE }}
          minimumValue={0}
          maximumValue={time.lastMinuteIndex}
          step={1}
          value={time.minuteIndex}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={palette.primary}
          thumbSize={24}
          onValueChange={time.selectMinute}
        />
      </View>
      <Button
        isCompact
        variant="secondary"
        disabled={time.isLive}
        label={translate('scan.time.now')}
        onPress={time.returnToNow}
      />
    </View>
  )
}
