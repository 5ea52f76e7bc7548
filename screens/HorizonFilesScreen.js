import Card from '../components/Card'
import ExportSection from '../components/horizonFile/ExportSection'
import ImportSection from '../components/horizonFile/ImportSection'
import ScrollScreen from '../components/ScrollScreen'
import SkyDiagram from '../components/SkyDiagram'
import { useSite } from '../hooks/useSite'
import { useTranslation } from '../hooks/useTranslation'

const DIAGRAM_SIZE = 190

export default function HorizonFilesScreen({ route }) {
  const translate = useTranslation()
  const site = useSite(route.params.siteId)
  return (
    <ScrollScreen title={translate('horizonFile.title')} subtitle={site.name}>
      <Card isPadded={false} className="items-center py-2">
        <SkyDiagram site={{ ...site, photos: undefined }} size={DIAGRAM_SIZE} />
      </Card>
      <ImportSection site={site} />
      <ExportSection site={site} />
    </ScrollScreen>
  )
}
