import { View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import AppText from '../AppText'

/** One labelled bar per month, each a percentage. */
export default function MonthlyShareBars({ monthlyPct }) {
  const formatter = useFormatter()
  return (
    <View className="gap-1.5">
      {monthlyPct.map((sharePct, monthIndex) => (
        <View
          key={monthIndex}
          accessible
          aria-label={`${formatter.formatMonth(monthIndex)} ${formatter.formatPercent(sharePct)}`}
          className="flex-row items-center gap-2"
        >
          <AppText variant="caption" tone="secondary" className="w-[17%]">
            {formatter.formatMonth(monthIndex, 'short')}
          </AppText>
          <View className="h-3 flex-1 overflow-hidden rounded bg-raised">
            <View className="h-3 bg-accent" style={{ width: `${sharePct}%` }} />
          </View>
          <AppText isTabular variant="caption" className="w-[17%] text-right">
            {formatter.formatPercent(sharePct)}
          </AppText>
        </View>
      ))}
    </View>
  )
}
