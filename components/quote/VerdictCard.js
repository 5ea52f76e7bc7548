import { View } from 'react-native'
import { useCardWidth } from '../../hooks/useCardWidth'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import { createQuoteRange } from '../../utils/drawing/quoteRange'
import AppText from '../AppText'
import Card from '../Card'
import DrawingView from '../DrawingView'
import Notice from '../Notice'
import { colors } from '../theme'

const VERDICT_TONES = { none: 'primary', within: 'good', above: 'warning', below: 'primary' }

/** Says in plain words how the quoted energy compares with the likely range. */
export default function VerdictCard({ check, quotedYearlyKWh }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const width = useCardWidth()
  const verdict = check.verdict ?? 'none'
  const [low, high] = check.likelyRangeKWh.map((energyKWh) => formatter.formatNumber(energyKWh))
  const drawing = createQuoteRange({
    rangeKWh: check.likelyRangeKWh,
    quotedKWh: quotedYearlyKWh,
    markerLabel: translate('quote.quoteMarker'),
    width,
    palette: colors,
    formatter,
  })

  return (
    <Card className="gap-2">
      <View aria-live="polite" className="gap-1">
        <AppText variant="figure" tone={VERDICT_TONES[verdict]}>
          {translate(`quote.verdict.${verdict}`, {
            energy: formatter.formatNumber(check.yearlyKWh),
          })}
        </AppText>
        <AppText tone="secondary">
          {translate(`quote.verdictBody.${verdict}`, { low, high })}
        </AppText>
      </View>
      <DrawingView drawing={drawing} />
      {check.isUpperBound && <Notice kind="warning" body={translate('quote.upperBound')} />}
    </Card>
  )
}
