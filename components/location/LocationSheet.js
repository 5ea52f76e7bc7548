import { useState } from 'react'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import {
  chooseTimeZone,
  createLocationDraft,
  resolveLocationDraft,
} from '../../utils/location/locationDraft'
import Sheet from '../Sheet'
import LocationForm from './LocationForm'
import TimeZoneList from './TimeZoneList'

/**
 * Asks for a location; the caller hides it in `onSubmit`. Text that was typed and not submitted
 * is still there when the sheet opens again.
 */
export default function LocationSheet({ isVisible, initialLocation, onSubmit, onClose }) {
  const translate = useTranslation()
  const { decimalSeparator } = useFormatter()
  const [editedDraft, setEditedDraft] = useState(null)
  const [isChoosingZone, setIsChoosingZone] = useState(false)
  if (!isVisible) return null

  const draft = editedDraft ?? createLocationDraft(initialLocation)
  const fields = resolveLocationDraft(draft, decimalSeparator)

  function handleSelectZone(timeZone) {
    setEditedDraft(chooseTimeZone(draft, timeZone))
    setIsChoosingZone(false)
  }

  function handleSubmit(location) {
    setEditedDraft(null)
    onSubmit(location)
  }

  return (
    <Sheet
      isVisible
      isScrollable={!isChoosingZone}
      title={translate(isChoosingZone ? 'location.timeZone' : 'location.title')}
      onClose={isChoosingZone ? () => setIsChoosingZone(false) : onClose}
    >
      {isChoosingZone ? (
        <TimeZoneList
          coordinates={fields.coordinates}
          timeZone={fields.timeZone}
          onSelect={handleSelectZone}
        />
      ) : (
        <LocationForm
          draft={draft}
          fields={fields}
          onChange={setEditedDraft}
          onChooseTimeZone={() => setIsChoosingZone(true)}
          onSubmit={handleSubmit}
        />
      )}
    </Sheet>
  )
}
