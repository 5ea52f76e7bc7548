import { useDispatch, useSelector } from 'react-redux'
import { useCompassStatus } from '../../hooks/useCompassStatus'
import { useDeviceLocation } from '../../hooks/useDeviceLocation'
import { useFormatter } from '../../hooks/useFormatter'
import { useMotionReadings } from '../../hooks/useMotionReadings'
import { useTranslation } from '../../hooks/useTranslation'
import { useTruePose } from '../../hooks/useTruePose'
import { selectSettings, updateSettings } from '../../store/settingsSlice'
import ListRow from '../ListRow'
import ReadingRows from './ReadingRows'

export default function MotionReadings({ isActive }) {
  const dispatch = useDispatch()
  const translate = useTranslation()
  const { formatDegrees, formatNumber } = useFormatter()
  const { pitchCorrectionDeg } = useSelector(selectSettings)
  const deviceLocation = useDeviceLocation({ shouldStart: true })
  const location = deviceLocation.location ?? deviceLocation.lastKnown?.location
  const { tracker, magneticField } = useTruePose({ location, isActive })
  const { accuracyDeg } = useCompassStatus({ magneticField, isActive })
  const motion = useMotionReadings(tracker)

  const readings = {
    'diagnostics.heading': motion && formatDegrees(motion.azimuthDeg, 1),
    'general.elevation': motion && formatDegrees(motion.elevationDeg, 1),
    'diagnostics.roll': motion && formatDegrees(motion.rollDeg, 1),
    'diagnostics.declination': magneticField && formatDegrees(magneticField.declinationDeg, 1),
    'diagnostics.compassAccuracy': accuracyDeg && `±${formatDegrees(accuracyDeg)}`,
    'diagnostics.sensorRate': motion && `${formatNumber(motion.sampleRateHz)}\u00a0Hz`,
    'diagnostics.pitchCorrection': formatDegrees(pitchCorrectionDeg, 1),
  }
  return (
    <ReadingRows
      readings={readings}
      footnote={location ? null : translate('diagnostics.noLocation')}
    >
      {pitchCorrectionDeg !== 0 && (
        <ListRow
          tone="accent"
          title={translate('diagnostics.resetPitchCorrection')}
          trailingIcon="refresh"
          onPress={() => dispatch(updateSettings({ pitchCorrectionDeg: 0 }))}
        />
      )}
    </ReadingRows>
  )
}
