import { View } from 'react-native'
import { useCardWidth } from '../../hooks/useCardWidth'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import { clamp } from '../../utils/angles'
import AppText from '../AppText'

const FONT_SIZES = { min: 26, max: 44 }
const SMALL_VALUE_STYLE = { fontSize: 18 }
const CHARACTER_WIDTHS = { energyEm: 0.53, unit: 7.8, value: 12.5 }
const GAP_WIDTH = 18

/**
 * The font size at which the energy shares one line with its unit and value. A unit that wrapped
 * when the energy gains a digit would move the sliders during a drag.
 */
function getEnergyFontSize({ cardWidth, energyText, unitText, valueText }) {
  const { energyEm, unit, value } = CHARACTER_WIDTHS
  const freeWidth = cardWidth - GAP_WIDTH - unitText.length * unit - valueText.length * value
  return clamp(Math.floor(freeWidth / energyText.length / energyEm), FONT_SIZES.min, FONT_SIZES.max)
}

export default function YieldHeadline({ report, isClearSky }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const energyText = formatter.formatEstimate(report.yearlyKWh)
  const valueText = formatter.formatMoneyEstimate(report.yearlyValue)
  const unitText = translate('general.kWhPerYear')
  const cardWidth = useCardWidth()
  const fontSize = getEnergyFontSize({ cardWidth, energyText, unitText, valueText })
  const [low, high] = report.likelyRangeKWh.map(formatter.formatEstimate)

  return (
    <View>
      {report.isUpperBound && (
        <AppText variant="label" tone="warning">
          {translate('report.upTo')}
        </AppText>
      )}
      <View className="flex-row items-start justify-between gap-x-3">
        <View accessible className="-mt-1 shrink flex-row flex-wrap items-baseline gap-x-1.5">
          <AppText
            testID="yearly-kwh"
            variant="hero"
            style={{ fontSize }}
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {energyText}
          </AppText>
          <AppText tone="secondary">{unitText}</AppText>
        </View>
        <View accessible className="max-w-[50%] items-end">
          <AppText
            variant="figure"
            tone="good"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            style={fontSize === FONT_SIZES.min && SMALL_VALUE_STYLE}
          >
            {valueText}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {translate('report.perYear')}
          </AppText>
        </View>
      </View>
      {(isClearSky || !report.isUpperBound) && (
        <AppText variant="caption" tone="secondary">
          {isClearSky
            ? translate('report.clearSkyCaption')
            : translate('report.likelyRange', { low, high })}
        </AppText>
      )}
    </View>
  )
}
