import { getLocalDate } from '../utils/astronomy/localTime'
import { MS_PER_HOUR } from '../utils/calendar'
import { useNow } from './useNow'

/** Today's date in `timeZone`, as YYYY-MM-DD. */
export function useToday(timeZone) {
  return getLocalDate(useNow(MS_PER_HOUR), timeZone)
}
