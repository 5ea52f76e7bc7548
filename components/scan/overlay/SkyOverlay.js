import { useMemo } from 'react'
import { View } from 'react-native'
import Svg from 'react-native-svg'
import { useFormatter } from '../../../hooks/useFormatter'
import { useTranslation } from '../../../hooks/useTranslation'
import { createSkyLabels } from '../../../utils/overlay/skyLabels'
import {
  createCeilingGeometry,
  createSkylineGeometry,
} from '../../../utils/overlay/skylineGeometry'
import ArcLayer from './ArcLayer'
import ShadeLayer from './ShadeLayer'
import SkyLabel from './SkyLabel'

/** The lines and labels over the camera, then `children` and `reticle`. Touches pass through all of it. */
export default function SkyOverlay({
  view,
  scene: { arcs, labelledArcs },
  obstruction,
  timeZone,
  isMapping,
  panelHeight,
  reticle,
  children,
}) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const labels = useMemo(
    () => createSkyLabels(labelledArcs, { timeZone, translate, formatter }),
    [labelledArcs, timeZone, translate, formatter],
  )

  return (
    <View
      accessible
      role="img"
      aria-label={translate('scan.overlaySummary')}
      className="absolute inset-0 overflow-hidden"
      style={{ pointerEvents: 'none' }}
    >
      <Svg width={view.viewport.width} height={view.viewport.height}>
        <ShadeLayer
          name="skyline"
          view={view}
          profile={obstruction.horizon}
          createGeometry={createSkylineGeometry}
          isMapping={isMapping}
        />
        {obstruction.ceiling && (
          <ShadeLayer
            name="overhang"
            view={view}
            profile={obstruction.ceiling}
            createGeometry={createCeilingGeometry}
            isMapping={isMapping}
          />
        )}
        {arcs.map((arc) => (
          <ArcLayer key={arc.colorKey} view={view} arc={arc} obstruction={obstruction} />
        ))}
      </Svg>
      {/* Text that shone through the translucent panel would mix with the panel's own. */}
      <View className="absolute inset-x-0 top-0 overflow-hidden" style={{ bottom: panelHeight }}>
        {labels.map((label) => (
          <SkyLabel key={label.key} view={view} label={label} />
        ))}
        {children}
      </View>
      {reticle}
    </View>
  )
}
