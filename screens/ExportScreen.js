import { useState } from 'react'
import { useSelector } from 'react-redux'
import AppText from '../components/AppText'
import CaptureHost from '../components/export/CaptureHost'
import DocumentNode from '../components/export/DocumentNode'
import DocumentPreview from '../components/export/DocumentPreview'
import ExportActions from '../components/export/ExportActions'
import ListRow from '../components/ListRow'
import RowGroup from '../components/RowGroup'
import ScreenFrame from '../components/ScreenFrame'
import ScreenHeader from '../components/ScreenHeader'
import ScrollContent from '../components/ScrollContent'
import SegmentedControl from '../components/SegmentedControl'
import SwitchRow from '../components/SwitchRow'
import { useOffscreenCapture } from '../hooks/useOffscreenCapture'
import { useReportDocument } from '../hooks/useReportDocument'
import { useReportExport } from '../hooks/useReportExport'
import { useSite } from '../hooks/useSite'
import { useTranslation } from '../hooks/useTranslation'
import { selectSettings } from '../store/settingsSlice'

const FORMATS = ['pdf', 'png']
const IMAGE_PIXEL_WIDTH = 1440
// An image tends to be posted in public, and a PDF goes to the site's owner.
const DEFAULT_COORDINATES_BY_FORMAT = { pdf: true, png: false }

export default function ExportScreen({ navigation, route }) {
  const translate = useTranslation()
  const site = useSite(route.params.siteId)
  const { companyName } = useSelector(selectSettings)
  const [format, setFormat] = useState('pdf')
  const [hasCoordinatesByFormat, setHasCoordinatesByFormat] = useState(
    DEFAULT_COORDINATES_BY_FORMAT,
  )
  const isPaged = format === 'pdf'
  const shouldIncludeCoordinates = hasCoordinatesByFormat[format]
  const reportDocument = useReportDocument(site, { isPaged, shouldIncludeCoordinates })
  const { capturePng, hostProps } = useOffscreenCapture()
  const task = useReportExport(reportDocument, () =>
    capturePng({ pixelWidth: IMAGE_PIXEL_WIDTH, imageCount: site.photos.length }),
  )

  /** The options are fixed during an export, because it captures the document as it is. */
  function changeOption(setOption, value) {
    if (task.status === 'running') return
    task.reset()
    setOption(value)
  }

  return (
    <ScreenFrame>
      <ScreenHeader title={translate('export.title')} subtitle={site.name} />
      <ScrollContent hasFooter>
        <SegmentedControl
          label={translate('export.format')}
          options={FORMATS.map((value) => ({ value, label: translate(`export.formats.${value}`) }))}
          value={format}
          onChange={(value) => changeOption(setFormat, value)}
        />
        <RowGroup>
          <SwitchRow
            icon="location-outline"
            title={translate('export.coordinates')}
            subtitle={
              !shouldIncludeCoordinates && site.address
                ? translate('export.addressHint')
                : undefined
            }
            isOn={shouldIncludeCoordinates}
            onChange={(isOn) =>
              changeOption(setHasCoordinatesByFormat, { ...hasCoordinatesByFormat, [format]: isOn })
            }
          />
        </RowGroup>
        <AppText variant="caption" tone="secondary" className="px-1 pt-1">
          {translate(isPaged ? `export.paper.${reportDocument.paper.name}` : 'export.imageHint')}
        </AppText>
        <DocumentPreview reportDocument={reportDocument} isPaged={isPaged} />
        <RowGroup>
          <ListRow
            icon="business-outline"
            title={translate('export.company')}
            subtitle={companyName || translate('export.companyHint')}
            onPress={() => navigation.navigate('Company')}
          />
        </RowGroup>
      </ScrollContent>
      <ExportActions format={format} task={task} />
      <CaptureHost {...hostProps}>
        {({ width, onImageSettled }) =>
          reportDocument.pages.map((page, pageIndex) => (
            <DocumentNode
              key={pageIndex}
              node={page}
              scale={width / reportDocument.width}
              onImageSettled={onImageSettled}
            />
          ))
        }
      </CaptureHost>
    </ScreenFrame>
  )
}
