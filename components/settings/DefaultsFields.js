import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useFormatter } from '../../hooks/useFormatter'
import { useServices } from '../../hooks/useServices'
import { useTranslation } from '../../hooks/useTranslation'
import { selectDefaultPrice, selectSettings, updateSettings } from '../../store/settingsSlice'
import { LIMITS } from '../../utils/input/limits'
import NumberField from '../NumberField'
import RowGroup from '../RowGroup'
import TextField from '../TextField'

/** The units, and the system size and price that a new site starts with. */
export default function DefaultsFields() {
  const dispatch = useDispatch()
  const translate = useTranslation()
  const formatter = useFormatter()
  const locale = useServices().locale.getLocale()
  const settings = useSelector(selectSettings)
  const price = useSelector((state) => selectDefaultPrice(state, locale))

  return (
    <>
      <RowGroup title={translate('settings.newSites')}>
        <View className="flex-row gap-2.5 p-3">
          <NumberField
            label={translate('settings.defaultKWp')}
            unit="kWp"
            value={settings.defaultKWp}
            limits={LIMITS.kWp}
            containerStyle={{ flex: 1 }}
            onChange={(defaultKWp) => dispatch(updateSettings({ defaultKWp }))}
          />
          <NumberField
            label={translate('settings.defaultPrice')}
            unit={formatter.currency}
            value={price}
            limits={LIMITS.pricePerKWh}
            minFractionDigits={2}
            containerStyle={{ flex: 1 }}
            onChange={(defaultPrice) => dispatch(updateSettings({ defaultPrice }))}
          />
        </View>
      </RowGroup>
      <RowGroup title={translate('settings.units')} footnote={translate('settings.energyUnit')}>
        <View className="p-3">
          <TextField
            label={translate('settings.currency')}
            value={formatter.currency}
            limits={LIMITS.currency}
            autoCapitalize="none"
            autoCorrect={false}
            onChange={(currency) => dispatch(updateSettings({ currency }))}
          />
        </View>
      </RowGroup>
    </>
  )
}
