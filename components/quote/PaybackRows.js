import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import RowGroup from '../RowGroup'
import ValueRow from '../ValueRow'

/** The money side of a quote. A row appears once its inputs are known. */
export default function PaybackRows({ check }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const formatYears = (years) =>
    translate('quote.years', { years: formatter.formatNumber(years, 1) })
  const rows = [
    ['yearlyValue', check.yearlyValue, formatter.formatMoney],
    ['costPerKWp', check.costPerKWp, formatter.formatMoney],
    ['payback', check.paybackYears, formatYears],
    ['quotedPayback', check.quotedPaybackYears, formatYears],
  ]

  return (
    <RowGroup footnote={check.paybackYears === null ? null : translate('quote.paybackNote')}>
      {rows
        .filter(([, value]) => value !== null)
        .map(([name, value, formatValue]) => (
          <ValueRow key={name} title={translate(`quote.${name}`)} value={formatValue(value)} />
        ))}
    </RowGroup>
  )
}
