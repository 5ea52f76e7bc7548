import { View } from 'react-native'
import AppText from '../components/AppText'
import Card from '../components/Card'
import NumberField from '../components/NumberField'
import PaybackRows from '../components/quote/PaybackRows'
import VerdictCard from '../components/quote/VerdictCard'
import RowGroup from '../components/RowGroup'
import ScrollScreen from '../components/ScrollScreen'
import { useEditSite } from '../hooks/useEditSite'
import { useFormatter } from '../hooks/useFormatter'
import { useSite } from '../hooks/useSite'
import { useTranslation } from '../hooks/useTranslation'
import { LIMITS } from '../utils/input/limits'
import { checkQuote } from '../utils/yield/quote'
import { getTotalKWp } from '../utils/yield/siteReport'

export default function QuoteScreen({ route }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const site = useSite(route.params.siteId)
  const saveChanges = useEditSite(site.id)
  const check = checkQuote(site)
  const getFieldProps = (name) => ({
    value: site[name],
    limits: LIMITS[name],
    onChange: (value) => saveChanges({ [name]: value }),
  })

  return (
    <ScrollScreen title={translate('quote.title')} subtitle={site.name}>
      <Card className="gap-2.5">
        <AppText variant="caption" tone="secondary">
          {translate('quote.intro', { size: formatter.formatKWp(getTotalKWp(site.roofFaces)) })}
        </AppText>
        <NumberField
          label={translate('quote.energy')}
          unit="kWh"
          {...getFieldProps('quotedYearlyKWh')}
        />
        <NumberField
          label={translate('quote.price')}
          unit={formatter.currency}
          {...getFieldProps('quotedPrice')}
        />
      </Card>
      <VerdictCard check={check} quotedYearlyKWh={site.quotedYearlyKWh} />
      <PaybackRows check={check} />
      <RowGroup
        title={translate('quote.selfUse.title')}
        footnote={translate('quote.selfUse.note', {
          price: formatter.formatPrice(site.pricePerKWh),
        })}
      >
        <View className="gap-2.5 p-4">
          <NumberField
            label={translate('quote.selfUse.share')}
            unit="%"
            {...getFieldProps('selfUsePct')}
          />
          <NumberField
            label={translate('quote.selfUse.exportPrice')}
            unit={formatter.currency}
            minFractionDigits={2}
            {...getFieldProps('exportPricePerKWh')}
          />
        </View>
      </RowGroup>
    </ScrollScreen>
  )
}
