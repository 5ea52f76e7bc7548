import { useState } from 'react'
import LightTimesView from '../components/lightTimes/LightTimesView'
import LocationPrompt from '../components/location/LocationPrompt'
import LocationSheet from '../components/location/LocationSheet'
import ScreenFrame from '../components/ScreenFrame'
import ScreenHeader from '../components/ScreenHeader'
import ScrollContent from '../components/ScrollContent'
import { useSite } from '../hooks/useSite'
import { useTranslation } from '../hooks/useTranslation'
import { isSamePosition } from '../utils/location/locationDraft'

/** A location chosen here lasts while the screen is open. It creates and changes no site. */
export default function LightTimesScreen({ navigation, route }) {
  const translate = useTranslation()
  const site = useSite(route.params?.siteId)
  const [chosenLocation, setChosenLocation] = useState(null)
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const location = chosenLocation ?? site

  function handleSubmitLocation(submittedLocation) {
    // At the site's own coordinates, its name and its shade still apply.
    const isAtSite = site && isSamePosition(site, submittedLocation)
    setChosenLocation(
      isAtSite ? { ...site, timeZone: submittedLocation.timeZone } : submittedLocation,
    )
    setIsSheetVisible(false)
  }

  if (!location) {
    return (
      <ScreenFrame>
        <ScreenHeader title={translate('lightTimes.title')} />
        <ScrollContent>
          <LocationPrompt onSelect={setChosenLocation} />
        </ScrollContent>
      </ScreenFrame>
    )
  }
  return (
    <ScreenFrame>
      <LightTimesView
        location={location}
        onChangeLocation={() => setIsSheetVisible(true)}
        onMapShade={
          location === site ? () => navigation.navigate('Scan', { siteId: site.id }) : undefined
        }
      />
      <LocationSheet
        isVisible={isSheetVisible}
        initialLocation={location}
        onSubmit={handleSubmitLocation}
        onClose={() => setIsSheetVisible(false)}
      />
    </ScreenFrame>
  )
}
