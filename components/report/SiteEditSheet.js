import { useState } from 'react'
import { useEditSite } from '../../hooks/useEditSite'
import { useTranslation } from '../../hooks/useTranslation'
import { LIMITS } from '../../utils/input/limits'
import Button from '../Button'
import ListRow from '../ListRow'
import LocationSheet from '../location/LocationSheet'
import RowGroup from '../RowGroup'
import Sheet from '../Sheet'
import TextField from '../TextField'

/**
 * The name is saved as it is typed. LocationSheet is nested in this sheet, which stays open
 * beneath it, because iOS presents a second modal only from the first.
 */
export default function SiteEditSheet({ site, locationText, onClose }) {
  const saveChanges = useEditSite(site.id)
  const translate = useTranslation()
  const [isEditingLocation, setIsEditingLocation] = useState(false)

  function handleSubmitLocation(location) {
    saveChanges(location)
    setIsEditingLocation(false)
  }

  return (
    <Sheet isVisible title={translate('report.editSite')} onClose={onClose}>
      <TextField
        selectTextOnFocus
        label={translate('sites.name')}
        value={site.name}
        limits={LIMITS.name}
        onChange={(name) => saveChanges({ name })}
      />
      <RowGroup>
        <ListRow
          icon="location-outline"
          title={translate('location.change')}
          subtitle={locationText}
          onPress={() => setIsEditingLocation(true)}
        />
      </RowGroup>
      <Button label={translate('general.done')} onPress={onClose} />
      <LocationSheet
        isVisible={isEditingLocation}
        initialLocation={site}
        onSubmit={handleSubmitLocation}
        onClose={() => setIsEditingLocation(false)}
      />
    </Sheet>
  )
}
