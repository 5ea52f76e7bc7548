import { View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { useCameraAccess } from '../../hooks/scan/useCameraAccess'
import { useCameraPreview } from '../../hooks/scan/useCameraPreview'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import { useFormatter } from '../../hooks/useFormatter'
import { useServices } from '../../hooks/useServices'
import { useTranslation } from '../../hooks/useTranslation'
import { toDegrees } from '../../utils/angles'
import { createViewport } from '../../utils/orientation/fieldOfView'
import AppText from '../AppText'
import Card from '../Card'
import ListRow from '../ListRow'
import ReadingRows from './ReadingRows'

const PREVIEW_STYLE = { width: 60, height: 80 }

export default function CameraReadings({ isActive }) {
  const { camera, clock } = useServices()
  const translate = useTranslation()
  const { formatDegrees, formatNumber } = useFormatter()
  const access = useCameraAccess(isActive)
  const { isReady, focalLength35Mm, handleReady } = useCameraPreview()
  const { width, height, focalLengthPx } = createViewport(useSafeAreaFrame(), focalLength35Mm)
  const capture = useAsyncTask(async () => {
    const startTime = clock.getNow()
    await camera.captureFrame()
    return clock.getNow() - startTime
  })

  const hasCamera = access.status === 'granted'
  const formatAngleOfView = (lengthPx) =>
    formatDegrees(2 * toDegrees(Math.atan(lengthPx / 2 / focalLengthPx)))
  const readings = {
    'diagnostics.focalLength': focalLength35Mm && `${formatNumber(focalLength35Mm)}\u00a0mm`,
    'diagnostics.fieldOfView': `${formatAngleOfView(width)} × ${formatAngleOfView(height)}`,
    'diagnostics.captureTime': {
      succeeded: `${formatNumber(capture.result ?? 0)}\u00a0ms`,
      failed: translate('diagnostics.unavailable'),
    }[capture.status],
  }

  return (
    <>
      <Card className="flex-row items-center gap-3.5">
        <View className="overflow-hidden rounded-control bg-control" style={PREVIEW_STYLE}>
          {hasCamera && isActive && (
            <camera.Preview
              style={PREVIEW_STYLE}
              onReady={handleReady}
              onError={access.reportFailure}
            />
          )}
        </View>
        <AppText variant="caption" tone="secondary" className="flex-1">
          {translate('diagnostics.note')}
        </AppText>
      </Card>
      <ReadingRows
        readings={readings}
        footnote={hasCamera ? null : translate('diagnostics.noCamera')}
      >
        {isReady && (
          <ListRow
            tone="accent"
            title={translate('diagnostics.timeCapture')}
            trailingIcon="stopwatch-outline"
            onPress={capture.run}
          />
        )}
      </ReadingRows>
    </>
  )
}
