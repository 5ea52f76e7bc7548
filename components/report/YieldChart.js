import { useCallback, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCardWidth } from '../../hooks/useCardWidth'
import { useFormatter } from '../../hooks/useFormatter'
import { usePalette } from '../../hooks/usePalette'
import { useTranslation } from '../../hooks/useTranslation'
import { getClimateProvenance } from '../../utils/climate/climateGrid'
import { createChartAxes, createChartBars, createChartLayout } from '../../utils/drawing/yieldChart'
import { describeShadeLoss, describeYieldChart } from '../../utils/format/reportText'
import AppText from '../AppText'
import DrawingView from '../DrawingView'
import LegendItem from './LegendItem'
import MonthTargets from './MonthTargets'

const CHART_HEIGHT = 142

/** The axes and the bars are separate drawings, so that a slider move redraws only the bars. */
export default function YieldChart({ report }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const palette = usePalette()
  const width = useCardWidth()
  const [selectedMonthIndex, setSelectedMonthIndex] = useState(null)
  const { peakMonthlyKWh } = report
  const hasSelection = selectedMonthIndex !== null

  const layout = useMemo(
    () => createChartLayout({ peakMonthlyKWh, width, height: CHART_HEIGHT, formatter }),
    [peakMonthlyKWh, width, formatter],
  )
  const axes = useMemo(
    () => createChartAxes({ layout, palette, formatter, selectedMonthIndex }),
    [layout, palette, formatter, selectedMonthIndex],
  )
  const handleSelect = useCallback((monthIndex) => {
    setSelectedMonthIndex((currentIndex) => (currentIndex === monthIndex ? null : monthIndex))
  }, [])

  return (
    <View className="gap-0.5">
      <View className="mb-1">
        <DrawingView drawing={axes} style={StyleSheet.absoluteFill} />
        <DrawingView
          drawing={createChartBars({ layout, report, palette, selectedMonthIndex })}
          accessibilityLabel={describeYieldChart(report, translate, formatter)}
        />
        <MonthTargets
          direction="row"
          left={layout.left}
          selectedMonthIndex={selectedMonthIndex}
          onSelect={handleSelect}
        />
      </View>
      <View aria-live={hasSelection ? 'polite' : 'off'}>
        <LegendItem
          swatch={hasSelection ? 'accent' : 'raised'}
          tone={hasSelection ? 'primary' : 'secondary'}
          label={describeShadeLoss(report, selectedMonthIndex, translate, formatter)}
        />
      </View>
      {getClimateProvenance().kind === 'modelled' && (
        <AppText variant="caption" tone="secondary">
          {translate('climate.estimatedMonths')}
        </AppText>
      )}
    </View>
  )
}
