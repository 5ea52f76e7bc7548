import { getDayBounds } from '../astronomy/localTime'
import { getMoonPath } from '../astronomy/skyPaths'
import { MS_PER_MINUTE } from '../calendar'

/** Every pass of the moon that is in progress or next at some moment of a local day, in order. */
export function listMoonArcs(location, localDate) {
  const { start, end } = getDayBounds(localDate, location.timeZone)
  const arcs = []
  let date = start
  while (date < end) {
    const arc = { colorKey: 'moonArc', ...getMoonPath(date, location) }
    arcs.push(arc)
    // Near the poles, a pass without a moonset ends half a lunar day after `date`.
    date = new Date((arc.points.at(-1)?.date ?? end).getTime() + MS_PER_MINUTE)
  }
  return arcs
}

/** The pass in progress at `date` or, while the moon is down, the next one. */
export function selectMoonArc(arcs, date) {
  return arcs.find((arc) => date <= arc.points.at(-1)?.date) ?? arcs.at(-1)
}
