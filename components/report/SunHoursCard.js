import { useMemo } from 'react'
import { View } from 'react-native'
import { useCardWidth } from '../../hooks/useCardWidth'
import { useFormatter } from '../../hooks/useFormatter'
import { usePalette } from '../../hooks/usePalette'
import { useSelectedMonth } from '../../hooks/useSelectedMonth'
import { useToday } from '../../hooks/useToday'
import { useTranslation } from '../../hooks/useTranslation'
import {
  createSunHoursGrid,
  HOUR_LABEL_HEIGHT,
  PARTIAL_SUN_OPACITY,
} from '../../utils/drawing/sunHoursGrid'
import { describeSunHoursGrid } from '../../utils/format/reportText'
import { computeSiteReport } from '../../utils/yield/siteReport'
import AppText from '../AppText'
import Card from '../Card'
import DrawingView from '../DrawingView'
import LegendItem from './LegendItem'
import MonthTargets from './MonthTargets'
import SunHoursHeadline from './SunHoursHeadline'

const GRID_HEIGHT = 260

export default function SunHoursCard({ site }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const palette = usePalette()
  const width = useCardWidth()
  const localDate = useToday(site.timeZone)
  const { monthIndex, selectMonth, stepMonth } = useSelectedMonth(localDate)
  const report = useMemo(() => computeSiteReport(site), [site])
  const drawing = createSunHoursGrid({
    site,
    localDate,
    width,
    height: GRID_HEIGHT,
    palette,
    formatter,
    selectedMonthIndex: monthIndex,
  })

  return (
    <Card className="gap-2">
      <SunHoursHeadline report={report} monthIndex={monthIndex} onStepMonth={stepMonth} />
      <View>
        <DrawingView
          drawing={drawing}
          accessibilityLabel={describeSunHoursGrid(report, translate, formatter)}
        />
        <MonthTargets
          direction="column"
          bottom={HOUR_LABEL_HEIGHT}
          selectedMonthIndex={monthIndex}
          onSelect={selectMonth}
        />
      </View>
      <View className="items-center gap-1">
        <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
          <LegendItem swatch="accent" label={translate('report.light.sun')} />
          <LegendItem
            swatch="accent"
            opacity={PARTIAL_SUN_OPACITY}
            label={translate('report.light.partial')}
          />
          <LegendItem swatch="raised" label={translate('report.light.shade')} />
        </View>
        <AppText variant="caption" tone="secondary" className="text-center">
          {translate('report.gridCaption')}
        </AppText>
      </View>
    </Card>
  )
}
