import { useMemo } from 'react'
import { useFormatter } from '../hooks/useFormatter'
import { usePalette } from '../hooks/usePalette'
import { useToday } from '../hooks/useToday'
import { useTranslation } from '../hooks/useTranslation'
import { getSunArcs } from '../utils/astronomy/sunArcs'
import { createSkyDiagram } from '../utils/drawing/skyDiagram'
import { getCoveragePct } from '../utils/shade/obstruction'
import DrawingView from './DrawingView'

/**
 * `site` needs lat, lon, timeZone and obstruction; its photos are marked when it has them.
 * `localDate` defaults to today. `extraArc` (`{ colorKey, points }`) and `bodies` add the moon's
 * path and the sun or moon; memoize both.
 */
export default function SkyDiagram({ site, size, localDate, extraArc, bodies, hasLabels }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const palette = usePalette()
  const { lat, lon, timeZone, obstruction, photos } = site
  const todayDate = useToday(timeZone)
  const arcDate = localDate ?? todayDate

  const sunArcs = useMemo(
    () => getSunArcs({ lat, lon, timeZone }, arcDate),
    [lat, lon, timeZone, arcDate],
  )
  const drawing = useMemo(
    () =>
      createSkyDiagram({
        site: { obstruction, photos },
        arcs: extraArc ? [...sunArcs, extraArc] : sunArcs,
        bodies,
        size,
        hasLabels,
        palette,
        formatter,
      }),
    [obstruction, photos, sunArcs, extraArc, bodies, size, hasLabels, palette, formatter],
  )
  const summary = translate('sky.summary', {
    coverage: formatter.formatPercent(getCoveragePct(obstruction.horizon)),
    elevation: formatter.formatDegrees(Math.max(0, ...obstruction.horizon)),
  })

  return <DrawingView drawing={drawing} accessibilityLabel={summary} />
}
