import { findCrossings } from './crossings'
import {
  BLUE_HOUR_START_DEG,
  DARKNESS_END_DEG,
  GOLDEN_HOUR_END_DEG,
  GOLDEN_HOUR_START_DEG,
  sampleSunElevation,
} from './lightEvents'

/** Light phases from the lowest sun to the highest. Threshold `n` lies between phases `n` and `n + 1`. */
const LIGHT_PHASES = ['darkness', 'twilight', 'blueHour', 'goldenHour', 'daylight']
const THRESHOLDS_DEG = [
  DARKNESS_END_DEG,
  BLUE_HOUR_START_DEG,
  GOLDEN_HOUR_START_DEG,
  GOLDEN_HOUR_END_DEG,
]

/**
 * Divides `bounds` into consecutive `{ phase, start, end, isStartClipped, isEndClipped }`. An end
 * is clipped where the phase continues outside `bounds`.
 */
export function findLightPeriods(location, bounds) {
  const curve = sampleSunElevation(location, bounds)
  const initialIndex = THRESHOLDS_DEG.filter(
    (thresholdDeg) => curve.nodes[0].value >= thresholdDeg,
  ).length
  const transitions = THRESHOLDS_DEG.flatMap((thresholdDeg, index) =>
    findCrossings(curve, thresholdDeg).map(({ date, isRising }) => ({
      date,
      phase: LIGHT_PHASES[isRising ? index + 1 : index],
    })),
  ).sort((first, second) => first.date - second.date)

  return [{ date: bounds.start, phase: LIGHT_PHASES[initialIndex] }, ...transitions].map(
    ({ date, phase }, index) => ({
      phase,
      start: date,
      end: transitions[index]?.date ?? bounds.end,
      isStartClipped: index === 0,
      isEndClipped: index === transitions.length,
    }),
  )
}
