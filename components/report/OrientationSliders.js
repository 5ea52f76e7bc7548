import { useMemo } from 'react'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import { LIMITS } from '../../utils/input/limits'
import AngleSlider from '../AngleSlider'

/** Tilt and facing of a roof face. The callbacks receive `{ tiltDeg }` or `{ azimuthDeg }`. */
export default function OrientationSliders({ face, optimum, onChange, onPreview }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const [tiltHandlers, azimuthHandlers] = useMemo(
    () =>
      ['tiltDeg', 'azimuthDeg'].map((field) => ({
        onChange: (angleDeg) => onChange({ [field]: angleDeg }),
        onPreview: (angleDeg) => onPreview({ [field]: angleDeg }),
      })),
    [onChange, onPreview],
  )

  return (
    <>
      <AngleSlider
        label={translate('general.tilt')}
        valueDeg={face.tiltDeg}
        maxDeg={LIMITS.tiltDeg.max}
        optimumDeg={optimum.tiltDeg}
        formatValue={formatter.formatDegrees}
        {...tiltHandlers}
      />
      <AngleSlider
        isCircular
        label={translate('general.facing')}
        valueDeg={face.azimuthDeg}
        maxDeg={LIMITS.azimuthDeg.max}
        optimumDeg={optimum.tiltDeg > 0 ? optimum.azimuthDeg : null}
        formatValue={formatter.formatBearing}
        {...azimuthHandlers}
      />
    </>
  )
}
