import { useState } from 'react'
import { View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { usePalette } from '../../hooks/usePalette'
import { useServices } from '../../hooks/useServices'
import { useTranslation } from '../../hooks/useTranslation'
import { LIMITS } from '../../utils/input/limits'
import { chooseHemisphere } from '../../utils/location/locationDraft'
import Button from '../Button'
import Field from '../Field'
import ListRow from '../ListRow'
import SegmentedControl from '../SegmentedControl'
import CurrentLocationButton from './CurrentLocationButton'

const HEMISPHERE_SWITCHES = [
  { axis: 'lat', positiveKey: 'north', negativeKey: 'south' },
  { axis: 'lon', positiveKey: 'east', negativeKey: 'west' },
]
const EXAMPLE_ELEVATION_M = 520

/** `fields` is resolveLocationDraft's result for `draft`. */
export default function LocationForm({ draft, fields, onChange, onChooseTimeZone, onSubmit }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const palette = usePalette()
  const { clock } = useServices()
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false)
  const { coordinates, timeZone, elevationErrorCode } = fields
  const elevationError =
    elevationErrorCode &&
    translate(`general.fieldError.${elevationErrorCode}`, {
      min: formatter.formatNumber(LIMITS.elevationM.min),
      max: formatter.formatNumber(LIMITS.elevationM.max),
      example: EXAMPLE_ELEVATION_M,
    })

  function handleSubmit() {
    setHasTriedSubmit(true)
    if (fields.location) onSubmit(fields.location)
  }

  return (
    <>
      <Field
        selectTextOnFocus
        autoCorrect={false}
        autoCapitalize="none"
        keyboardType="numbers-and-punctuation"
        label={translate('location.coordinates')}
        value={draft.coordinatesText}
        hint={
          coordinates
            ? formatter.formatCoordinates(coordinates)
            : translate('location.coordinatesHint')
        }
        error={hasTriedSubmit && !coordinates && translate('location.coordinatesError')}
        onChangeText={(coordinatesText) => onChange({ ...draft, coordinatesText })}
      />
      <View className="flex-row flex-wrap gap-2">
        {HEMISPHERE_SWITCHES.map(({ axis, positiveKey, negativeKey }) => (
          <View key={axis} className="grow">
            <SegmentedControl
              surface="background"
              label={translate(`location.hemisphere.${axis}`)}
              options={[
                { value: 1, label: translate(`location.hemisphere.${positiveKey}`) },
                { value: -1, label: translate(`location.hemisphere.${negativeKey}`) },
              ]}
              value={fields.signs[axis]}
              onChange={(sign) => onChange(chooseHemisphere(draft, axis, sign))}
            />
          </View>
        ))}
      </View>
      <Field
        keyboardType="numbers-and-punctuation"
        label={translate('location.elevation')}
        unit="m"
        value={fields.elevationText}
        error={elevationError}
        onChangeText={(elevationText) => onChange({ ...draft, elevationText })}
      />
      <View className="rounded-control" style={{ backgroundColor: palette.control }}>
        <ListRow
          icon="globe-outline"
          title={translate('location.timeZone')}
          subtitle={
            timeZone
              ? formatter.formatTimeZone(timeZone, clock.getNow())
              : translate('location.timeZonePending')
          }
          onPress={timeZone ? onChooseTimeZone : undefined}
        />
      </View>
      <Button label={translate('location.submit')} onPress={handleSubmit} />
      <CurrentLocationButton onSelect={onSubmit} />
    </>
  )
}
