import { memo } from 'react'
import CompassBadge from './CompassBadge'
import PassThroughView from './PassThroughView'
import ScanNotices from './ScanNotices'
import ScanTopBar from './ScanTopBar'

/** The top bar and the notices over the camera. Scrubbing the time does not re-render them. */
function ScanHeader({ session, hasCompassWarnings, onOpenMenu, onLayout }) {
  const { tracker, compass, mode, message, exit } = session
  return (
    <PassThroughView onLayout={onLayout}>
      <ScanTopBar onClose={exit.close} onOpenMenu={onOpenMenu}>
        <CompassBadge
          tracker={tracker}
          compass={compass}
          onPress={() => mode.openPanel('compass')}
        />
      </ScanTopBar>
      <ScanNotices message={message} compass={compass} hasCompassWarnings={hasCompassWarnings} />
    </PassThroughView>
  )
}

export default memo(ScanHeader)
