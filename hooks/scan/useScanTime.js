import { useCallback, useMemo, useState } from 'react'
import {
  getDayBounds,
  getInstant,
  getLocalDate,
  getLocalMinutes,
} from '../../utils/astronomy/localTime'
import { MS_PER_MINUTE } from '../../utils/calendar'
import { useNow } from '../useNow'

// The sun moves by 0.04° in this time, less than the readout's last digit.
const REFRESH_INTERVAL_MS = 10_000

/** The moment that the scan shows: the live time, or one chosen with the scrubber or date picker. */
export function useScanTime(timeZone) {
  const now = useNow(REFRESH_INTERVAL_MS)
  const [selectedDate, setSelectedDate] = useState(null)
  const date = selectedDate ?? now
  const localDate = getLocalDate(date, timeZone)
  const { start, end } = useMemo(() => getDayBounds(localDate, timeZone), [localDate, timeZone])
  const returnToNow = useCallback(() => setSelectedDate(null), [])

  return {
    now,
    date,
    localDate,
    todayDate: getLocalDate(now, timeZone),
    isLive: selectedDate === null,
    // Elapsed minutes, not wall-clock minutes, because a day with a clock change is 23 or 25 hours.
    minuteIndex: Math.floor((date - start) / MS_PER_MINUTE),
    lastMinuteIndex: (end - start) / MS_PER_MINUTE - 1,
    selectMinute: (minuteIndex) =>
      setSelectedDate(new Date(start.getTime() + minuteIndex * MS_PER_MINUTE)),
    selectDay: (nextLocalDate) =>
      setSelectedDate(getInstant(nextLocalDate, getLocalMinutes(date, timeZone), timeZone)),
    returnToNow,
  }
}
