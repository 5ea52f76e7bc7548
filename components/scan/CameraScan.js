import { useCallback } from 'react'
import { useAutomaticMapping } from '../../hooks/scan/useAutomaticMapping'
import { useOverlayView } from '../../hooks/scan/useOverlayView'
import { useReticleTracing } from '../../hooks/scan/useReticleTracing'
import { useScanGuidance } from '../../hooks/scan/useScanGuidance'
import { useScanTime } from '../../hooks/scan/useScanTime'
import { useSkyScene } from '../../hooks/scan/useSkyScene'
import AlignControls from './AlignControls'
import CompassControls from './CompassControls'
import EditSurface from './EditSurface'
import MapControls from './MapControls'
import Reticle from './overlay/Reticle'
import SkyMarkers from './overlay/SkyMarkers'
import SkyOverlay from './overlay/SkyOverlay'
import PassThroughView from './PassThroughView'
import ScanHeader from './ScanHeader'
import ScanPanel from './ScanPanel'
import ScanToolbar from './ScanToolbar'
import TimeControls from './TimeControls'

/** Everything above the camera picture, once the location is known. */
export default function CameraScan({ session, onOpenMenu }) {
  const { location, tracker, preview, mode, shade } = session
  const time = useScanTime(location.timeZone)
  const scene = useSkyScene({ location, time, skyOptions: session.skyOptions })
  const overlay = useOverlayView({ tracker, focalLength35Mm: preview.focalLength35Mm })
  const { view, bounds } = overlay

  const isAutomatic = mode.activeTool === 'automatic'
  const rejection = useAutomaticMapping({ session, isEnabled: isAutomatic && preview.isReady })
  const guidance = useScanGuidance({ session, isFollowing: isAutomatic })
  useReticleTracing({ tracker, shade, layer: mode.layer, isEnabled: mode.isTracing })

  const hasToolbar = mode.panel === 'time' || mode.panel === 'map'

  const { returnToNow } = time
  const handleAlign = useCallback(() => {
    returnToNow()
    mode.openPanel('align')
  }, [returnToNow, mode])

  return (
    <PassThroughView className="flex-1 justify-between" onLayout={overlay.handleScreenLayout}>
      <SkyOverlay
        view={view}
        scene={scene}
        obstruction={shade.obstruction}
        timeZone={location.timeZone}
        isMapping={mode.panel === 'map'}
        panelHeight={overlay.panelHeight}
        reticle={<Reticle mode={mode} />}
      >
        <SkyMarkers
          view={view}
          bounds={bounds}
          bodies={scene.bodies}
          mode={mode}
          guidanceTarget={rejection ? null : guidance.target}
        />
      </SkyOverlay>
      {mode.activeTool === 'edit' && (
        <EditSurface tracker={tracker} viewport={view.viewport} layer={mode.layer} shade={shade} />
      )}
      <ScanHeader
        session={session}
        hasCompassWarnings={hasToolbar}
        onOpenMenu={onOpenMenu}
        onLayout={overlay.handleTopLayout}
      />
      <ScanPanel onLayout={overlay.handlePanelLayout}>
        {mode.panel === 'time' && (
          <TimeControls location={location} time={time} bodies={scene.bodies} />
        )}
        {mode.panel === 'map' && (
          <MapControls mode={mode} shade={shade} guidance={guidance} rejection={rejection} />
        )}
        {mode.panel === 'compass' && <CompassControls session={session} onAlign={handleAlign} />}
        {mode.panel === 'align' && <AlignControls session={session} now={time.now} />}
        {hasToolbar && <ScanToolbar session={session} onAlign={handleAlign} />}
      </ScanPanel>
    </PassThroughView>
  )
}
