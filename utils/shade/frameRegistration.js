// A frame's pose is off by a degree or two: the sensors drift, and the moment of the exposure is
// unknown. The matches between frames fix their relative poses. A least-squares fit of all frames
// to these matches and to their sensor poses then averages the pose errors over the whole scan.
//
// A frame is { id, votes, matches, headingDeg, pitchDeg }. The angles are the correction to add to
// its votes. Each match is a result of matchFrames, with the `referenceId` of an earlier frame.

import { getAzimuthDifference } from '../angles'
import { sumValues } from '../arrays'
import { matchFrames } from './frameMatching'

const MAX_MATCH_COUNT = 5
/** Each fit starts from the previous one, so a few iterations are enough. */
const ITERATION_COUNT = 8

const getCenterAzimuth = (votes) => votes[votes.length >> 1].azimuthIndex

function findMatches(frames, votes) {
  const centerDeg = getCenterAzimuth(votes)
  return frames
    .map((frame) => ({
      frame,
      distanceDeg: Math.abs(getAzimuthDifference(getCenterAzimuth(frame.votes), centerDeg)),
    }))
    .sort((first, second) => first.distanceDeg - second.distanceDeg)
    .slice(0, MAX_MATCH_COUNT)
    .flatMap(({ frame }) => {
      const match = matchFrames(frame.votes, votes)
      return match ? [{ referenceId: frame.id, ...match }] : []
    })
}

/** For each frame, the terms { index, offsetDeg, weight } that tie one angle to other frames. */
function createConstraints(frames, angleName, weightName) {
  const indexById = new Map(frames.map((frame, index) => [frame.id, index]))
  const constraints = frames.map(() => [])
  frames.forEach(({ matches }, index) => {
    for (const match of matches) {
      const referenceIndex = indexById.get(match.referenceId)
      if (referenceIndex === undefined) continue
      const weight = match[weightName]
      constraints[index].push({ index: referenceIndex, offsetDeg: match[angleName], weight })
      constraints[referenceIndex].push({ index, offsetDeg: -match[angleName], weight })
    }
  })
  return constraints
}

/** Gauss-Seidel iteration. The sensor pose is a correction of 0 with a weight of 1. */
function solveCorrections(frames, angleName, weightName) {
  const constraints = createConstraints(frames, angleName, weightName)
  let anglesDeg = frames.map((frame) => frame[angleName])
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    // The newest frame comes first, because it has no previous correction.
    for (let index = frames.length - 1; index >= 0; index--) {
      const terms = constraints[index]
      let angleSum = 0
      let weightSum = 1
      for (let termIndex = 0; termIndex < terms.length; termIndex++) {
        const term = terms[termIndex]
        angleSum += term.weight * (anglesDeg[term.index] + term.offsetDeg)
        weightSum += term.weight
      }
      anglesDeg[index] = angleSum / weightSum
    }
    // The solution's mean is 0, which the iteration alone approaches slowly.
    const meanDeg = sumValues(anglesDeg) / frames.length
    anglesDeg = anglesDeg.map((angleDeg) => angleDeg - meanDeg)
  }
  return anglesDeg
}

/** Appends a frame with `votes`, and updates the correction of every frame. */
export function registerFrame(frames, votes) {
  const id = frames.length === 0 ? 0 : frames[frames.length - 1].id + 1
  const newFrame = { id, votes, matches: findMatches(frames, votes), headingDeg: 0, pitchDeg: 0 }
  const allFrames = [...frames, newFrame]
  const headingsDeg = solveCorrections(allFrames, 'headingDeg', 'headingWeight')
  const pitchesDeg = solveCorrections(allFrames, 'pitchDeg', 'pitchWeight')
  return allFrames.map((frame, index) => ({
    ...frame,
    headingDeg: headingsDeg[index],
    pitchDeg: pitchesDeg[index],
  }))
}
