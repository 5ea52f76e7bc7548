import { View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import AppText from '../AppText'

/** The combined length of energy and value that fits a small phone in the largest type. */
const MAX_HERO_CHARACTER_COUNT = 12

export default function YieldHeadline({ report, isClearSky }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const energyText = formatter.formatEstimate(report.yearlyKWh)
  const valueText = formatter.formatMoneyEstimate(report.yearlyValue)
  const isLong = energyText.length + valueText.length > MAX_HERO_CHARACTER_COUNT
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
            variant={isLong ? 'display' : 'hero'}
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {energyText}
          </AppText>
          <AppText tone="secondary">{translate('general.kWhPerYear')}</AppText>
        </View>
        <View accessible className="max-w-[50%] items-end">
          <AppText variant="figure" tone="good" isTabular numberOfLines={1} adjustsFontSizeToFit>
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
