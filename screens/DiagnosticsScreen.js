import CameraReadings from '../components/diagnostics/CameraReadings'
import MotionReadings from '../components/diagnostics/MotionReadings'
import ScrollScreen from '../components/ScrollScreen'
import { useIsScreenActive } from '../hooks/useIsScreenActive'
import { useTranslation } from '../hooks/useTranslation'

export default function DiagnosticsScreen() {
  const translate = useTranslation()
  const isActive = useIsScreenActive()
  return (
    <ScrollScreen title={translate('diagnostics.title')}>
      <CameraReadings isActive={isActive} />
      <MotionReadings isActive={isActive} />
    </ScrollScreen>
  )
}
