import { useState } from 'react'
import { useDispatch } from 'react-redux'
import { useTranslation } from '../../hooks/useTranslation'
import { editSite } from '../../store/siteActions'
import { LIMITS } from '../../utils/input/limits'
import Button from '../Button'
import ListRow from '../ListRow'
import LocationForm from '../location/LocationForm'
import RowGroup from '../RowGroup'
import Sheet from '../Sheet'
import TextField from '../TextField'

/** The name is saved as it is typed, so a step to the location form loses nothing. */
export default function SiteEditSheet({ site, locationText, onClose }) {
  const dispatch = useDispatch()
  const translate = useTranslation()
  const [isEditingLocation, setIsEditingLocation] = useState(false)
  const title = translate(isEditingLocation ? 'report.location' : 'report.editSite')

  function handleSubmitLocation(location) {
    dispatch(editSite(site.id, location))
    onClose()
  }

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      {isEditingLocation ? (
        <LocationForm initialLocation={site} onSubmit={handleSubmitLocation} />
      ) : (
        <>
          <TextField
            selectTextOnFocus
            label={translate('sites.name')}
            value={site.name}
            limits={LIMITS.name}
            onChange={(name) => dispatch(editSite(site.id, { name }))}
          />
          <RowGroup>
            <ListRow
              icon="location-outline"
              title={translate('report.location')}
              subtitle={locationText}
              onPress={() => setIsEditingLocation(true)}
            />
          </RowGroup>
          <Button label={translate('general.done')} onPress={onClose} />
        </>
      )}
    </Sheet>
  )
}
