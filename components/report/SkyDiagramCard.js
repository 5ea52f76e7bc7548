import { useCardWidth } from '../../hooks/useCardWidth'
import Card from '../Card'
import SkyDiagram from '../SkyDiagram'
import SkyLegend from '../SkyLegend'

export default function SkyDiagramCard({ site, maxSize = Infinity }) {
  const size = Math.min(useCardWidth(), maxSize)
  return (
    <Card className="items-center gap-3">
      <SkyDiagram site={site} size={size} />
      <SkyLegend obstruction={site.obstruction} />
    </Card>
  )
}
