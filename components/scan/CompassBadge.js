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
    <AppText isTabular variant="heading" className="min-w-[58px] text-center" {...TEXT_PROPS}>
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
      className="min-h-11 flex-row items-center gap-1.5 rounded-full border py-1 pl-3 pr-3.5"
      style={{ backgroundColor: palette.toolbar, borderColor: palette.hairline }}
      onPress={onPress}
    >
      <View className="h-2 w-2 rounded-full" style={{ backgroundColor: palette[tone] }} />
      <View>
        <HeadingText tracker={tracker} />
      </View>
      <AppText variant="caption" className="shrink" {...TEXT_PROPS}>
        {text}
      </AppText>
    </PressableScale>
  )
}
