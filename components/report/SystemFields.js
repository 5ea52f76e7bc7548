import { memo } from 'react'
import { View } from 'react-native'
import { useEditSite } from '../../hooks/useEditSite'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import { LIMITS } from '../../utils/input/limits'
import NumberField from '../NumberField'

const COLUMN_STYLE = { flex: 1 }

function SystemFields({ site, faceIndex, onEditFace }) {
  const saveChanges = useEditSite(site.id)
  const translate = useTranslation()
  const formatter = useFormatter()
  return (
    <View className="flex-row gap-2.5 pt-0.5">
      <NumberField
        // A new face discards the text that was typed for the previous one.
        key={faceIndex}
        label={translate(site.roofFaces.length > 1 ? 'report.faceSize' : 'report.systemSize')}
        unit="kWp"
        value={site.roofFaces[faceIndex].kWp}
        limits={LIMITS.kWp}
        containerStyle={COLUMN_STYLE}
        onChange={(kWp) => onEditFace({ kWp })}
      />
      <NumberField
        label={translate('report.price')}
        unit={formatter.currency}
        value={site.pricePerKWh}
        limits={LIMITS.pricePerKWh}
        minFractionDigits={2}
        containerStyle={COLUMN_STYLE}
        onChange={(pricePerKWh) => saveChanges({ pricePerKWh })}
      />
    </View>
  )
}

export default memo(SystemFields)
