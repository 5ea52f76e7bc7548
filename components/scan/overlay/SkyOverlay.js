import { memo, useMemo } from 'react'
import { View } from 'react-native'
import { useFormatter } from '../../../hooks/useFormatter'
import { useTranslation } from '../../../hooks/useTranslation'
import { createSkyLabels } from '../../../utils/overlay/skyLabels'
import SkyLabel from './SkyLabel'
import SkyLines from './SkyLines'

const SkyLabels = memo(function SkyLabels({ view, arcs, timeZone }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const labels = useMemo(
    () => createSkyLabels(arcs, { timeZone, translate, formatter }),
    [arcs, timeZone, translate, formatter],
  )
  return labels.map((label) => <SkyLabel key={label.key} view={view} label={label} />)
})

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

  return (
    <View
      accessible
      role="img"
      aria-label={translate('scan.overlaySummary')}
      className="absolute inset-0 overflow-hidden"
      style={{ pointerEvents: 'none' }}
    >
      <SkyLines view={view} arcs={arcs} obstruction={obstruction} isMapping={isMapping} />
      {/* Text that shone through the translucent panel would mix with the panel's own. */}
      <View className="absolute inset-x-0 top-0 overflow-hidden" style={{ bottom: panelHeight }}>
        <SkyLabels view={view} arcs={labelledArcs} timeZone={timeZone} />
        {children}
      </View>
      {reticle}
    </View>
  )
}
