import { memo } from 'react'
import { View } from 'react-native'
import { useSelector } from 'react-redux'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import { selectIsSiteLocked } from '../../store/siteLocks'
import { getLocalDate } from '../../utils/astronomy/localTime'
import AppText from '../AppText'
import Icon from '../Icon'
import PressableScale from '../PressableScale'
import SiteThumbnail from './SiteThumbnail'

function YearlyFigure({ cachedReport }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  if (!cachedReport) return <View className="h-5 w-14 rounded-full bg-control" />
  return (
    <View className="max-w-[36%] items-end">
      {cachedReport.isUpperBound && (
        <AppText variant="micro" tone="secondary">
          {translate('report.upTo')}
        </AppText>
      )}
      <AppText variant="figure">{formatter.formatEstimate(cachedReport.yearlyKWh)}</AppText>
      <AppText variant="caption" tone="secondary" className="text-right">
        {translate('general.kWhPerYear')}
      </AppText>
    </View>
  )
}

function SiteRow({ site, onOpen, onShowActions }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const isLocked = useSelector((state) => selectIsSiteLocked(state, site.id))
  const { name, customer, cachedReport } = site
  const dateText = formatter.formatDate(getLocalDate(new Date(site.updatedAt), site.timeZone))
  const yieldText =
    cachedReport &&
    translate(cachedReport.isUpperBound ? 'sites.yieldUpperBound' : 'sites.yield', {
      energy: formatter.formatEstimate(cachedReport.yearlyKWh),
    })
  const labelParts = [name, customer, dateText, isLocked ? translate('sites.locked') : yieldText]

  return (
    <PressableScale
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'longpress', label: translate('sites.moreActions') }]}
      onAccessibilityAction={() => onShowActions(site)}
      pressedScale={0.98}
      className="flex-row items-center gap-3.5 rounded-card border border-faint bg-card p-3 pr-4"
      onPress={() => onOpen(site, isLocked)}
      onLongPress={() => onShowActions(site)}
    >
      <View aria-hidden style={{ opacity: isLocked ? 0.4 : 1 }}>
        <SiteThumbnail site={site} />
      </View>
      <View className="flex-1 gap-0.5">
        <AppText variant="heading" tone={isLocked ? 'secondary' : 'primary'} numberOfLines={2}>
          {name}
        </AppText>
        {customer !== '' && (
          <AppText variant="caption" tone="secondary" numberOfLines={1}>
            {customer}
          </AppText>
        )}
        <AppText variant="caption" tone="secondary">
          {dateText}
        </AppText>
      </View>
      {isLocked ? (
        <Icon name="lock-closed" tone="secondary" />
      ) : (
        <YearlyFigure cachedReport={cachedReport} />
      )}
    </PressableScale>
  )
}

export default memo(SiteRow)
