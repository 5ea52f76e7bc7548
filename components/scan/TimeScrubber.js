import { View } from 'react-native'
import { usePalette } from '../../hooks/usePalette'
import { useTranslation } from '../../hooks/useTranslation'
import { clamp } from '../../utils/angles'
import AccessibleSlider from '../AccessibleSlider'
import Button from '../Button'
import LightStrip from '../LightStrip'

const STRIP_HEIGHT = 14
const SCREEN_READER_STEP_MINUTES = 15

/** The day's light colours with a slider over them, and the way back to the live time. */
export default function TimeScrubber({ location, time, timeText }) {
  const translate = useTranslation()
  const palette = usePalette()

  function handleAdjust(sign) {
    const minuteIndex = time.minuteIndex + sign * SCREEN_READER_STEP_MINUTES
    time.selectMinute(clamp(minuteIndex, 0, time.lastMinuteIndex))
  }

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 justify-center">
        <View className="absolute inset-x-1 overflow-hidden rounded-full">
          <LightStrip location={location} localDate={time.localDate} height={STRIP_HEIGHT} />
        </View>
        <AccessibleSlider
          testID="time-scrubber"
          label={translate('scan.time.scrubber')}
          valueText={timeText}
          maximumValue={time.lastMinuteIndex}
          value={time.minuteIndex}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={palette.primary}
          thumbSize={24}
          onAdjust={handleAdjust}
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
