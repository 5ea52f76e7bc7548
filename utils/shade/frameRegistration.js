// A frame's pose is off by a degree or two: the sensors drift, and the moment of the exposure is
// unknown. Where a frame overlaps the skyline mapped so far, comparing the two measures that error.

import { getAzimuthIndex } from './obstruction'
import { hasSkyline, resolveAzimuth } from './skylineConsensus'

const SHIFTS_DEG = [0, -1, 1, -2, 2, -3, 3, -4, 4, -5, 5]
const MIN_OVERLAP_COUNT = 10
/** Larger differences are detection errors, which say nothing about the pose. */
const MAX_RESIDUAL_DEG = 5
/** Keeps a featureless skyline, which fits at any shift, where the compass put it. */
const SHIFT_PENALTY = 0.02
/** The earlier frames have errors too. Correcting only in part also keeps drift from adding up. */
const CORRECTION_GAIN = 0.6

function fitShift(frameVotes, getMappedDeg, shiftDeg) {
  const differencesDeg = frameVotes
    .map((vote) => getMappedDeg(vote.azimuthIndex + shiftDeg) - vote.skylineDeg)
    .filter(Number.isFinite)
  const inliersDeg = differencesDeg
    .filter((differenceDeg) => Math.abs(differenceDeg) < MAX_RESIDUAL_DEG)
    .sort((first, second) => first - second)
  if (inliersDeg.length < MIN_OVERLAP_COUNT) return { shiftDeg: 0, pitchDeg: 0, cost: Infinity }
  const pitchDeg = inliersDeg[inliersDeg.length >> 1]
  const residualSum = differencesDeg.reduce(
    (sum, differenceDeg) => sum + Math.min(MAX_RESIDUAL_DEG, Math.abs(differenceDeg - pitchDeg)),
    0,
  )
  return {
    shiftDeg,
    pitchDeg,
    cost: residualSum / differencesDeg.length + SHIFT_PENALTY * shiftDeg ** 2,
  }
}

/** The correction { shiftDeg, pitchDeg } to add to a frame's votes. `shiftDeg` is whole. */
export function registerFrame(frameVotes, votesByAzimuth) {
  const mappedDeg = []
  function getMappedDeg(azimuthDeg) {
    const index = getAzimuthIndex(azimuthDeg)
    mappedDeg[index] ??= resolveAzimuth(votesByAzimuth[index]).elevationDeg ?? NaN
    return mappedDeg[index]
  }
  const skylineVotes = frameVotes.filter(hasSkyline)
  const bestFit = SHIFTS_DEG.map((shiftDeg) =>
    fitShift(skylineVotes, getMappedDeg, shiftDeg),
  ).reduce((best, fit) => (fit.cost < best.cost ? fit : best))
  return {
    shiftDeg: Math.round(CORRECTION_GAIN * bestFit.shiftDeg),
    pitchDeg: CORRECTION_GAIN * bestFit.pitchDeg,
  }
}
