import { memo, useCallback } from 'react'
import { View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import { LIMITS } from '../../utils/input/limits'
import AppText from '../AppText'
import Card from '../Card'
import IconButton from '../IconButton'
import NumberField from '../NumberField'
import OrientationSliders from '../report/OrientationSliders'

const FaceActions = memo(function FaceActions({ faceIndex, onMeasure, onRemove }) {
  const translate = useTranslation()
  return (
    <>
      <IconButton
        icon="compass-outline"
        surface="control"
        label={translate('roof.measure.title')}
        onPress={() => onMeasure(faceIndex)}
      />
      {onRemove && (
        <IconButton
          icon="trash-outline"
          surface="control"
          label={translate('roof.remove', { number: faceIndex + 1 })}
          onPress={() => onRemove(faceIndex)}
        />
      )}
    </>
  )
})

const FaceSizeField = memo(function FaceSizeField({ kWp, onChange }) {
  const translate = useTranslation()
  return (
    <NumberField
      label={translate('report.faceSize')}
      unit="kWp"
      value={kWp}
      limits={LIMITS.kWp}
      onChange={(nextKWp) => onChange({ kWp: nextKWp })}
    />
  )
})

/**
 * One roof face's angles and size. Each callback receives `faceIndex` first. Without `onRemove` it
 * is the only face.
 */
function RoofFaceCard({
  faceIndex,
  face,
  optimum,
  yearlyKWh,
  onPreview,
  onChange,
  ...actionProps
}) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const handlePreview = useCallback(
    (changes) => onPreview(faceIndex, changes),
    [onPreview, faceIndex],
  )
  const handleChange = useCallback((changes) => onChange(faceIndex, changes), [onChange, faceIndex])

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText role="heading" variant="title">
            {translate('report.faceNumber', { number: faceIndex + 1 })}
          </AppText>
          <AppText isTabular variant="caption" tone="secondary">
            {translate('sites.yield', { energy: formatter.formatNumber(yearlyKWh) })}
          </AppText>
        </View>
        <FaceActions faceIndex={faceIndex} {...actionProps} />
      </View>
      <OrientationSliders
        face={face}
        optimum={optimum}
        onChange={handleChange}
        onPreview={handlePreview}
      />
      <FaceSizeField kWp={face.kWp} onChange={handleChange} />
    </Card>
  )
}

export default memo(RoofFaceCard)
