import { memo, useCallback, useLayoutEffect, useRef } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { usePalette } from '../hooks/usePalette'
import { useTranslation } from '../hooks/useTranslation'
import { clamp, normalizeAzimuth } from '../utils/angles'
import AccessibleSlider from './AccessibleSlider'
import AppText from './AppText'
import Icon from './Icon'
import PressableScale from './PressableScale'

const THUMB_SIZE = 20
const SCREEN_READER_STEP_DEG = 5
/** From each end of the slider to the thumb's centre at that end. Android pads its SeekBar. */
const TRACK_INSET = Platform.select({ android: 16, default: THUMB_SIZE / 2 })

const styles = StyleSheet.create({
  markTrack: { ...StyleSheet.absoluteFill, marginHorizontal: TRACK_INSET, pointerEvents: 'none' },
  mark: { width: 3, height: 16, marginLeft: -1.5, marginTop: 14, borderRadius: 1.5 },
})

const StepButton = memo(function StepButton({ label, stepDeg, onStep }) {
  return (
    <PressableScale
      aria-label={label}
      pressedScale={0.88}
      className="h-11 w-11 items-center justify-center"
      onPress={() => onStep(stepDeg)}
    >
      <View className="h-7 w-7 items-center justify-center rounded-full bg-control">
        <Icon name={stepDeg < 0 ? 'remove' : 'add'} size={17} />
      </View>
    </PressableScale>
  )
})

const OptimumMark = memo(function OptimumMark({ positionPct }) {
  const palette = usePalette()
  return (
    <View style={styles.markTrack}>
      <View style={[styles.mark, { left: `${positionPct}%`, backgroundColor: palette.good }]} />
    </View>
  )
})

/**
 * Whole degrees from 0 to `maxDeg`. A drag calls `onPreview` and then `onChange` once on release;
 * the step buttons and a screen reader call `onChange`. Steps wrap around when `isCircular`.
 */
function AngleSlider({
  label,
  valueDeg,
  maxDeg,
  isCircular = false,
  optimumDeg = null,
  formatValue,
  onChange,
  onPreview = onChange,
}) {
  const palette = usePalette()
  const translate = useTranslation()
  const isSlidingRef = useRef(false)
  // The step handler reads the value from a ref, so that a drag does not re-render the buttons.
  const valueRef = useRef(valueDeg)
  useLayoutEffect(() => {
    valueRef.current = valueDeg
  }, [valueDeg])

  const handleStep = useCallback(
    (stepDeg) => {
      const nextDeg = Math.round(valueRef.current) + stepDeg
      onChange(isCircular ? normalizeAzimuth(nextDeg) : clamp(nextDeg, 0, maxDeg))
    },
    [isCircular, maxDeg, onChange],
  )

  function handleSlidingStart() {
    isSlidingRef.current = true
  }

  function handleValueChange(nextDeg) {
    if (isSlidingRef.current) onPreview(Math.round(nextDeg))
    else onChange(Math.round(nextDeg))
  }

  function handleSlidingComplete(nextDeg) {
    isSlidingRef.current = false
    onChange(Math.round(nextDeg))
  }

  const valueText = formatValue(valueDeg)
  return (
    <View>
      <View className="-mb-1 flex-row items-baseline justify-between gap-3">
        <AppText tone="secondary" className="shrink">
          {label}
        </AppText>
        <AppText variant="heading" isTabular>
          {valueText}
        </AppText>
      </View>
      <View className="-mx-2 flex-row items-center">
        <StepButton
          label={translate('report.decrease', { label })}
          stepDeg={-1}
          onStep={handleStep}
        />
        <View className="flex-1">
          <AccessibleSlider
            label={label}
            valueText={valueText}
            maximumValue={maxDeg}
            value={valueDeg}
            thumbSize={THUMB_SIZE}
            thumbTintColor={palette.primary}
            minimumTrackTintColor={palette.accent}
            maximumTrackTintColor={palette.raised}
            onAdjust={(sign) => handleStep(sign * SCREEN_READER_STEP_DEG)}
            onSlidingStart={handleSlidingStart}
            onValueChange={handleValueChange}
            onSlidingComplete={handleSlidingComplete}
          />
          {optimumDeg !== null && <OptimumMark positionPct={(100 * optimumDeg) / maxDeg} />}
        </View>
        <StepButton
          label={translate('report.increase', { label })}
          stepDeg={1}
          onStep={handleStep}
        />
      </View>
    </View>
  )
}

export default memo(AngleSlider)
