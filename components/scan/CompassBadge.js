import { View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { usePalette } from '../../hooks/usePalette'
import { usePolledValue } from '../../hooks/usePolledValue'
import { useTranslation } from '../../hooks/useTranslation'
import { describeCompass } from '../../utils/format/compassStatus'
import AppText from '../AppText'
import PressableScale from '../PressableScale'

const POLL_INTERVAL_MS = 250
const TEXT_PROPS = { maxFontSizeMultiplier: 1.2 }

/** Its own component, so that a turn of the phone renders this one text and nothing else. */
function HeadingText({ tracker }) {
  const { formatBearing } = useFormatter()
  const bearing = usePolledValue(() => {
    const pose = tracker.getPose()
    return pose ? formatBearing(pose.azimuthDeg) : '–'
  }, POLL_INTERVAL_MS)
  return (
    <AppText isTabular variant="heading" {...TEXT_PROPS}>
      {bearing}
    </AppText>
  )
}

export default function CompassBadge({ tracker, compass, onPress }) {
  const translate = useTranslation()
  const palette = usePalette()
  const { text, tone } = describeCompass(compass, translate, useFormatter())
  return (
    <PressableScale
      aria-label={text}
      accessibilityHint={translate('scan.compass.hint')}
      containerStyle={{ flexShrink: 1 }}
      className="min-h-11 flex-row flex-wrap content-center items-center justify-center gap-x-1 rounded-full border py-0.5 pl-2 pr-3"
      style={{ backgroundColor: palette.toolbar, borderColor: palette.hairline }}
      onPress={onPress}
    >
      {/* The minimum width fits the longest bearing, so a turn neither resizes nor rewraps the badge. */}
      <View className="min-w-[86px] flex-row items-center justify-center gap-1.5">
        <View className="h-2 w-2 rounded-full" style={{ backgroundColor: palette[tone] }} />
        <HeadingText tracker={tracker} />
      </View>
      <AppText variant="caption" className="shrink text-center" {...TEXT_PROPS}>
        {text}
      </AppText>
    </PressableScale>
  )
}
