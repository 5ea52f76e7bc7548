import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import { describeCoverage } from '../../utils/format/reportText'
import { getSiteModel } from '../../utils/yield/siteModel'
import AppText from '../AppText'
import Button from '../Button'

/** One row, so that the chart and the sliders stay in view below it. Null for a complete scan. */
export default function CoverageNotice({ site }) {
  const navigation = useNavigation()
  const translate = useTranslation()
  const notice = describeCoverage(getSiteModel(site).getCoverage(), translate, useFormatter())
  if (!notice) return null

  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-warningTint px-4 py-2.5">
      <View accessible className="flex-1 gap-0.5">
        <AppText variant="heading" tone="warning">
          {notice.title}
        </AppText>
        <AppText variant="caption">{notice.body}</AppText>
      </View>
      <Button
        isCompact
        label={translate('report.notice.scanNow')}
        onPress={() => navigation.navigate('Scan', { siteId: site.id })}
      />
    </View>
  )
}
