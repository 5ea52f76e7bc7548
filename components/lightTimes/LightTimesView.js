import { useState } from 'react'
import { useFormatter } from '../../hooks/useFormatter'
import { useLightDay } from '../../hooks/useLightDay'
import { useNow } from '../../hooks/useNow'
import { useServices } from '../../hooks/useServices'
import { useTranslation } from '../../hooks/useTranslation'
import { getInstant, getLocalDate, hasDifferentOffset } from '../../utils/astronomy/localTime'
import { MS_PER_MINUTE, NOON_MINUTES } from '../../utils/calendar'
import DatePickerSheet from '../DatePickerSheet'
import IconButton from '../IconButton'
import Notice from '../Notice'
import ScreenHeader from '../ScreenHeader'
import ScrollContent from '../ScrollContent'
import DaylightCard from './DaylightCard'
import DirectSunCard from './DirectSunCard'
import LocationHeading from './LocationHeading'
import NightCard from './NightCard'
import SunTimeline from './SunTimeline'
import WeekStrip from './WeekStrip'

/** `location` is a site or a plain location. `onMapShade` is given for a site only. */
export default function LightTimesView({ location, onChangeLocation, onMapShade }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const { locale } = useServices()
  const now = useNow(MS_PER_MINUTE)
  const [chosenDate, setChosenDate] = useState(null)
  const [isPickerVisible, setIsPickerVisible] = useState(false)
  const { timeZone } = location
  const todayDate = getLocalDate(now, timeZone)
  const localDate = chosenDate ?? todayDate
  const day = useLightDay(location, localDate)
  const locationText = location.name ?? formatter.formatCoordinates(location)
  const zoneText = formatter.formatTimeZone(timeZone, getInstant(localDate, NOON_MINUTES, timeZone))

  return (
    <>
      <ScreenHeader
        actions={
          <IconButton
            icon="calendar-outline"
            label={translate('lightTimes.datePicker.title')}
            onPress={() => setIsPickerVisible(true)}
          />
        }
      >
        <LocationHeading
          locationText={locationText}
          zoneText={zoneText}
          onPress={onChangeLocation}
        />
      </ScreenHeader>
      <ScrollContent>
        <WeekStrip localDate={localDate} todayDate={todayDate} onSelect={setChosenDate} />
        {hasDifferentOffset(now, timeZone, locale.getLocale().timeZone) && (
          <Notice
            icon="globe-outline"
            body={translate('lightTimes.remoteTimeZone', {
              time: formatter.formatTime(now, timeZone),
            })}
          />
        )}
        <DaylightCard day={day} now={now} />
        <SunTimeline day={day} />
        {day.isShadeMapped && day.polarState !== 'polarNight' && <DirectSunCard day={day} />}
        <NightCard day={day} />
        {!day.isShadeMapped && onMapShade && (
          <Notice
            body={translate('lightTimes.directSun.notMapped')}
            actionLabel={translate('lightTimes.directSun.mapShade')}
            onAction={onMapShade}
          />
        )}
      </ScrollContent>
      <DatePickerSheet
        isVisible={isPickerVisible}
        localDate={localDate}
        todayDate={todayDate}
        onSelect={setChosenDate}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  )
}
