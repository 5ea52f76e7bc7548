import { useState } from 'react'
import { View } from 'react-native'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import { listMethodSections } from '../../utils/format/reportText'
import AppText from '../AppText'
import ListRow from '../ListRow'
import Sheet from '../Sheet'

/** The "How this is calculated" row and its sheet. */
export default function MethodRow() {
  const translate = useTranslation()
  const formatter = useFormatter()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const title = translate('report.method.title')

  return (
    <>
      <ListRow
        icon="information-circle-outline"
        title={title}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        {listMethodSections(translate, formatter).map((section) => (
          <View key={section.title} className="gap-1 px-1 pb-1">
            <AppText role="heading" variant="heading">
              {section.title}
            </AppText>
            <AppText tone="secondary">{section.body}</AppText>
          </View>
        ))}
      </Sheet>
    </>
  )
}
