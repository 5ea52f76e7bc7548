import { View } from 'react-native'
import { useCardWidth } from '../../hooks/useCardWidth'
import { useLightDay } from '../../hooks/useLightDay'
import { useNow } from '../../hooks/useNow'
import { useTimeTextContext } from '../../hooks/useTimeTextContext'
import { useTranslation } from '../../hooks/useTranslation'
import { getLightOutlook } from '../../utils/astronomy/lightOutlook'
import { getLocalDate } from '../../utils/astronomy/localTime'
import { MS_PER_MINUTE } from '../../utils/calendar'
import { createCompactDayCurve } from '../../utils/drawing/dayCurve'
import { formatOutlook } from '../../utils/format/lightText'
import AppText from '../AppText'
import DrawingView from '../DrawingView'
import GradientCard from '../GradientCard'
import Icon from '../Icon'
import PressableScale from '../PressableScale'
import { colors } from '../theme'

const CURVE_HEIGHT = 88
const CARD_STYLE = { paddingBottom: 10 }

function SiteOutlook({ site, onPress }) {
  const context = useTimeTextContext(site.timeZone)
  const { translate, formatter } = context
  const now = useNow(MS_PER_MINUTE)
  const day = useLightDay(site, getLocalDate(now, site.timeZone))
  const width = useCardWidth()
  const title = translate('lightTimes.today.title', { name: site.name })
  const headline = formatOutlook(getLightOutlook(now, site), now, context)

  return (
    <PressableScale
      aria-label={`${title}, ${headline}`}
      accessibilityHint={translate('lightTimes.title')}
      pressedScale={0.98}
      onPress={onPress}
    >
      <GradientCard style={CARD_STYLE}>
        <View className="flex-row items-center gap-2 pb-0.5">
          <AppText variant="caption" numberOfLines={1} className="flex-1">
            {title}
          </AppText>
          <Icon name="chevron-forward" size={17} />
        </View>
        <AppText variant="figure" className="pb-1">
          {headline}
        </AppText>
        <DrawingView
          drawing={createCompactDayCurve({
            day,
            now,
            width,
            height: CURVE_HEIGHT,
            palette: colors,
            formatter,
            translate,
          })}
        />
      </GradientCard>
    </PressableScale>
  )
}

function Invitation({ onPress }) {
  const translate = useTranslation()
  return (
    <PressableScale
      aria-label={translate('lightTimes.title')}
      accessibilityHint={translate('lightTimes.today.invitation')}
      pressedScale={0.98}
      onPress={onPress}
    >
      <GradientCard className="flex-row items-center gap-3.5">
        <Icon name="sunny" tone="accent" size={28} />
        <View className="flex-1 gap-0.5">
          <AppText variant="heading">{translate('lightTimes.title')}</AppText>
          <AppText variant="caption">{translate('lightTimes.today.invitation')}</AppText>
        </View>
        <Icon name="chevron-forward" size={17} />
      </GradientCard>
    </PressableScale>
  )
}

/** Today's light at `site`. Without a site it computes nothing and loads no time zone rules. */
export default function TodayCard({ site, onPress }) {
  return site ? <SiteOutlook site={site} onPress={onPress} /> : <Invitation onPress={onPress} />
}
