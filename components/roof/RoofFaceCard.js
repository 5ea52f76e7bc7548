import { View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import { LIMITS } from '../../utils/input/limits'
import AppText from '../AppText'
import Card from '../Card'
import IconButton from '../IconButton'
import NumberField from '../NumberField'
import OrientationSliders from '../report/OrientationSliders'

/** One roof face's angles and size. Without `onRemove` it is the only face. */
export default function RoofFaceCard({
  number,
  face,
  optimum,
  yearlyKWh,
  onChange,
  onMeasure,
  onRemove,
}) {
  const translate = useTranslation()
  const formatter = useFormatter()
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText role="heading" variant="title">
            {translate('report.faceNumber', { number })}
          </AppText>
          <AppText isTabular variant="caption" tone="secondary">
            {translate('sites.yield', { energy: formatter.formatNumber(yearlyKWh) })}
          </AppText>
        </View>
        <IconButton
          icon="compass-outline"
          surface="control"
          label={translate('roof.measure.title')}
          onPress={onMeasure}
        />
        {onRemove && (
          <IconButton
            icon="trash-outline"
            surface="control"
            label={translate('roof.remove', { number })}
            onPress={onRemove}
          />
        )}
      </View>
      <OrientationSliders face={face} optimum={optimum} onChange={onChange} onPreview={onChange} />
      <NumberField
        label={translate('report.faceSize')}
        unit="kWp"
        value={face.kWp}
        limits={LIMITS.kWp}
        onChange={(kWp) => onChange({ kWp })}
      />
    </Card>
  )
}
