import { View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import { getSunExposure } from '../../utils/yield/sunHours'
import AppText from '../AppText'
import Badge from '../Badge'
import IconButton from '../IconButton'

const EXPOSURE_TONES = { fullSun: 'accent', partShade: 'good', shade: 'secondary' }

export default function SunHoursHeadline({ report, monthIndex, onStepMonth }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const hoursPerDay = report.sunHoursPerDay[monthIndex]
  const exposure = getSunExposure(hoursPerDay)
  const exposureKey = report.monthlyIsPolarNight[monthIndex]
    ? 'report.noSunrise'
    : `report.exposure.${exposure}`

  return (
    <View>
      {report.isUpperBound && (
        <AppText variant="label" tone="warning">
          {translate('report.upTo')}
        </AppText>
      )}
      <View
        accessible
        aria-live="polite"
        className="-mt-1 flex-row flex-wrap items-baseline gap-x-1.5"
      >
        <AppText variant="hero">{formatter.formatNumber(hoursPerDay, 1)}</AppText>
        <AppText tone="secondary" className="shrink">
          {translate('report.hoursPerDay', { inMonth: formatter.formatMonth(monthIndex, 'in') })}
        </AppText>
      </View>
      <View className="flex-row items-center gap-2 py-1">
        <View className="flex-1 gap-1.5">
          <Badge label={translate(exposureKey)} tone={EXPOSURE_TONES[exposure]} />
          <AppText variant="caption" tone="secondary">
            {translate('report.hoursPerMonth', {
              hours: formatter.formatHours(report.sunHoursPerMonth[monthIndex], 0),
            })}
          </AppText>
        </View>
        <IconButton
          icon="chevron-up"
          surface="control"
          label={translate('report.previousMonth')}
          onPress={() => onStepMonth(-1)}
        />
        <IconButton
          icon="chevron-down"
          surface="control"
          label={translate('report.nextMonth')}
          onPress={() => onStepMonth(1)}
        />
      </View>
    </View>
  )
}
