import { MS_PER_DAY } from '../calendar'
import { findLightPeriods } from './lightPeriods'

const PHOTOGRAPHIC_PHASES = ['goldenHour', 'blueHour']

/**
 * The most useful statement about the light in the 24 hours after `now`, as `{ type, phase, date }`:
 *
 *   endsAt     `phase` is in progress and ends at `date`
 *   continues  `phase` is in progress and does not end
 *   startsAt   `phase` starts at `date`; golden hour takes precedence over blue hour
 *   polarDay, polarNight  neither phase occurs
 */
export function getLightOutlook(now, location) {
  const bounds = { start: now, end: new Date(now.getTime() + MS_PER_DAY) }
  const [current, ...upcoming] = findLightPeriods(location, bounds)
  if (PHOTOGRAPHIC_PHASES.includes(current.phase)) {
    const type = current.isEndClipped ? 'continues' : 'endsAt'
    return { type, phase: current.phase, date: current.end }
  }
  const next = PHOTOGRAPHIC_PHASES.map((phase) =>
    upcoming.find((period) => period.phase === phase),
  ).find(Boolean)
  if (next) return { type: 'startsAt', phase: next.phase, date: next.start }
  return { type: current.phase === 'daylight' ? 'polarDay' : 'polarNight' }
}
