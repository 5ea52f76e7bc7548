import { useState } from 'react'
import licenses from '../assets/licenses.json'
import AppText from '../components/AppText'
import ListRow from '../components/ListRow'
import RowGroup from '../components/RowGroup'
import ScrollScreen from '../components/ScrollScreen'
import Sheet from '../components/Sheet'
import { useTranslation } from '../hooks/useTranslation'

export default function LicensesScreen() {
  const translate = useTranslation()
  const [openLibrary, setOpenLibrary] = useState(null)

  return (
    <ScrollScreen title={translate('settings.about.licenses')}>
      <RowGroup>
        {licenses.map((library) => (
          <ListRow
            key={library.name}
            title={library.name}
            subtitle={library.license}
            onPress={() => setOpenLibrary(library)}
          />
        ))}
      </RowGroup>
      {openLibrary && (
        <Sheet isVisible title={openLibrary.name} onClose={() => setOpenLibrary(null)}>
          <AppText variant="caption" tone="secondary">
            {openLibrary.text}
          </AppText>
        </Sheet>
      )}
    </ScrollScreen>
  )
}
