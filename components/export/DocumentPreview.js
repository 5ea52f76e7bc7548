import { View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { useTranslation } from '../../hooks/useTranslation'
import { printColors, SCREEN_PADDING } from '../theme'
import DocumentNode from './DocumentNode'

const SHEET_STYLE = { borderRadius: 6, overflow: 'hidden', backgroundColor: printColors.background }

/** The report as it will be exported: separate sheets when `isPaged`, otherwise one picture. */
export default function DocumentPreview({ reportDocument, isPaged }) {
  const translate = useTranslation()
  const scale = (useSafeAreaFrame().width - 2 * SCREEN_PADDING) / reportDocument.width
  const pageStyle = isPaged && { ...SHEET_STYLE, minHeight: reportDocument.pageHeight * scale }
  return (
    <View
      accessible
      role="img"
      aria-label={translate('export.preview', { name: reportDocument.title })}
      style={isPaged ? { gap: 10 } : SHEET_STYLE}
    >
      {reportDocument.pages.map((page, pageIndex) => (
        <View key={pageIndex} aria-hidden style={pageStyle}>
          <DocumentNode node={page} scale={scale} />
        </View>
      ))}
    </View>
  )
}
