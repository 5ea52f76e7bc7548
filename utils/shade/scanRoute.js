import { createRange } from '../arrays'
import { AZIMUTH_COUNT, getAzimuthIndex } from './obstruction'

/** How far into a missing stretch the target may lie is half of this. */
const MAX_STRETCH_LENGTH = 44

/**
 * The first missing azimuth on the shortest route from `azimuthDeg` past all of them. A route goes
 * one way, turns back and ends on the other side, so its shorter leg comes first.
 */
export function findNextMissingAzimuth(azimuthDeg, isMissing) {
  const offsets = createRange(AZIMUTH_COUNT).filter((offset) =>
    isMissing(getAzimuthIndex(azimuthDeg + offset)),
  )
  let shortestLength = Infinity
  let isClockwise = true
  for (let splitIndex = 0; splitIndex <= offsets.length; splitIndex++) {
    const clockwiseLeg = offsets[splitIndex - 1] ?? 0
    const counterclockwiseLeg = AZIMUTH_COUNT - (offsets[splitIndex] ?? AZIMUTH_COUNT)
    const length = clockwiseLeg + counterclockwiseLeg + Math.min(clockwiseLeg, counterclockwiseLeg)
    if (length >= shortestLength) continue
    shortestLength = length
    isClockwise =
      splitIndex === offsets.length || (splitIndex > 0 && clockwiseLeg <= counterclockwiseLeg)
  }
  return getAzimuthIndex(azimuthDeg + offsets[isClockwise ? 0 : offsets.length - 1])
}

function measureStretch(index, step, isMissing) {
  let length = 0
  while (length < MAX_STRETCH_LENGTH && isMissing(getAzimuthIndex(index + step * (length + 1))))
    length++
  return length
}

/**
 * An azimuth well inside the missing stretch around `index`. A frame's result arrives a second
 * late, so a target at the edge of the mapped part would make the user stop and start.
 */
export function getStretchCenter(index, isMissing) {
  return getAzimuthIndex(
    index + (measureStretch(index, 1, isMissing) - measureStretch(index, -1, isMissing)) / 2,
  )
}
